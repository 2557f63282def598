import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { formatDate, getLocalTime } from '../../utils/time';
import { AppText, Card, RowGroup, ValueRow } from '../ui';

export function AppointmentFacts({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const createdDate = getLocalTime(appointment.created_at, useBranch().timezone).date;
  const creator = appointment.created_by_name ?? t('appointments.detail.bookedOnline');

  return (
    <>
      <RowGroup>
        <ValueRow label={t('appointments.detail.staff')} value={appointment.staff_name} />
        {appointment.resource_name && (
          <ValueRow label={t('appointments.detail.resource')} value={appointment.resource_name} />
        )}
        <ValueRow
          label={t('appointments.detail.bookedBy')}
          value={`${creator}, ${formatDate(createdDate, 'dayMonth')}`}
        />
      </RowGroup>
      {appointment.notes !== '' && (
        <Card>
          <AppText variant="label" color="onSurfaceVariant">
            {t('appointments.editor.notes')}
          </AppText>
          <AppText selectable>{appointment.notes}</AppText>
        </Card>
      )}
    </>
  );
}
