import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePrepaidAccess } from '../../hooks/sales/usePrepaidAccess';
import { ListRow, RowGroup } from '../ui';

export function PrepaidReportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canReadBalances } = usePrepaidAccess();
  return (
    <RowGroup>
      {canReadBalances && (
        <ListRow
          icon="wallet-outline"
          title={t('reports.prepaid.title')}
          subtitle={t('reports.prepaid.hint')}
          onPress={() => navigation.navigate('PrepaidReport')}
        />
      )}
    </RowGroup>
  );
}
