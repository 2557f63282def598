import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { type ColorName, radius, spacing, useColors } from '../../theme';
import { formatDate, getWeekDates, shiftDate } from '../../utils/time';

const SWIPE_DISTANCE = 30;

export interface DateSelectionProps {
  date: string;
  today: string;
  onChange(date: string): void;
  isDateDisabled?(date: string): boolean;
}

export function getDayTextColor(day: string, { date, today }: DateSelectionProps): ColorName {
  if (day === date) {
    return 'inverseOnSurface';
  }
  return day === today ? 'primary' : 'onSurface';
}

/** The week of `date`. A horizontal swipe moves by one week. */
export function DayStrip(selection: DateSelectionProps) {
  const { date, onChange, isDateDisabled } = selection;
  const colors = useColors();

  function changeWeek(weeks: number): void {
    const sameWeekday = shiftDate(date, { weeks });
    const newDate = [sameWeekday, ...getWeekDates(sameWeekday)].find(
      (day) => !isDateDisabled?.(day),
    );
    if (newDate) {
      onChange(newDate);
    }
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => changeWeek(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" collapsable={false} style={styles.strip}>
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
            <AppText
              variant="caption"
              color={day === date ? 'inverseOnSurface' : 'onSurfaceVariant'}
            >
              {formatDate(day, 'weekday')}
            </AppText>
            <AppText variant="button" color={getDayTextColor(day, selection)}>
              {formatDate(day, 'day')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </GestureDetector>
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
