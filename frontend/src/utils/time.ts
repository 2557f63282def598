/**
 * Dates and times in a branch's time zone, independent of the phone's.
 * A "date" is a `YYYY-MM-DD` string; a "minute" counts from local midnight.
 */
import { TZDate, tzOffset } from '@date-fns/tz';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import { type DateStyle, formatDate, i18n } from '../i18n';

export { formatDate };

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;

export type Instant = string | Date;

export function getLocalTime(instant: Instant, timezone: string): { date: string; minute: number } {
  const utcTime = new Date(instant);
  const wallClock = new Date(utcTime.getTime() + tzOffset(timezone, utcTime) * MS_PER_MINUTE);
  return {
    date: wallClock.toISOString().slice(0, 10),
    minute: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

/** Returns the UTC instant, as an ISO string, of a wall-clock time. */
export function getInstant(date: string, minute: number, timezone: string): string {
  const day = parseISO(date);
  const localTime = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    0,
    minute,
    timezone,
  );
  return new Date(localTime.getTime()).toISOString();
}

export function getMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((new Date(end).getTime() - new Date(start).getTime()) / MS_PER_MINUTE);
}

export function shiftDate(date: string, duration: Duration): string {
  return formatISO(add(parseISO(date), duration), { representation: 'date' });
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function getWeekDates(date: string): string[] {
  const monday = startOfWeek(parseISO(date), { weekStartsOn: 1 });
  const mondayDate = formatISO(monday, { representation: 'date' });
  return Array.from({ length: 7 }, (_, days) => shiftDate(mondayDate, { days }));
}

/** Returns `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, months: number): string {
  return getMonth(shiftDate(`${month}-01`, { months }));
}

export function formatMonth(month: string, style: 'month' | 'monthYear' = 'monthYear'): string {
  return formatDate(`${month}-01`, style);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatMinute(minute: number): string {
  return `${padTwoDigits(Math.floor(minute / 60))}:${padTwoDigits(minute % 60)}`;
}

export function formatMinuteRange(startMinute: number, endMinute: number): string {
  return `${formatMinute(startMinute)}–${formatMinute(endMinute)}`;
}

export function formatTime(instant: Instant, timezone: string): string {
  return formatMinute(getLocalTime(instant, timezone).minute);
}

export function formatDateAndMinute(
  date: string,
  minute: number,
  style: DateStyle = 'short',
): string {
  return i18n.t('common.dateTime', { date: formatDate(date, style), time: formatMinute(minute) });
}

export function formatDateTime(
  instant: Instant,
  timezone: string,
  style: DateStyle = 'short',
): string {
  const { date, minute } = getLocalTime(instant, timezone);
  return formatDateAndMinute(date, minute, style);
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.duration.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.duration.hours', { hours })
    : i18n.t('common.duration.hoursMinutes', { hours, minutes });
}
