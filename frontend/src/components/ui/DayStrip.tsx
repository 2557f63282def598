import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SwipeArea } from './SwipeArea';
import { Touchable } from './Touchable';
import { type ColorName, radius, spacing, useColors } from '../../theme';
import { formatDate, getWeekDates, shiftDate } from '../../utils/time';

export interface DateSelectionProps {
  date: string;
  today: string;
  onChange(date: string): void;
  isDateDisabled?(date: string): boolean;
}

export function getDayTextColor(
  day: string,
  { date, today }: DateSelectionProps,
  isMuted = false,
): ColorName {
  if (day === date) {
    return 'inverseOnSurface';
  }
  if (day === today) {
    return 'primary';
  }
  return isMuted ? 'onSurfaceVariant' : 'onSurface';
}

/** Returns the same weekday `weeks` away or, if that is disabled, its week's first enabled date. */
export function findDateInWeek(
  { date, isDateDisabled }: DateSelectionProps,
  weeks: number,
): string | undefined {
  const sameWeekday = shiftDate(date, { weeks });
  return [sameWeekday, ...getWeekDates(sameWeekday)].find((day) => !isDateDisabled?.(day));
}

/** The week of `date`. A horizontal swipe moves by one week. */
export function DayStrip(selection: DateSelectionProps) {
  const { date, onChange, isDateDisabled } = selection;
  const colors = useColors();

  function changeWeek(weeks: number): void {
    const newDate = findDateInWeek(selection, weeks);
    if (newDate) {
      onChange(newDate);
    }
  }

  return (
    <SwipeArea role="radiogroup" onSwipe={changeWeek} style={styles.strip}>
      {getWeekDates(date).map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-label={formatDate(day, 'long')}
          aria-checked={day === date}
          disabled={isDateDisabled?.(day)}
          onPress={() => onChange(day)}
          style={[styles.day, day === date && { backgroundColor: colors.inverseSurface }]}
        >
          <AppText variant="caption" color={day === date ? 'inverseOnSurface' : 'onSurfaceVariant'}>
            {formatDate(day, 'weekday')}
          </AppText>
          <AppText variant="button" color={getDayTextColor(day, selection)}>
            {formatDate(day, 'day')}
          </AppText>
        </Touchable>
      ))}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm - 2,
    borderRadius: radius.field,
  },
});
