import { isOpenStatus } from './status';
import type {
  AppointmentSummary,
  ClassSessionSummary,
  DayScheduleResponse,
} from '../../api/generated';
import { i18n } from '../../i18n';

/** One card of the grid, or one row of a list. */
export type ScheduleEntry = AppointmentSummary | ClassSessionSummary;

export function isClassSession(entry: ScheduleEntry): entry is ClassSessionSummary {
  return 'capacity' in entry;
}

/** Returns the entries in start order. */
export function listEntries({
  appointments,
  class_sessions,
}: DayScheduleResponse): ScheduleEntry[] {
  return [...appointments, ...class_sessions].sort(
    (first, second) => Date.parse(first.start_at) - Date.parse(second.start_at),
  );
}

/** An open entry can still be moved or cancelled. */
export function isOpenEntry(entry: ScheduleEntry): boolean {
  return isClassSession(entry)
    ? !entry.is_cancelled && !entry.seat_statuses.includes('completed')
    : isOpenStatus(entry.status);
}

export function describeEntry(entry: ScheduleEntry): { title: string; subtitle: string } {
  if (!isClassSession(entry)) {
    return { title: entry.customer_name, subtitle: entry.service_name };
  }
  const { service_name, booked_count, capacity } = entry;
  return {
    title: service_name,
    subtitle: i18n.t('classes.bookedCount', { booked_count, capacity }),
  };
}
