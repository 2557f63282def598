import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';

import type { Confirmation } from '../../contexts/FeedbackContext';
import { radius, spacing, useColors } from '../../theme';
import { AppText, Button, Stack } from '../ui';

/** Beyond this part of the window, as with enlarged text, the message scrolls. */
const MAX_HEIGHT_RATIO = 0.75;

interface ConfirmDialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('common.actions.dismiss')}
      onDismiss={() => onAnswer(false)}
      contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
    >
      <Stack role="alertdialog" aria-label={title} gap="page" style={{ maxHeight }}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </ScrollView>
        <Stack gap="sm">
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={() => onAnswer(false)}
          />
        </Stack>
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.xxl, padding: spacing.xl, borderRadius: radius.sheet },
  text: { gap: spacing.sm },
});
