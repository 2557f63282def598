import { useTranslation } from 'react-i18next';

import type { AttendanceRequestDetail } from '../../../api/generated';
import { AppointmentRow } from '../../appointments/AppointmentRow';
import { ClassSessionRow } from '../../classes/ClassSessionRow';
import { Banner, ListRow, RowGroup, Section } from '../../ui';

export function AffectedBookings({ request }: { request: AttendanceRequestDetail }) {
  const { t } = useTranslation();
  const { affected_appointments, affected_class_sessions, other_appointment_count } = request;
  const bookings = [...affected_class_sessions, ...affected_appointments].sort(
    (first, second) => Date.parse(first.start_at) - Date.parse(second.start_at),
  );
  const count = bookings.length + other_appointment_count;

  if (count === 0) {
    return null;
  }
  return (
    <Section title={t('attendance.requests.affected', { count })}>
      <Banner tone="warning" title={t('attendance.requests.affectedHint')} />
      <RowGroup>
        {bookings.map((booking) =>
          'capacity' in booking ? (
            <ClassSessionRow key={booking.id} classSession={booking} hasDate />
          ) : (
            <AppointmentRow key={booking.id} appointment={booking} hasDate />
          ),
        )}
        {other_appointment_count > 0 && (
          <ListRow
            icon="business-outline"
            title={t('attendance.requests.affectedElsewhere', { count: other_appointment_count })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
