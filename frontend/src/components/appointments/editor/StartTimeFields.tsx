import { useController } from 'react-hook-form';

import { OpenTimes, type OpenTimesProps } from './OpenTimes';
import type { SlotValues } from '../../../hooks/appointments/slotSchema';
import { useToday } from '../../../hooks/useNow';
import { DayStrip, MonthButton, Row, Stack, TextButton, type TextButtonProps } from '../../ui';

interface StartTimeFieldsProps extends OpenTimesProps {
  /** Shown beside the month. */
  action?: TextButtonProps;
}

/** The `date` and `minute` of the `SlotValues` in the enclosing `FormProvider`. */
export function StartTimeFields({ action, editedRecord }: StartTimeFieldsProps) {
  const { field } = useController<SlotValues, 'date'>({ name: 'date' });
  const dateSelection = { date: field.value, today: useToday(), onChange: field.onChange };
  return (
    <>
      <Stack>
        <Row justify="space-between">
          <MonthButton {...dateSelection} />
          {action && <TextButton isSmall {...action} />}
        </Row>
        <DayStrip {...dateSelection} />
      </Stack>
      <OpenTimes editedRecord={editedRecord} />
    </>
  );
}
