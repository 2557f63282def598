import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppointmentStatus, AppointmentSummary } from '../../api/generated';
import type { Tone } from '../../theme';
import { formatAttendeeName } from '../../utils/appointments/checkIn';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { ChoiceRow, ListRow, StatusPill } from '../ui';
import { RowTime } from './RowTime';

const statusTones: Record<AppointmentStatus, Tone> = {
  booked: 'primary',
  checked_in: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
  no_show: 'error',
};

export function AppointmentStatusPill({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={statusTones[status]} label={t(`appointments.status.${status}`)} />;
}

interface AppointmentRowProps {
  appointment: AppointmentSummary;
  /** For a list that spans several days. */
  hasDate?: boolean;
}

function getRowContent({ appointment, hasDate }: AppointmentRowProps) {
  return {
    leading: <RowTime startAt={appointment.start_at} hasDate={hasDate} />,
    title: formatAttendeeName(appointment),
    subtitle: joinDetails(appointment.service_name, getFirstName(appointment.staff_name)),
  };
}

export function AppointmentRow({ appointment, hasDate }: AppointmentRowProps) {
  const navigation = useNavigation();
  const content = getRowContent({ appointment, hasDate });
  return (
    <ListRow
      {...content}
      titleColor={appointment.status === 'cancelled' ? 'onSurfaceVariant' : 'onSurface'}
      trailing={<AppointmentStatusPill status={appointment.status} />}
      hasChevron={false}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    />
  );
}

interface SelectableAppointmentRowProps {
  appointment: AppointmentSummary;
  isSelected: boolean;
  onPress(): void;
}

/** A checkbox replaces the status pill, so any status but "booked" joins the subtitle. */
export function SelectableAppointmentRow({
  appointment,
  ...choiceProps
}: SelectableAppointmentRowProps) {
  const { t } = useTranslation();
  const content = getRowContent({ appointment });
  const { status } = appointment;
  const subtitle = joinDetails(
    content.subtitle,
    status !== 'booked' && t(`appointments.status.${status}`),
  );
  return <ChoiceRow {...content} {...choiceProps} role="checkbox" subtitle={subtitle} />;
}
