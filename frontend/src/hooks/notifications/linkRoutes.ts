import type { LinkTarget, NotificationLink } from '../../api/generated';
import type { RootRoute } from '../auth/useOpenBranch';

const routeBuilders: Record<LinkTarget, (link: NotificationLink) => RootRoute> = {
  appointment: ({ record_id }) => ({
    name: 'AppointmentDetail',
    params: { appointmentId: record_id! },
  }),
  schedule: ({ date }) => ({
    name: 'Tabs',
    params: { screen: 'Schedule', params: { date: date ?? undefined } },
  }),
};

/** Returns undefined for a target that only a newer version of the app knows. */
export function getLinkRoute(link: NotificationLink): RootRoute | undefined {
  return routeBuilders[link.target]?.(link);
}
