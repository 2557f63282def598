import { type FieldValues, useController } from 'react-hook-form';

import { useToday } from '../../hooks/useNow';
import { formatDate } from '../../utils/time';
import { DatePickerSheet } from '../ui';
import type { FieldBinding } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps<Values extends FieldValues> extends FieldBinding<Values, string> {
  label: string;
  isDateDisabled?(date: string): boolean;
}

/** Holds a `YYYY-MM-DD` date. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  isDateDisabled,
}: DateFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  return (
    <PickerField
      label={label}
      valueText={formatDate(field.value, 'dayMonthYear')}
      errorMessage={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <DatePickerSheet
          title={label}
          date={field.value}
          today={today}
          isDateDisabled={isDateDisabled}
          onChange={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
