import type { BreakTime, DayHours } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate, formatMinuteRange, MINUTES_PER_DAY, shiftDate } from '../time';

/** Monday first. Weekday 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** The translation group that words the weekly hours of each kind of owner. */
export const HOURS_TEXT_KEYS = {
  branch: 'organization.hours',
  staff: 'availability.staffHours',
} as const;

export type HoursOwner = keyof typeof HOURS_TEXT_KEYS;

const ANY_SUNDAY = '2023-01-01';

export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'longWeekday' = 'longWeekday',
): string {
  return formatDate(shiftDate(ANY_SUNDAY, { days: weekday }), style);
}

export function buildDefaultDayHours(weekday: number): DayHours {
  return { weekday, open_minute: 9 * 60, close_minute: 18 * 60, breaks: [] };
}

/** Proposes a lunch break, or else an hour that starts an hour after the last of `breaks`. */
export function buildNextBreak(breaks: BreakTime[]): BreakTime {
  const lastBreak = breaks.at(-1);
  const startMinute = lastBreak
    ? Math.min(lastBreak.end_minute + 60, MINUTES_PER_DAY - 60)
    : 12 * 60;
  return { start_minute: startMinute, end_minute: startMinute + 60 };
}

export function formatDayHours(day: DayHours | undefined, owner: HoursOwner = 'branch'): string {
  return day
    ? formatMinuteRange(day.open_minute, day.close_minute)
    : i18n.t(`${HOURS_TEXT_KEYS[owner]}.closed`);
}

export function formatBreak({ start_minute, end_minute }: BreakTime): string {
  return i18n.t('organization.hours.break', { range: formatMinuteRange(start_minute, end_minute) });
}

export function summarizeWeeklyHours(weeklyHours: DayHours[]): string {
  const hasDifferentHours = new Set(weeklyHours.map((day) => formatDayHours(day))).size > 1;
  return hasDifferentHours ? i18n.t('organization.hours.varies') : formatDayHours(weeklyHours[0]);
}
