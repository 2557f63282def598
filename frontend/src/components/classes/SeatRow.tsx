import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RosterRow } from './RosterRow';
import type { RosterSeat } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useStatusActions } from '../../hooks/appointments/useStatusActions';
import { useNow } from '../../hooks/useNow';
import { formatAttendeeName, getCheckInOpeningTime } from '../../utils/appointments/checkIn';
import { AppointmentStatusPill } from '../appointments/AppointmentRow';
import { CheckInButton } from '../appointments/CheckInButton';
import { Avatar, StatusPill } from '../ui';

/** An attendee. The row opens their appointment, which has checkout and the other statuses. */
export function SeatRow({ seat }: { seat: RosterSeat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule, hasPermission } = useBranch();
  const { cancelSeat } = useStatusActions(seat.id);
  const now = useNow();
  const name = formatAttendeeName(seat);
  const isBooked = seat.status === 'booked';
  const hasEnded = now >= new Date(seat.end_at);
  const isCheckInOpen = now >= getCheckInOpeningTime(seat) && !hasEnded;
  const canCheckIn = isBooked && isCheckInOpen && hasPermission('appointments_check_in');
  const hasArrived = seat.status === 'checked_in' || seat.status === 'completed';
  const isPaymentShown = hasModule('checkout') && (hasArrived || seat.payment_status !== 'unpaid');

  return (
    <RosterRow
      leading={<Avatar name={seat.customer_name} size={36} />}
      title={name}
      subtitle={isPaymentShown ? t(`sales.paymentStatuses.${seat.payment_status}`) : undefined}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: seat.id })}
      onRemove={isBooked ? () => cancelSeat(name) : undefined}
    >
      {canCheckIn && <CheckInButton appointment={seat} variant="secondary" isCompact />}
      {isBooked && hasEnded && <StatusPill tone="warning" label={t('sales.unpaid.notCheckedIn')} />}
      {!isBooked && <AppointmentStatusPill status={seat.status} />}
    </RosterRow>
  );
}
