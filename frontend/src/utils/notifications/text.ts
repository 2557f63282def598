import type { NotificationResponse } from '../../api/generated';
import { formatDate, i18n } from '../../i18n';

const MAX_DISPLAYED_COUNT = 99;

export function describeNotification({
  kind,
  params,
}: Pick<NotificationResponse, 'kind' | 'params'>): { title: string; body: string } {
  // A newer server can send a kind that this version of the app has no text for.
  const key = i18n.exists(`notifications.kinds.${kind}.title`) ? kind : 'unknown';
  const replace = { ...params, date: params.date && formatDate(String(params.date), 'short') };
  return {
    title: i18n.t(`notifications.kinds.${key}.title`, { replace }),
    body: i18n.t(`notifications.kinds.${key}.body`, { replace }),
  };
}

export function formatUnreadCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}
