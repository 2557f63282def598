import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatMoney } from '../../../utils/money';
import {
  formatDeduction,
  formatDiscountLabel,
  formatLineName,
  orderKindModules,
} from '../../../utils/sales/orders';
import { isPositiveAmount } from '../../../utils/sales/pricing';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { ListRow, RowGroup, Section, StatusPill, ValueRow } from '../../ui';

export function OrderLines({ order }: { order: OrderDetail }) {
  const { currency } = useBranch();
  return (
    <RowGroup>
      {order.lines.map((line, index) => (
        <ListRow
          key={index}
          title={formatLineName(line)}
          value={formatMoney(line.amount, currency)}
        />
      ))}
      {isPositiveAmount(order.discount) && (
        <ListRow
          title={formatDiscountLabel(order.discount_percent)}
          value={formatDeduction(order.discount, currency)}
        />
      )}
    </RowGroup>
  );
}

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

/** The order's invoices, its appointment, and the balance that it granted or used. */
export function OrderLinks({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUse } = useBranch();
  const { appointment_id: appointmentId, balance } = order;
  return (
    <RowGroup>
      {order.invoices.map(({ id, number, voided_at }) => (
        <ListRow
          key={id}
          icon="receipt-outline"
          title={t('sales.invoice.numbered', { number })}
          trailing={voided_at && <StatusPill label={t('sales.statuses.void')} />}
          onPress={() => navigation.navigate('Invoice', { orderId: order.id, invoiceId: id })}
        />
      ))}
      {balance && canUse('customers_own', orderKindModules[balance.kind]) && (
        <ListRow
          icon={balance.kind === 'ticket' ? 'ticket-outline' : 'ribbon-outline'}
          title={balance.name}
          onPress={() => navigation.navigate('BalanceDetail', { balanceId: balance.id })}
          detail={t('sales.usesLeftOfTotal', {
            left: balance.uses_left,
            total: balance.uses_total,
          })}
        />
      )}
      {appointmentId && canUse('appointments_own', 'appointments') && (
        <ListRow
          icon="calendar-outline"
          title={t('appointments.detail.title')}
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
        />
      )}
    </RowGroup>
  );
}

export function OrderRefunds({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { currency, timezone } = useBranch();
  if (order.refunds.length === 0) {
    return null;
  }
  return (
    <Section title={t('sales.refund.list')}>
      <RowGroup>
        {order.refunds.map(({ id, reason, amount, tender, actor_name, created_at }) => (
          <ListRow
            key={id}
            title={reason || t('sales.reasonErased')}
            subtitle={joinDetails(
              formatDateTime(created_at, timezone),
              t(`sales.tenders.${tender}`),
              actor_name,
            )}
            value={isPositiveAmount(amount) ? formatDeduction(amount, currency) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
