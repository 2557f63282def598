import { useController } from 'react-hook-form';

import { OpenTimes, type OpenTimesProps } from './OpenTimes';
import type { SlotValues } from '../../../hooks/appointments/slotSchema';
import { useToday } from '../../../hooks/useNow';
import { type TextButtonProps, WeekPicker } from '../../ui';

interface StartTimeFieldsProps extends OpenTimesProps {
  /** Shown beside the month. */
  action?: TextButtonProps;
}

/** The `date` and `minute` of the `SlotValues` in the enclosing `FormProvider`. */
export function StartTimeFields({ action, editedRecord }: StartTimeFieldsProps) {
  const { field } = useController<SlotValues, 'date'>({ name: 'date' });
  const today = useToday();
  return (
    <>
      <WeekPicker date={field.value} today={today} onChange={field.onChange} action={action} />
      <OpenTimes editedRecord={editedRecord} />
    </>
  );
}
