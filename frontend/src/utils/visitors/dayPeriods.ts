import { getLocalTime } from '../time';

const DAY_PERIODS = [
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 18 },
  { name: 'evening', startHour: 18, endHour: 24 },
] as const;

/** Periods without a start time are left out. */
export function groupByDayPeriod(startTimes: string[], timezone: string) {
  return DAY_PERIODS.map(({ name, startHour, endHour }) => ({
    name,
    startTimes: startTimes.filter((startAt) => {
      const hour = getLocalTime(startAt, timezone).minute / 60;
      return hour >= startHour && hour < endHour;
    }),
  })).filter((period) => period.startTimes.length > 0);
}
