import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { describeFailure } from '../../../api/errors';
import {
  type EditedRecord,
  SLOT_FIELDS,
  type SlotValues,
} from '../../../hooks/appointments/slotSchema';
import { useSlotConflict } from '../../../hooks/appointments/useSlotConflict';
import { SubmitButton, type SubmitProps } from '../../form/SubmitButton';

export interface SlotSubmitButtonProps extends SubmitProps {
  editedRecord?: EditedRecord;
}

/** Submits the enclosing `FormProvider`, and shows the conflict of its `SlotValues` beforehand. */
export function SlotSubmitButton({ editedRecord, submission, submitLabel }: SlotSubmitButtonProps) {
  const { control, clearErrors } = useFormContext<SlotValues>();
  const slotKey = useWatch({ control, name: SLOT_FIELDS }).join();
  const conflict = useSlotConflict(editedRecord);
  const errorMessage =
    submission.errorMessage ?? (conflict ? describeFailure(conflict) : undefined);

  // A refusal applies to the slot that was submitted.
  useEffect(() => clearErrors('root'), [clearErrors, slotKey]);

  return <SubmitButton submission={{ ...submission, errorMessage }} submitLabel={submitLabel} />;
}
