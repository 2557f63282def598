import { useTranslation } from 'react-i18next';

import type { AffectedAppointmentsResponse } from '../../api/generated';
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

  if (appointments.length === 0) {
    return null;
  }
  return (
    <Sheet
      title={t('appointments.affected.title', { count: appointments.length })}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">{t('appointments.affected.message')}</AppText>
      <RowGroup>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} hasDate />
        ))}
      </RowGroup>
    </Sheet>
  );
}
