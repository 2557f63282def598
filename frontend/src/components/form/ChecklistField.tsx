import { type FieldValues, useController } from 'react-hook-form';

import { toggleItem } from '../../utils/lists';
import { ChoiceRow, RowGroup, type SelectOption } from '../ui';
import { type FieldBinding, FieldFrame } from './FieldFrame';

interface ChecklistFieldProps<Values extends FieldValues> extends FieldBinding<Values, string[]> {
  label: string;
  hint?: string;
  options: SelectOption<string>[];
}

export function ChecklistField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChecklistFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = field.value;

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <RowGroup>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="checkbox"
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => field.onChange(toggleItem(selectedValues, option.value))}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
