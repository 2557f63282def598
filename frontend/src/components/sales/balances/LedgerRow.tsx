import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LedgerEntryResponse, LedgerReason } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { usePrepaidAccess } from '../../../hooks/sales/usePrepaidAccess';
import { formatDateRange } from '../../../utils/dateRange';
import { getFirstName } from '../../../utils/names';
import { getSuspensionRange } from '../../../utils/sales/suspensions';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatDateTime } from '../../../utils/time';
import { AppText, ListRow, Stack } from '../../ui';

const EXPIRY_REASONS: LedgerReason[] = ['suspension', 'suspension_ended', 'expiry_extension'];

export function LedgerRow({ entry }: { entry: LedgerEntryResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, timezone } = useBranch();
  const orderId = usePrepaidAccess().canReadOrders ? entry.order_id : null;
  const isDecrease = entry.use_change < 0;
  const suspension = getSuspensionRange(entry);
  const newExpiry = EXPIRY_REASONS.includes(entry.reason) && entry.expires_on;
  const explanation = joinDetails(
    entry.note,
    newExpiry && t('prepaid.balance.validUntil', { date: formatDate(newExpiry, 'dayMonthYear') }),
  );
  const origin = joinDetails(
    formatDateTime(entry.created_at, timezone, 'dayMonth'),
    getFirstName(entry.actor_name),
    entry.branch_name !== branch.name && entry.branch_name,
  );

  return (
    <ListRow
      title={t(`prepaid.ledger.reasons.${entry.reason}`, {
        name: entry.counterpart_name ?? t('prepaid.ledger.otherCustomer'),
        dates: suspension && formatDateRange(suspension),
      })}
      subtitle={`${origin}\n${explanation}`.trim()}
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
