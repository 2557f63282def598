import { useTranslation } from 'react-i18next';

import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { AppText, Banner, Button, Card, Icon, Row, Stack } from '../ui';

/** Explains why this phone receives no push, and offers the way to enable it. */
export function PushPermissionCard() {
  const { t } = useTranslation();
  const { permission, enablePush } = usePushPermission();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  if (permission === 'unavailable') {
    return <Banner tone="neutral" title={t('notifications.push.unavailable')} />;
  }
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Icon name="notifications-off-outline" color="warning" />
        <Stack isFlexible>
          <AppText weight="semiBold">{t('notifications.push.offTitle')}</AppText>
          <AppText variant="small" color="onSurfaceVariant">
            {t('notifications.push.offMessage')}
          </AppText>
        </Stack>
      </Row>
      <Button
        variant="secondary"
        isCompact
        label={t(
          permission === 'blocked'
            ? 'notifications.push.openSettings'
            : 'notifications.push.turnOn',
        )}
        onPress={enablePush}
      />
    </Card>
  );
}
