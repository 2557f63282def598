/** What the Clock screen shows, from the server's punches and those still on the phone. */
import {
  closingKinds,
  evaluatePunch,
  findContinuedPunches,
  getNextSlotIndex,
  getWholeMinutesSince,
  measureDay,
  type NewPunch,
  SLOT_KINDS,
} from './punchRules';
import type { ClockPunch, ClockResponse, PunchKind } from '../../api/generated';

export type ShiftStatus = 'notStarted' | 'onShift' | 'onBreak' | 'onOvertime' | 'finished';

export interface DisplayedPunch extends ClockPunch {
  isPending?: boolean;
}

export interface MergedClock extends ClockResponse {
  punches: DisplayedPunch[];
}

export interface ClockState {
  workDate: string;
  /** True while the shift of the previous date can still be continued. */
  isOvernight: boolean;
  status: ShiftStatus;
  dayPunches: DisplayedPunch[];
  /** Includes the interval that is still open. */
  workedMinutes: number;
  nextKind: PunchKind | undefined;
}

/** Adds the pending punches that the server is expected to accept. */
export function mergePendingPunches(clock: ClockResponse, pendingPunches: NewPunch[]): MergedClock {
  const punches: DisplayedPunch[] = [...clock.punches];
  for (const { kind, punched_at } of pendingPunches) {
    const evaluation = evaluatePunch({ ...clock, punches }, { kind, punched_at });
    if (evaluation.status === 'accepted') {
      punches.push({ kind, punched_at, work_date: evaluation.workDate, isPending: true });
    }
  }
  return { ...clock, punches };
}

function getSlotStatus(lastSlot: ClockPunch | undefined, clockMode: number): ShiftStatus {
  if (!lastSlot) {
    return 'notStarted';
  }
  if (closingKinds[lastSlot.kind]) {
    return 'onShift';
  }
  return getNextSlotIndex(lastSlot) < clockMode ? 'onBreak' : 'finished';
}

export function buildClockState(
  { punches, timezone, clock_mode }: MergedClock,
  now: Date,
): ClockState {
  const { localDate, lastSlot, lastOvertime } = findContinuedPunches(punches, now, timezone);
  const workDate = lastSlot?.work_date ?? localDate;
  const openOvertime = lastOvertime?.kind === 'ot_start' ? lastOvertime : undefined;
  const dayPunches = punches.filter(
    (punch) => punch.work_date === workDate || punch === openOvertime,
  );
  const slotStatus = getSlotStatus(lastSlot, clock_mode);
  const openMinutes =
    lastSlot && slotStatus === 'onShift' ? getWholeMinutesSince(lastSlot, now) : 0;
  const nextSlotKind = SLOT_KINDS.slice(0, clock_mode)[getNextSlotIndex(lastSlot)];

  return {
    workDate,
    isOvernight: workDate !== localDate,
    status: openOvertime ? 'onOvertime' : slotStatus,
    dayPunches,
    workedMinutes: measureDay(dayPunches).workedMinutes + openMinutes,
    nextKind: openOvertime ? 'ot_end' : nextSlotKind,
  };
}
