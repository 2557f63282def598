import { useTranslation } from 'react-i18next';

import { type DateSelectionProps, DayStrip, findDateInWeek } from './DayStrip';
import { IconButton } from './IconButton';
import { MonthButton } from './MonthButton';
import { Row, Stack } from './Stack';
import { TextButton, type TextButtonProps } from './TextButton';

interface WeekPickerProps extends DateSelectionProps {
  /** Replaces the buttons for the previous and the next week. */
  action?: TextButtonProps;
}

/** A `DayStrip` below its month. */
export function WeekPicker({ action, ...selection }: WeekPickerProps) {
  return (
    <Stack>
      <Row justify="space-between">
        <MonthButton {...selection} />
        {action ? (
          <TextButton isSmall {...action} />
        ) : (
          <Row>
            <WeekButton {...selection} weeks={-1} />
            <WeekButton {...selection} weeks={1} />
          </Row>
        )}
      </Row>
      <DayStrip {...selection} />
    </Stack>
  );
}

function WeekButton({ weeks, ...selection }: DateSelectionProps & { weeks: -1 | 1 }) {
  const { t } = useTranslation();
  const targetDate = findDateInWeek(selection, weeks);
  return (
    <IconButton
      icon={weeks < 0 ? 'chevron-back' : 'chevron-forward'}
      label={t(weeks < 0 ? 'common.datePicker.previousWeek' : 'common.datePicker.nextWeek')}
      isDisabled={!targetDate}
      onPress={() => targetDate && selection.onChange(targetDate)}
    />
  );
}
