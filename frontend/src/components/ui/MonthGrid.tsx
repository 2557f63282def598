import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { type DateSelectionProps, getDayTextColor } from './DayStrip';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatDate, getMonth, getWeekDates, shiftDate } from '../../utils/time';

const MAX_WEEKS_PER_MONTH = 6;

interface MonthGridProps extends DateSelectionProps {
  /** `YYYY-MM`. */
  month: string;
  /** Draws below the number of a day. */
  renderMarker?(date: string): ReactNode;
  /** Says in words what the marker shows, for screen readers. */
  describeDate?(date: string): string;
  /** A muted date can still be selected. */
  isDateMuted?(date: string): boolean;
}

function getMonthWeeks(month: string): string[][] {
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weeks) =>
    getWeekDates(shiftDate(`${month}-01`, { weeks })),
  ).filter((week) => week.some((day) => getMonth(day) === month));
}

export function MonthGrid({
  month,
  renderMarker,
  describeDate,
  isDateMuted,
  ...selection
}: MonthGridProps) {
  const colors = useColors();

  function renderDay(day: string): ReactNode {
    if (getMonth(day) !== month) {
      return <View key={day} style={styles.day} />;
    }
    const isSelected = day === selection.date;
    const isMuted = isDateMuted?.(day);
    const plainWeight = isMuted ? 'regular' : 'medium';
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={joinDetails(formatDate(day, 'long'), describeDate?.(day))}
        aria-checked={isSelected}
        disabled={selection.isDateDisabled?.(day)}
        onPress={() => selection.onChange(day)}
        style={[styles.day, isSelected && { backgroundColor: colors.inverseSurface }]}
      >
        <AppText
          weight={day === selection.today ? 'bold' : plainWeight}
          color={getDayTextColor(day, selection, isMuted)}
        >
          {formatDate(day, 'day')}
        </AppText>
        {renderMarker?.(day)}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row aria-hidden>
        {getWeekDates(selection.today).map((day) => (
          <AppText
            key={day}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            style={styles.weekday}
          >
            {formatDate(day, 'weekdayInitial')}
          </AppText>
        ))}
      </Row>
      {getMonthWeeks(month).map((week) => (
        <Row key={week[0]}>{week.map(renderDay)}</Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm - 2, gap: 0 },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
