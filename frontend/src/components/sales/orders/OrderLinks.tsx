import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { orderKindModules } from '../../../utils/sales/orders';
import { formatUsesLeft } from '../../../utils/sales/prepaid';
import { ListRow, RowGroup, StatusPill } from '../../ui';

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
          detail={formatUsesLeft(balance)}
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
