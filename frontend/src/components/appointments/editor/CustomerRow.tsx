import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowIcon } from './SelectRow';
import type { AppointmentForm } from '../../../hooks/appointments/useAppointmentForm';
import { useSessionsLeftText } from '../../../hooks/sales/useCustomerBalances';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { Avatar, ListRow } from '../../ui';

export function CustomerRow({ control }: Pick<AppointmentForm, 'control'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'customer' });
  const [isOpen, setIsOpen] = useState(false);
  const customer = field.value;
  const serviceId = useWatch({ control, name: 'service_id' });
  const sessionsLeftText = useSessionsLeftText(customer?.id, serviceId);
  return (
    <>
      <ListRow
        leading={customer ? <Avatar name={customer.name} /> : <RowIcon name="person-outline" />}
        title={customer?.name ?? t('appointments.editor.chooseCustomer')}
        titleColor={customer ? 'onSurface' : 'primary'}
        subtitle={sessionsLeftText}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CustomerPickerSheet onSelect={field.onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
