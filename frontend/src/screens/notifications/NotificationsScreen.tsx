import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '../../api/generated';
import {
  getUnreadSummaryOptions,
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { EmptyState, PagedList, Screen, ScreenHeader, TextButton } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { groupByKey } from '../../utils/lists';
import { formatDate, getLocalTime, shiftDate } from '../../utils/time';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const { showError } = useFeedback();
  const today = useToday();
  const query = usePagedQuery(listNotificationsInfiniteOptions());
  const unreadCount = useQuery(getUnreadSummaryOptions()).data?.count ?? 0;
  const markOne = useMutation({ ...markNotificationReadMutation(), onError: showError });
  const markAll = useMutation({ ...markAllNotificationsReadMutation(), onError: showError });
  const openNotification = useOpenNotification();

  function formatDayTitle(date: string): string {
    if (date === today) {
      return t('common.today');
    }
    return date === shiftDate(today, { days: -1 })
      ? t('notifications.yesterday')
      : formatDate(date, 'long');
  }

  function groupByDay(notifications: NotificationResponse[]) {
    const days = groupByKey(
      notifications,
      ({ created_at }) => getLocalTime(created_at, timezone).date,
    );
    return [...days].map(([date, items]) => ({ key: date, title: formatDayTitle(date), items }));
  }

  const markAllButton = unreadCount > 0 && (
    <TextButton
      label={t('notifications.markAllRead')}
      isDisabled={markAll.isPending}
      onPress={() => markAll.mutate({})}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} action={markAllButton} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={<PushPermissionCard />}
        buildSections={groupByDay}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            onOpen={() => openNotification(notification)}
            onMarkRead={() => markOne.mutate({ path: { notification_id: notification.id } })}
          />
        )}
        emptyState={
          <EmptyState
            illustration="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
