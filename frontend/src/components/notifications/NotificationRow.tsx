import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationIcon } from './NotificationIcon';
import type { NotificationResponse } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';
import { describeNotification } from '../../utils/notifications/text';
import { formatTime } from '../../utils/time';
import { AppText, Icon, Row, Stack, Touchable } from '../ui';

interface NotificationRowProps {
  notification: NotificationResponse;
  onOpen(): void;
  onMarkRead(): void;
}

export function NotificationRow({ notification, onOpen, onMarkRead }: NotificationRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { branch, timezone } = useBranch();
  const { title, body } = describeNotification(notification);
  const isUnread = !notification.is_read;

  return (
    <View>
      <Touchable onPress={onOpen} style={styles.content}>
        <NotificationIcon kind={notification.kind} />
        <Stack isFlexible>
          <Row gap="sm" align="baseline" justify="space-between">
            <AppText weight={isUnread ? 'semiBold' : 'medium'} style={styles.shrinkingText}>
              {title}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {formatTime(notification.created_at, timezone)}
            </AppText>
          </Row>
          <Stack gap="xs" style={styles.details}>
            <AppText variant="small" color={isUnread ? 'onSurface' : 'onSurfaceVariant'}>
              {body}
            </AppText>
            {notification.branch_id !== branch.id && (
              <Row gap="xs">
                <Icon name="storefront-outline" size={14} color="onSurfaceVariant" />
                <AppText variant="caption" color="onSurfaceVariant" style={styles.shrinkingText}>
                  {notification.branch_name}
                </AppText>
              </Row>
            )}
          </Stack>
        </Stack>
      </Touchable>
      {isUnread && (
        <Touchable
          aria-label={t('notifications.markRead')}
          onPress={onMarkRead}
          style={styles.markButton}
        >
          <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  shrinkingText: { flexShrink: 1 },
  details: { paddingRight: spacing.xl },
  markButton: {
    position: 'absolute',
    top: spacing.xxl,
    right: -spacing.lg,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill },
});
