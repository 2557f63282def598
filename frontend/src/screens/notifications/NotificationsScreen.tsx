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
import { useFeedback } from '../../contexts/FeedbackContext';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useDaySections } from '../../hooks/useDaySections';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const query = usePagedQuery(listNotificationsInfiniteOptions());
  const unreadCount = useQuery(getUnreadSummaryOptions()).data?.count ?? 0;
  const markOne = useMutation({ ...markNotificationReadMutation(), onError: showError });
  const markAll = useMutation({ ...markAllNotificationsReadMutation(), onError: showError });
  const openNotification = useOpenNotification();
  const buildSections = useDaySections(({ created_at }: NotificationResponse) => created_at);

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
        buildSections={buildSections}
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
