import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getUnreadSummaryOptions } from '../../api/generated/@tanstack/react-query.gen';
import { radius, spacing, useColors } from '../../theme';
import { formatUnreadCount } from '../../utils/notifications/text';
import { AppText, IconButton } from '../ui';

const BADGE_SIZE = 20;

export function NotificationBell() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const count = useQuery(getUnreadSummaryOptions()).data?.count ?? 0;
  const countText = formatUnreadCount(count);

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        background="surface"
        label={count > 0 ? t('notifications.bellUnread', { countText }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
          <AppText
            variant="caption"
            weight="semiBold"
            color="onPrimary"
            maxFontSizeMultiplier={1.15}
          >
            {countText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -spacing.xs,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
