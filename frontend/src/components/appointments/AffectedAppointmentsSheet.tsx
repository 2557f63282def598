import { useTranslation } from 'react-i18next';

import type { AffectedAppointmentsResponse } from '../../api/generated';
import { ClassSessionRow } from '../classes/ClassSessionRow';
import { AppText, Button, RowGroup, Sheet } from '../ui';
import { AppointmentRow } from './AppointmentRow';

interface AffectedAppointmentsSheetProps {
  result: AffectedAppointmentsResponse | undefined;
  onClose(): void;
}

/** Opens when a saved change has left bookings in unavailable time. */
export function AffectedAppointmentsSheet({ result, onClose }: AffectedAppointmentsSheetProps) {
  const { t } = useTranslation();
  const appointments = result?.affected_appointments ?? [];
  const classSessions = result?.affected_class_sessions ?? [];
  const count = appointments.length + classSessions.length;

  if (count === 0) {
    return null;
  }
  return (
    <Sheet
      title={t('appointments.affected.title', { count })}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">{t('appointments.affected.message')}</AppText>
      <RowGroup>
        {classSessions.map((classSession) => (
          <ClassSessionRow key={classSession.id} classSession={classSession} hasDate />
        ))}
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} hasDate />
        ))}
      </RowGroup>
    </Sheet>
  );
}
