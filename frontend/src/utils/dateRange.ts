import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from './time';
import { isInCurrentYear } from '../i18n';

/** Both dates are included. */
export interface DateRange {
  first_date: string;
  last_date: string;
}

/** A single day moves as a whole. A longer range keeps its end, unless `date` is after it. */
export function changeFirstDate({ first_date, last_date }: DateRange, date: string): DateRange {
  const keepsLastDate = first_date < last_date && date <= last_date;
  return { first_date: date, last_date: keepsLastDate ? last_date : date };
}

export function countDays({ first_date, last_date }: DateRange): number {
  return differenceInCalendarDays(parseISO(last_date), parseISO(first_date)) + 1;
}

/** Shows both years if either date lies outside the current year. */
export function formatDateRange({ first_date, last_date }: DateRange): string {
  const dates = first_date === last_date ? [first_date] : [first_date, last_date];
  const style = dates.every(isInCurrentYear) ? 'short' : 'dayMonthYear';
  return dates.map((date) => formatDate(date, style)).join(' – ');
}
