import type { DayScheduleResponse, ListAppointmentsData } from '../../api/generated';

/** An empty list does not filter. */
export type ScheduleFilter = Required<
  Pick<ListAppointmentsData['query'], 'staff_ids' | 'statuses'>
>;

export const EMPTY_FILTER: ScheduleFilter = { staff_ids: [], statuses: [] };

export function isFilterActive({ staff_ids, statuses }: ScheduleFilter): boolean {
  return staff_ids.length > 0 || statuses.length > 0;
}

/**
 * Cancelled entries occupy no time, so they are kept only if the filter names that status.
 * A class also matches each status that one of its seats has.
 */
export function filterSchedule(
  schedule: DayScheduleResponse,
  { staff_ids, statuses }: ScheduleFilter,
): DayScheduleResponse {
  const includesStaff = (staffId: string) => staff_ids.length === 0 || staff_ids.includes(staffId);
  return {
    ...schedule,
    staff: schedule.staff.filter(({ id }) => includesStaff(id)),
    appointments: schedule.appointments.filter(
      ({ staff_id, status }) =>
        includesStaff(staff_id) &&
        (statuses.length === 0 ? status !== 'cancelled' : statuses.includes(status)),
    ),
    class_sessions: schedule.class_sessions.filter(
      ({ staff_id, is_cancelled, seat_statuses }) =>
        includesStaff(staff_id) &&
        (is_cancelled
          ? statuses.includes('cancelled')
          : statuses.length === 0 || statuses.some((status) => seat_statuses.includes(status))),
    ),
  };
}
