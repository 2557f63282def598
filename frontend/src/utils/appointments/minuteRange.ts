import { getLocalTime, MINUTES_PER_DAY } from '../time';

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export function hasOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Returns the part of `period` that lies on `date`. */
export function getMinuteRange(
  period: { start_at: string; end_at: string },
  { date, timezone }: { date: string; timezone: string },
): MinuteRange {
  const start = getLocalTime(period.start_at, timezone);
  const end = getLocalTime(period.end_at, timezone);
  return {
    startMinute: start.date < date ? 0 : start.minute,
    endMinute: end.date > date ? MINUTES_PER_DAY : end.minute,
  };
}

/** Cuts each of `ranges` to `bounds`, and drops those outside. */
export function clipRanges<Range extends MinuteRange>(
  ranges: Range[],
  bounds: MinuteRange,
): Range[] {
  return ranges
    .filter((range) => hasOverlap(range, bounds))
    .map((range) => ({
      ...range,
      startMinute: Math.max(range.startMinute, bounds.startMinute),
      endMinute: Math.min(range.endMinute, bounds.endMinute),
    }));
}
