/**
 * The server's punch rules, repeated so that the clock works offline.
 * Both sides are tested against backend/tests/rules/punch_cases.json.
 */
import type { ClockPunch, ClockResponse, ErrorCode, PunchKind } from '../../api/generated';
import { getLocalTime, type Instant, MS_PER_MINUTE } from '../time';

const DUPLICATE_WINDOW_MS = MS_PER_MINUTE;
const MAX_INTERVAL_DURATION_MS = 16 * 60 * MS_PER_MINUTE;
const MAX_BREAK_DURATION_MS = 3 * 60 * MS_PER_MINUTE;

export const SLOT_KINDS: PunchKind[] = ['slot1', 'slot2', 'slot3', 'slot4', 'slot5', 'slot6'];
export const OVERTIME_KINDS: PunchKind[] = ['ot_start', 'ot_end'];

/** For each kind that opens an interval, the kind that closes it. */
export const closingKinds: Partial<Record<PunchKind, PunchKind>> = {
  slot1: 'slot2',
  slot3: 'slot4',
  slot5: 'slot6',
  ot_start: 'ot_end',
};

export type NewPunch = Pick<ClockPunch, 'kind' | 'punched_at'>;

type PunchEvaluation =
  | { status: 'accepted'; workDate: string }
  | { status: 'duplicate' }
  | { status: 'refused'; code: ErrorCode };

const acceptPunch = (workDate: string): PunchEvaluation => ({ status: 'accepted', workDate });
const refusePunch = (code: ErrorCode): PunchEvaluation => ({ status: 'refused', code });

function getElapsedMs(punch: NewPunch, instant: Instant): number {
  return new Date(instant).getTime() - Date.parse(punch.punched_at);
}

/** Returns the slot punches by work date and slot, and the overtime punches in the given order. */
function splitPunches<Punch extends ClockPunch>(punches: Punch[]) {
  const getSortKey = (punch: Punch) => `${punch.work_date} ${punch.kind}`;
  return {
    slots: punches
      .filter(({ kind }) => SLOT_KINDS.includes(kind))
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1)),
    overtime: punches.filter(({ kind }) => OVERTIME_KINDS.includes(kind)),
  };
}

export function findLastSlot<Punch extends ClockPunch>(punches: Punch[]): Punch | undefined {
  return splitPunches(punches).slots.at(-1);
}

/** Returns the last slot and overtime punch whose work date a punch at `instant` would share. */
export function findContinuedPunches<Punch extends ClockPunch>(
  punches: Punch[],
  instant: Instant,
  timezone: string,
) {
  const localDate = getLocalTime(instant, timezone).date;
  const { slots, overtime } = splitPunches(punches.filter((punch) => punch.work_date <= localDate));

  function canContinueFrom(punch: Punch): boolean {
    const maxGapMs = closingKinds[punch.kind] ? MAX_INTERVAL_DURATION_MS : MAX_BREAK_DURATION_MS;
    return punch.work_date === localDate || getElapsedMs(punch, instant) <= maxGapMs;
  }
  return {
    localDate,
    lastSlot: slots.slice(-1).find(canContinueFrom),
    lastOvertime: overtime.slice(-1).find(canContinueFrom),
  };
}

/** True once the time since `punch` is too long for a break. */
export function exceedsBreakDuration(punch: NewPunch, instant: Instant): boolean {
  return getElapsedMs(punch, instant) > MAX_BREAK_DURATION_MS;
}

export function getNextSlotIndex(lastSlot: ClockPunch | undefined): number {
  return lastSlot ? SLOT_KINDS.indexOf(lastSlot.kind) + 1 : 0;
}

export function evaluatePunch(clock: ClockResponse, punch: NewPunch): PunchEvaluation {
  const isDuplicate = clock.punches.some(
    (other) =>
      other.kind === punch.kind &&
      Math.abs(getElapsedMs(other, punch.punched_at)) <= DUPLICATE_WINDOW_MS,
  );
  if (isDuplicate) {
    return { status: 'duplicate' };
  }
  return SLOT_KINDS.includes(punch.kind)
    ? evaluateSlot(clock, punch)
    : evaluateOvertime(clock, punch);
}

function evaluateSlot(clock: ClockResponse, { kind, punched_at }: NewPunch): PunchEvaluation {
  const { localDate, lastSlot } = findContinuedPunches(clock.punches, punched_at, clock.timezone);
  const slotIndex = SLOT_KINDS.indexOf(kind);
  if (slotIndex >= clock.clock_mode) {
    return refusePunch('punch_slot_unavailable');
  }
  if (kind === 'slot1' && lastSlot?.work_date !== localDate) {
    return acceptPunch(localDate);
  }
  const expectedIndex = getNextSlotIndex(lastSlot);
  if (!lastSlot || slotIndex > expectedIndex) {
    return refusePunch('punch_out_of_order');
  }
  if (slotIndex < expectedIndex) {
    return refusePunch('punch_already_recorded');
  }
  if (getElapsedMs(lastSlot, punched_at) < 0) {
    return refusePunch('punch_time_out_of_order');
  }
  return acceptPunch(lastSlot.work_date);
}

function evaluateOvertime(clock: ClockResponse, { kind, punched_at }: NewPunch): PunchEvaluation {
  const { localDate, lastSlot, lastOvertime } = findContinuedPunches(
    clock.punches,
    punched_at,
    clock.timezone,
  );
  if (lastOvertime && getElapsedMs(lastOvertime, punched_at) < 0) {
    return refusePunch('punch_time_out_of_order');
  }
  if (lastOvertime?.kind === 'ot_start') {
    return kind === 'ot_end'
      ? acceptPunch(lastOvertime.work_date)
      : refusePunch('overtime_already_started');
  }
  return kind === 'ot_start'
    ? acceptPunch(lastSlot?.work_date ?? localDate)
    : refusePunch('overtime_not_started');
}

/** Ignores seconds, so that a total can be checked against the displayed times. */
export function getWholeMinutesSince(punch: NewPunch, instant: Instant): number {
  const getEpochMinute = (time: Instant) => Math.floor(new Date(time).getTime() / MS_PER_MINUTE);
  return Math.max(0, getEpochMinute(instant) - getEpochMinute(punch.punched_at));
}

function sumPairs(punches: ClockPunch[]): number {
  return punches.reduce((totalMinutes, punch, index) => {
    const previous = punches[index - 1];
    const isPair = previous && closingKinds[previous.kind] === punch.kind;
    return isPair ? totalMinutes + getWholeMinutesSince(previous, punch.punched_at) : totalMinutes;
  }, 0);
}

/** Sums the paired intervals of one work date. `punches` are in time order. */
export function measureDay(punches: ClockPunch[]) {
  const { slots, overtime } = splitPunches(punches);
  return { workedMinutes: sumPairs(slots), overtimeMinutes: sumPairs(overtime) };
}
