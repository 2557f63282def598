import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LedgerEntryResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { usePrepaidAccess } from '../../../hooks/sales/usePrepaidAccess';
import { getFirstName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { AppText, ListRow, Stack } from '../../ui';

export function LedgerRow({ entry }: { entry: LedgerEntryResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, timezone } = useBranch();
  const orderId = usePrepaidAccess().canReadOrders ? entry.order_id : null;
  const isDecrease = entry.use_change < 0;

  return (
    <ListRow
      title={t(`prepaid.ledger.reasons.${entry.reason}`, {
        name: entry.counterpart_name ?? t('prepaid.ledger.otherCustomer'),
      })}
      subtitle={joinDetails(
        formatDateTime(entry.created_at, timezone, 'dayMonthYear'),
        getFirstName(entry.actor_name),
        entry.branch_name !== branch.name && entry.branch_name,
      )}
      trailing={
        <Stack align="flex-end">
          {entry.use_change !== 0 && (
            <AppText weight="semiBold" color={isDecrease ? 'onSurface' : 'success'}>
              {`${isDecrease ? '−' : '+'}${Math.abs(entry.use_change)}`}
            </AppText>
          )}
          <AppText variant="small" color="onSurfaceVariant">
            {t('prepaid.ledger.usesLeft', { count: entry.uses_left })}
          </AppText>
        </Stack>
      }
      hasChevron={false}
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    />
  );
}
