import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import { getCustomerOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { AppText, Card } from '../ui';

/** The notes of the appointment, and those on its customer's profile. */
export function AppointmentNotes({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const { path, hasPermission } = useBranch();
  const canReadCustomer = hasPermission('customers_own');
  const { data: customer } = useQuery({
    ...getCustomerOptions({ path: { ...path, customer_id: appointment.customer_id } }),
    enabled: canReadCustomer,
  });
  return (
    <>
      <NotesCard title={t('appointments.editor.notes')} notes={appointment.notes} />
      {canReadCustomer && customer && (
        <NotesCard title={t('appointments.detail.customerNotes')} notes={customer.notes} />
      )}
    </>
  );
}

function NotesCard({ title, notes }: { title: string; notes: string }) {
  if (notes === '') {
    return null;
  }
  return (
    <Card>
      <AppText variant="label" color="onSurfaceVariant">
        {title}
      </AppText>
      <AppText selectable>{notes}</AppText>
    </Card>
  );
}
