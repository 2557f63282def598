import type { LinkTarget, NotificationLink } from '../../api/generated';
import { getMonth } from '../../utils/time';
import type { RootRoute } from '../auth/useOpenBranch';

const routeBuilders: Record<LinkTarget, (link: NotificationLink) => RootRoute> = {
  appointment: ({ record_id }) => ({
    name: 'AppointmentDetail',
    params: { appointmentId: record_id! },
  }),
  attendance_request: ({ record_id }) => ({
    name: 'AttendanceRequest',
    params: { requestId: record_id! },
  }),
  class_session: ({ record_id }) => ({
    name: 'ClassRoster',
    params: { classSessionId: record_id! },
  }),
  message: ({ record_id }) => ({ name: 'MessageDetail', params: { messageId: record_id! } }),
  payslip: ({ date }) => ({ name: 'Payslip', params: { month: getMonth(date!) } }),
  schedule: ({ date }) => ({
    name: 'Tabs',
    params: { screen: 'Schedule', params: { date: date ?? undefined } },
  }),
};

/** Returns undefined for a target that only a newer version of the app knows. */
export function getLinkRoute(link: NotificationLink): RootRoute | undefined {
  return routeBuilders[link.target]?.(link);
}
