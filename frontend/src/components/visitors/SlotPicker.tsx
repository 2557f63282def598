import { useTranslation } from 'react-i18next';

import type { VisitorSlots } from '../../api/generated';
import { formatDate, formatTime } from '../../utils/time';
import { groupByDayPeriod } from '../../utils/visitors/dayPeriods';
import { Chip, EmptyState, Grid, Section } from '../ui';

interface SlotPickerProps {
  slots: VisitorSlots;
  timezone: string;
  emptyTitle: string;
  selectedStartAt: string;
  onSelectTime(startAt: string): void;
  onSelectDate(date: string): void;
}

export function SlotPicker({
  slots,
  timezone,
  emptyTitle,
  selectedStartAt,
  onSelectTime,
  onSelectDate,
}: SlotPickerProps) {
  const { t } = useTranslation();
  const nextDate = slots.next_open_date;

  if (slots.start_times.length === 0) {
    const action = nextDate
      ? {
          label: t('visitors.time.nextOpenDate', { date: formatDate(nextDate, 'short') }),
          onPress: () => onSelectDate(nextDate),
        }
      : undefined;
    return (
      <EmptyState
        illustration="calendar"
        title={emptyTitle}
        message={t('visitors.time.emptyMessage')}
        action={action}
      />
    );
  }
  return groupByDayPeriod(slots.start_times, timezone).map(({ name, startTimes }) => (
    <Section key={name} title={t(`visitors.time.${name}`)}>
      <Grid columnCount={4}>
        {startTimes.map((startAt) => (
          <Chip
            key={startAt}
            label={formatTime(startAt, timezone)}
            isSelected={startAt === selectedStartAt}
            onPress={() => onSelectTime(startAt)}
          />
        ))}
      </Grid>
    </Section>
  ));
}
