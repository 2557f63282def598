import { closingKinds, findLastSlot, getWholeMinutesSince, SLOT_KINDS } from './punchRules';
import type { AttendanceDay, AttendanceMonthResponse, ClockPunch } from '../../api/generated';
import { joinDetails } from '../text';
import { formatTime, getInstant } from '../time';

const DEFAULT_START_MINUTE = 9 * 60;

export function getDayRecords({ punches, requests }: AttendanceMonthResponse, date: string) {
  return {
    punches: punches.filter((punch) => punch.work_date === date),
    requests: requests.filter((request) => request.first_date <= date && date <= request.last_date),
  };
}

/** Returns, newest first, the days of employment up to `today` and any other day with a record. */
export function listVisibleDays(
  attendance: AttendanceMonthResponse,
  today: string,
): AttendanceDay[] {
  return attendance.days
    .filter(({ date, is_employed }) => {
      const { punches, requests } = getDayRecords(attendance, date);
      return (is_employed && date <= today) || punches.length + requests.length > 0;
    })
    .reverse();
}

/** True while the last interval of `day` is still running, and so is not in its worked time. */
export function isShiftInProgress(day: AttendanceDay, punches: ClockPunch[]): boolean {
  const lastSlot = findLastSlot(punches);
  return lastSlot !== undefined && lastSlot.kind in closingKinds && !day.flags.includes('unpaired');
}

/** Includes the interval that is still running, as the Clock screen does. */
export function getWorkedMinutes(day: AttendanceDay, punches: ClockPunch[], now: Date): number {
  const openSlot = isShiftInProgress(day, punches) && findLastSlot(punches);
  return day.worked_minutes + (openSlot ? getWholeMinutesSince(openSlot, now) : 0);
}

/** Returns text such as "09:00–12:00 · 13:00", in which an unpaired punch stands alone. */
export function describePunchTimes(punches: ClockPunch[], timezone: string): string {
  const parts: string[] = [];
  punches.forEach((punch, index) => {
    const previous = punches[index - 1];
    const time = formatTime(punch.punched_at, timezone);
    const closesPrevious = previous && closingKinds[previous.kind] === punch.kind;
    parts.push(closesPrevious ? `${parts.pop()}–${time}` : time);
  });
  return joinDetails(...parts);
}

/** Proposes the first slot that `date` lacks. */
export function buildMissingPunch(attendance: AttendanceMonthResponse, date: string): ClockPunch {
  const { punches } = getDayRecords(attendance, date);
  const missingKind = SLOT_KINDS.slice(0, attendance.clock_mode).find((kind) =>
    punches.every((punch) => punch.kind !== kind),
  );
  return {
    kind: missingKind ?? 'ot_start',
    work_date: date,
    punched_at:
      punches.at(-1)?.punched_at ?? getInstant(date, DEFAULT_START_MINUTE, attendance.timezone),
  };
}
