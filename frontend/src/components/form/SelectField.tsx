import { type FieldValues, useController } from 'react-hook-form';

import { type SelectOption, SelectSheet } from '../ui';
import type { FieldBinding } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldBinding<
  Values,
  NoInfer<Value> | null
> {
  label: string;
  options: SelectOption<Value>[];
  onSelect?(value: Value): void;
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  options,
  onSelect,
}: SelectFieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <PickerField
      label={label}
      valueText={options.find((option) => option.value === field.value)?.label}
      errorMessage={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <SelectSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={selectValue}
          onClose={closePicker}
        />
      )}
    />
  );
}
