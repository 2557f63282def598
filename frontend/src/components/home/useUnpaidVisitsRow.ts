import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HomeResponse } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { formatMoney } from '../../utils/money';
import type { ListRowProps } from '../ui';

export function useUnpaidVisitsRow({
  unpaid_visits: totals,
}: Pick<HomeResponse, 'unpaid_visits'>): ListRowProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useBranch();

  if (!totals?.visit_count) {
    return undefined;
  }
  return {
    icon: 'receipt-outline',
    title: t('sales.unpaid.count', { count: totals.visit_count }),
    value: formatMoney(totals.amount_due, currency),
    onPress: () => navigation.navigate('UnpaidVisits'),
  };
}
