import type {
  AttendanceDay,
  AttendanceRequestSummary,
  AttendanceTotals,
  PunchKind,
} from '../../api/generated';
import { i18n } from '../../i18n';
import { joinDetails, preventWrapping } from '../text';
import { formatDuration, formatTime } from '../time';

/** Slot 4 ends the day in 4-punch mode, and starts the second break in 6-punch mode. */
export function getPunchLabel(kind: PunchKind, clockMode: number): string {
  return i18n.t(`attendance.punchKinds.${kind === 'slot4' && clockMode === 4 ? 'slot6' : kind}`);
}

export function getClockOutLabel(): string {
  return i18n.t('attendance.punchKinds.slot6');
}

/** For a punch shown without its day, where the start of a break can also be the day's end. */
export function getSlotLabel(kind: PunchKind, clockMode: number): string {
  const label = getPunchLabel(kind, clockMode);
  const startsBreak = kind === 'slot2' || (kind === 'slot4' && clockMode === 6);
  return startsBreak ? i18n.t('attendance.punch.orClockOut', { label }) : label;
}

/** A short form for a large total, to a tenth of an hour. */
export function formatHours(minutes: number): string {
  return i18n.t('common.duration.hours', { hours: Math.round(minutes / 6) / 10 });
}

export function formatDayCount(count: number): string {
  return i18n.t('attendance.dayCount', { count });
}

export function buildMonthStats(
  totals: Pick<
    AttendanceTotals,
    'worked_minutes' | 'approved_overtime_minutes' | 'leave_day_count'
  >,
) {
  return [
    { label: i18n.t('attendance.totals.worked'), value: formatHours(totals.worked_minutes) },
    {
      label: i18n.t('attendance.totals.overtime'),
      value: formatHours(totals.approved_overtime_minutes),
    },
    {
      label: i18n.t('attendance.totals.leave'),
      value: formatDayCount(Number(totals.leave_day_count.toFixed(1))),
    },
  ];
}

/** Returns an empty string for a month with neither. */
export function describeOvertimeAndLeave({
  approved_overtime_minutes,
  leave_day_count,
}: AttendanceTotals): string {
  return joinDetails(
    approved_overtime_minutes > 0 &&
      preventWrapping(
        i18n.t('attendance.team.overtime', { hours: formatHours(approved_overtime_minutes) }),
      ),
    leave_day_count > 0 &&
      preventWrapping(i18n.t('attendance.team.leave', { days: formatDayCount(leave_day_count) })),
  );
}

/** Returns an empty string when nothing in the month needs attention. */
export function describeOpenItems(totals: AttendanceTotals): string {
  const fields = [
    'pending_request_count',
    'unpaired_day_count',
    'absent_day_count',
    'sent_late_day_count',
  ] as const;
  return joinDetails(
    ...fields.map(
      (field) =>
        totals[field] > 0 &&
        preventWrapping(i18n.t(`attendance.openItems.${field}`, { count: totals[field] })),
    ),
  );
}

export function describeDayWithoutPunches(day: AttendanceDay): string {
  if (!day.is_employed) {
    return i18n.t('attendance.month.notEmployed');
  }
  if (!day.is_working_day) {
    return i18n.t('attendance.month.dayOff');
  }
  return i18n.t(
    day.leave_day_count < 1 ? 'attendance.month.noPunches' : 'attendance.month.onLeave',
  );
}

export function describePaidShare(percent: number): string {
  if (percent === 0) {
    return i18n.t('attendance.leaveTypes.unpaid');
  }
  return percent === 100
    ? i18n.t('attendance.leaveTypes.fullyPaid')
    : i18n.t('attendance.leaveTypes.paidPercent', { percent });
}

export function getRequestTitle(request: AttendanceRequestSummary): string {
  return request.leave_type_name ?? i18n.t(`attendance.requests.kinds.${request.kind}`);
}

/** Describes the hours of leave, the length of overtime or the corrected punch. */
export function describeRequestTime(request: AttendanceRequestSummary): string | undefined {
  const { minutes, start_at, end_at, punch_kind, punched_at, timezone } = request;
  if (punch_kind && punched_at) {
    return `${getSlotLabel(punch_kind, request.clock_mode)} ${formatTime(punched_at, timezone)}`;
  }
  if (minutes === null) {
    return undefined;
  }
  return start_at && end_at
    ? `${formatTime(start_at, timezone)}–${formatTime(end_at, timezone)}`
    : formatDuration(minutes);
}
