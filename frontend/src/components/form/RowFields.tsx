/** Fields that are rows. Put them in a `RowGroup`. */
import { type FieldValues, useController } from 'react-hook-form';

import { StepperRow, type StepperRowProps, SwitchRow, type SwitchRowProps } from '../ui';
import type { FieldBinding } from './FieldFrame';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, boolean> & Omit<SwitchRowProps, 'isOn' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} isOn={field.value} onChange={field.onChange} />;
}

export function StepperField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, number> & Omit<StepperRowProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <StepperRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
