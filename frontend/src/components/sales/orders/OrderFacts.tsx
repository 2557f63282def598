import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatMoney } from '../../../utils/money';
import { RowGroup, ValueRow } from '../../ui';

export function OrderFacts({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  return (
    <RowGroup>
      <ValueRow
        label={t(order.kind === 'appointment' ? 'appointments.detail.staff' : 'sales.order.soldBy')}
        value={order.staff_name}
      />
      {order.paid_by_name && (
        <ValueRow label={t('sales.order.takenBy')} value={order.paid_by_name} />
      )}
      {order.cash_received && (
        <ValueRow
          label={t('sales.cashReceived')}
          value={formatMoney(order.cash_received, currency)}
        />
      )}
      {order.change && (
        <ValueRow label={t('sales.change')} value={formatMoney(order.change, currency)} />
      )}
    </RowGroup>
  );
}
