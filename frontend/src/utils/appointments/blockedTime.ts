/** Converts blocked time between the API's instants and the form's local dates and minutes. */
import type { BlockedTimeRequest } from '../../api/generated';
import type { DateRange } from '../dateRange';
import { getInstant, getLocalTime, MINUTES_PER_DAY, shiftDate } from '../time';

const DEFAULT_START_MINUTE = 9 * 60;
const DEFAULT_DURATION_MINUTES = 60;

type InstantRange = Pick<BlockedTimeRequest, 'start_at' | 'end_at'>;

/** With `isAllDay` the period is all of `dates`. Otherwise it is the minutes of the first date. */
interface LocalPeriod {
  isAllDay: boolean;
  dates: DateRange;
  startMinute: number;
  endMinute: number;
}

/** Returns 09:00, or the next full hour if `date` is today and 09:00 has passed. */
export function getDefaultStartMinute(date: string, now: { date: string; minute: number }): number {
  const nextHourMinute = Math.min(Math.ceil(now.minute / 60), 23) * 60;
  return date === now.date ? Math.max(DEFAULT_START_MINUTE, nextHourMinute) : DEFAULT_START_MINUTE;
}

export function buildDefaultPeriod(date: string, startMinute = DEFAULT_START_MINUTE): LocalPeriod {
  return {
    isAllDay: false,
    dates: { first_date: date, last_date: date },
    startMinute,
    endMinute: Math.min(startMinute + DEFAULT_DURATION_MINUTES, MINUTES_PER_DAY),
  };
}

export function getLocalPeriod({ start_at, end_at }: InstantRange, timezone: string): LocalPeriod {
  const start = getLocalTime(start_at, timezone);
  const end = getLocalTime(end_at, timezone);
  const endsAtMidnight = end.minute === 0;
  const dates = {
    first_date: start.date,
    last_date: endsAtMidnight ? shiftDate(end.date, { days: -1 }) : end.date,
  };
  if (dates.first_date < dates.last_date || (start.minute === 0 && endsAtMidnight)) {
    return { ...buildDefaultPeriod(start.date), isAllDay: true, dates };
  }
  const endMinute = endsAtMidnight ? MINUTES_PER_DAY : end.minute;
  return { isAllDay: false, dates, startMinute: start.minute, endMinute };
}

export function getInstantRange(period: LocalPeriod, timezone: string): InstantRange {
  const { first_date, last_date } = period.dates;
  if (period.isAllDay) {
    return {
      start_at: getInstant(first_date, 0, timezone),
      end_at: getInstant(last_date, MINUTES_PER_DAY, timezone),
    };
  }
  return {
    start_at: getInstant(first_date, period.startMinute, timezone),
    end_at: getInstant(first_date, period.endMinute, timezone),
  };
}
