import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HomeResponse } from '../../api/generated';
import type { ListRowProps } from '../ui';

export function useCashReconciliationRow(home: HomeResponse): ListRowProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!home.is_cash_reconciliation_due) {
    return undefined;
  }
  return {
    icon: 'cash-outline',
    title: t('cashReconciliation.title'),
    subtitle: t('cashReconciliation.homeHint'),
    onPress: () => navigation.navigate('CashReconciliation', { date: home.date }),
  };
}
