import type { DayHours } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate, formatMinuteRange, shiftDate } from '../time';

/** Monday first. Weekday 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const ANY_SUNDAY = '2023-01-01';

export function formatWeekday(weekday: number): string {
  return formatDate(shiftDate(ANY_SUNDAY, { days: weekday }), 'longWeekday');
}

export function buildDefaultDayHours(weekday: number): DayHours {
  return { weekday, open_minute: 9 * 60, close_minute: 18 * 60, breaks: [] };
}

export function formatDayHours(day: DayHours | undefined): string {
  return day
    ? formatMinuteRange(day.open_minute, day.close_minute)
    : i18n.t('organization.hours.closed');
}

export function formatBreak({ start_minute, end_minute }: DayHours['breaks'][number]): string {
  return i18n.t('organization.hours.break', { range: formatMinuteRange(start_minute, end_minute) });
}

export function summarizeWeeklyHours(weeklyHours: DayHours[]): string {
  const hasDifferentHours = new Set(weeklyHours.map(formatDayHours)).size > 1;
  return hasDifferentHours ? i18n.t('organization.hours.varies') : formatDayHours(weeklyHours[0]);
}
