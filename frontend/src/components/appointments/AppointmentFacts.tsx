import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail, PaymentStatus } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import type { Tone } from '../../theme';
import { formatCode } from '../../utils/codes';
import { joinPhrases } from '../../utils/text';
import { formatDate, formatTime, getLocalTime } from '../../utils/time';
import { ListRow, RowGroup, StatusPill, ValueRow } from '../ui';
import { CheckInCodeSheet } from './CheckInCodeSheet';

const paymentTones: Record<PaymentStatus, Tone> = {
  unpaid: 'warning',
  paid: 'success',
  refunded: 'error',
};

export function AppointmentFacts({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone, hasModule, hasPermission } = useBranch();
  const { order_id: orderId, payment_status: paymentStatus } = appointment;
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const createdDate = getLocalTime(appointment.created_at, timezone).date;
  const creator = appointment.created_by_name ?? t('appointments.detail.bookedOnline');

  return (
    <>
      <RowGroup>
        {appointment.visitor_name && (
          <ValueRow label={t('checkIn.bookedAs')} value={appointment.visitor_name} />
        )}
        <ValueRow label={t('appointments.detail.staff')} value={appointment.staff_name} />
        {appointment.resource_name && (
          <ValueRow label={t('appointments.detail.resource')} value={appointment.resource_name} />
        )}
        <ValueRow
          label={t('appointments.detail.bookedBy')}
          value={joinPhrases(creator, formatDate(createdDate, 'dayMonth'))}
        />
        {appointment.checked_in_at && (
          <ValueRow
            label={t('checkIn.arrived')}
            value={formatTime(appointment.checked_in_at, timezone)}
          />
        )}
        {orderId && hasModule('checkout') && (
          <ListRow
            icon="receipt-outline"
            title={t('sales.payment')}
            trailing={
              <StatusPill
                tone={paymentTones[paymentStatus]}
                label={t(`sales.paymentStatuses.${paymentStatus}`)}
              />
            }
            onPress={
              hasPermission('orders_checkout')
                ? () => navigation.navigate('OrderDetail', { orderId })
                : undefined
            }
          />
        )}
        {appointment.status === 'booked' && (
          <ListRow
            icon="qr-code-outline"
            title={t('checkIn.code.title')}
            detail={formatCode(appointment.check_in_code)}
            onPress={() => setIsCodeOpen(true)}
          />
        )}
      </RowGroup>
      {isCodeOpen && (
        <CheckInCodeSheet appointment={appointment} onClose={() => setIsCodeOpen(false)} />
      )}
    </>
  );
}
