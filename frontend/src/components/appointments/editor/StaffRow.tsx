import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowIcon, SelectRow } from './SelectRow';
import type { SlotValues } from '../../../hooks/appointments/slotSchema';
import { useBookableStaff } from '../../../hooks/appointments/useBookableStaff';
import { buildEmployeeOption } from '../../identity/employeeOption';

/** The `staff_id` of the `SlotValues` in the enclosing `FormProvider`. */
export function StaffRow() {
  const { control } = useFormContext<SlotValues>();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'staff_id' });
  const [serviceId, minute] = useWatch({ control, name: ['service_id', 'minute'] });
  const staffOptions = useBookableStaff()
    .filter(
      ({ id, service_ids }) =>
        id === field.value || !serviceId || !service_ids || service_ids.includes(serviceId),
    )
    .map(buildEmployeeOption);
  const anyStaffOption = {
    value: null,
    label: t('appointments.editor.anyStaff'),
    leading: <RowIcon name="people-outline" />,
  };

  return (
    <SelectRow
      icon="people-outline"
      title={t('appointments.editor.chooseStaff')}
      options={[anyStaffOption, ...staffOptions]}
      value={field.value}
      // Choosing an open time also chooses a free staff member.
      errorMessage={minute === null ? undefined : fieldState.error?.message}
      onSelect={field.onChange}
    />
  );
}
