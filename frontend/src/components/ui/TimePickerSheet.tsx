import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Chip } from './Chip';
import { Grid } from './Grid';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { formatMinute, MINUTES_PER_DAY, padTwoDigits } from '../../utils/time';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimePickerSheetProps {
  title: string;
  /** Minutes after midnight. */
  value: number;
  /** Reads 00:00 as 24:00. */
  isEndTime?: boolean;
  onChange(value: number): void;
  onClose(): void;
}

export function TimePickerSheet({
  title,
  value,
  isEndTime,
  onChange,
  onClose,
}: TimePickerSheetProps) {
  const { t } = useTranslation();
  const [selectedHour, setSelectedHour] = useState(Math.floor(value / 60) % 24);
  const [selectedMinute, setSelectedMinute] = useState(value % 60);
  const minuteOfDay = selectedHour * 60 + selectedMinute;
  const newValue = isEndTime && minuteOfDay === 0 ? MINUTES_PER_DAY : minuteOfDay;

  function confirmTime(): void {
    onClose();
    onChange(newValue);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.timePicker.confirm', { time: formatMinute(newValue) })}
          onPress={confirmTime}
        />
      }
    >
      <NumberChips unit="hour" options={HOURS} value={selectedHour} onChange={setSelectedHour} />
      <NumberChips
        unit="minute"
        options={MINUTES}
        value={selectedMinute}
        onChange={setSelectedMinute}
      />
    </Sheet>
  );
}

interface NumberChipsProps {
  unit: 'hour' | 'minute';
  options: number[];
  value: number;
  onChange(value: number): void;
}

function NumberChips({ unit, options, value, onChange }: NumberChipsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t(`common.timePicker.${unit}`)}>
      <Grid columnCount={6}>
        {options.map((option) => (
          <Chip
            key={option}
            label={padTwoDigits(option)}
            accessibilityLabel={t(`common.timePicker.${unit}Label`, {
              value: padTwoDigits(option),
            })}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Grid>
    </Section>
  );
}
