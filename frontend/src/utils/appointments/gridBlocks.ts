/** The blocks of the time grid: time that cannot be booked. */
import { clipRanges, type MinuteRange } from './minuteRange';
import type { BusyKind, DayHours, UnavailablePeriod } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatBreak } from '../organization/weeklyHours';
import { joinDetails } from '../text';
import { MINUTES_PER_DAY } from '../time';

export interface GridBlock extends MinuteRange {
  kind: BusyKind | 'closed' | 'break';
  /** Undefined for a block across all columns. */
  columnIndex?: number;
  /** Undefined for a block that comes from the branch's weekly hours. */
  period?: UnavailablePeriod;
}

export function describeBlock({ kind, startMinute, endMinute, period }: GridBlock): string {
  return kind === 'break'
    ? formatBreak({ start_minute: startMinute, end_minute: endMinute })
    : joinDetails(i18n.t(`appointments.blocks.${kind}`), period?.reason);
}

/**
 * Adds the blocks of `hours` to `periodBlocks`, and returns all in drawing order.
 * Blocked time comes last, so that it can always be tapped.
 */
export function stackBlocks(periodBlocks: GridBlock[], hours: DayHours | null): GridBlock[] {
  const blockedTimes = periodBlocks.filter(({ kind }) => kind === 'blocked_time');
  const closures = periodBlocks.filter(({ kind }) => kind === 'branch_closure');
  if (closures.length > 0) {
    return [...closures, ...blockedTimes];
  }
  if (!hours) {
    return [
      { kind: 'branch_closure', startMinute: 0, endMinute: MINUTES_PER_DAY },
      ...blockedTimes,
    ];
  }
  const otherBlocks = periodBlocks.filter(({ kind }) => kind !== 'blocked_time');
  return [
    // Clipped, or the time before opening would cover the label at a block's top.
    ...clipRanges(otherBlocks, { startMinute: hours.open_minute, endMinute: hours.close_minute }),
    { kind: 'closed', startMinute: 0, endMinute: hours.open_minute },
    { kind: 'closed', startMinute: hours.close_minute, endMinute: MINUTES_PER_DAY },
    ...hours.breaks.map(({ start_minute, end_minute }): GridBlock => ({
      kind: 'break',
      startMinute: start_minute,
      endMinute: end_minute,
    })),
    ...blockedTimes,
  ];
}
