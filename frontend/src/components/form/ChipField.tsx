import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip, Grid, type SelectOption } from '../ui';
import { type FieldBinding, FieldFrame } from './FieldFrame';

interface ChipFieldProps<Values extends FieldValues, Value> extends FieldBinding<
  Values,
  NoInfer<Value> | null
> {
  label: string;
  hint?: string;
  options: SelectOption<Value>[];
}

/** One of a few options, all in view, so that choosing takes a single tap. */
export function ChipField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
}: ChipFieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    Keyboard.dismiss();
    field.onChange(value);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Grid columnCount={2}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Grid>
    </FieldFrame>
  );
}
