import { type FieldValues, useController } from 'react-hook-form';

import { formatMinute } from '../../utils/time';
import { TimePickerSheet } from '../ui';
import type { FieldBinding } from './FieldFrame';
import { PickerField } from './PickerField';

interface TimeFieldProps<Values extends FieldValues> extends FieldBinding<Values, number> {
  label: string;
  isEndTime?: boolean;
}

/** Holds minutes after midnight. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  isEndTime,
}: TimeFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      label={label}
      valueText={formatMinute(field.value)}
      errorMessage={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <TimePickerSheet
          title={label}
          value={field.value}
          isEndTime={isEndTime}
          onChange={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
