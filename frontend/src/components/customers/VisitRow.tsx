import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppointmentSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useToday } from '../../hooks/useNow';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatDate, formatMinute, getLocalTime } from '../../utils/time';
import { AppointmentStatusPill } from '../appointments/AppointmentRow';
import { ListRow } from '../ui';

interface VisitRowProps {
  appointment: AppointmentSummary;
  /** By default the row opens the appointment. */
  onPress?(): void;
}

/** An appointment in a list that belongs to one customer. */
export function VisitRow({ appointment, onPress }: VisitRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { date, minute } = getLocalTime(appointment.start_at, useBranch().timezone);
  const day = date === today ? t('common.today') : formatDate(date, 'short');
  const openAppointment = () =>
    navigation.navigate('AppointmentDetail', { appointmentId: appointment.id });

  return (
    <ListRow
      title={t('common.dateTime', { date: day, time: formatMinute(minute) })}
      subtitle={joinDetails(
        appointment.service_name,
        getFirstName(appointment.staff_name),
        appointment.visitor_name &&
          t('customers.visits.bookedAs', { name: appointment.visitor_name }),
      )}
      trailing={<AppointmentStatusPill status={appointment.status} />}
      hasChevron={false}
      onPress={onPress ?? openAppointment}
    />
  );
}
