import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastContent } from '../../contexts/FeedbackContext';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { CONTROL_HEIGHT, radius, shadow, spacing, useColors } from '../../theme';
import { joinDetails } from '../../utils/text';
import { AppText, Icon, IconButton, Row, Stack, TextButton } from '../ui';

const NOTICE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar, or a screen's footer. */
const BOTTOM_OFFSET = 84;

export function Toast({ content, onDismiss }: { content: ToastContent; onDismiss(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const { title, message, isError, action } = content;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(content.title, content.message));
    if (content.isError) {
      return;
    }
    const timer = setTimeout(onDismiss, content.action ? ACTION_DURATION_MS : NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Row
      role={isError ? 'alert' : 'status'}
      gap="md"
      style={[
        styles.toast,
        { backgroundColor: colors.heroEnd, bottom: bottomInset + BOTTOM_OFFSET },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'heroError' : 'heroSuccess'}
      />
      <Stack isFlexible style={styles.text}>
        <AppText weight="semiBold" color="onHero">
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color="onHeroVariant">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && <TextButton label={action.label} color="heroSuccess" onPress={runAction} />}
      <View style={styles.dismissButton}>
        <IconButton
          icon="close"
          color="onHeroVariant"
          label={t('common.actions.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
  text: { paddingVertical: spacing.md },
  dismissButton: { marginLeft: -spacing.sm },
});
