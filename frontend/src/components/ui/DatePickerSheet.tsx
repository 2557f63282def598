import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import type { DateSelectionProps } from './DayStrip';
import { IconButton } from './IconButton';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';
import { Row, Stack } from './Stack';
import { formatDate, getMonth, shiftDate } from '../../utils/time';

interface DatePickerSheetProps extends DateSelectionProps {
  title: string;
  onClose(): void;
}

export function DatePickerSheet({ title, onClose, onChange, ...selection }: DatePickerSheetProps) {
  const { t } = useTranslation();
  const [visibleDate, setVisibleDate] = useState(selection.date);
  const changeMonth = (months: number) => setVisibleDate(shiftDate(visibleDate, { months }));

  function selectDate(date: string): void {
    onClose();
    onChange(date);
  }

  // The month controls are in the footer, where they stay put as the number of weeks changes.
  const footer = (
    <>
      <Row>
        <IconButton
          icon="play-back-outline"
          color="onSurfaceVariant"
          label={t('common.datePicker.previousYear')}
          onPress={() => changeMonth(-12)}
        />
        <IconButton
          icon="chevron-back"
          label={t('common.datePicker.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <Stack isFlexible>
          <AppText variant="button" align="center" aria-live="polite">
            {formatDate(visibleDate, 'monthYear')}
          </AppText>
        </Stack>
        <IconButton
          icon="chevron-forward"
          label={t('common.datePicker.nextMonth')}
          onPress={() => changeMonth(1)}
        />
        <IconButton
          icon="play-forward-outline"
          color="onSurfaceVariant"
          label={t('common.datePicker.nextYear')}
          onPress={() => changeMonth(12)}
        />
      </Row>
      <Button
        variant="secondary"
        label={t('common.today')}
        isDisabled={selection.isDateDisabled?.(selection.today)}
        onPress={() => selectDate(selection.today)}
      />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <MonthGrid {...selection} month={getMonth(visibleDate)} onChange={selectDate} />
    </Sheet>
  );
}
