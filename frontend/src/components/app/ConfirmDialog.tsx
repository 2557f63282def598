import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import type { Confirmation } from '../../contexts/FeedbackContext';
import { radius, spacing, useColors } from '../../theme';
import { AppText, Button, Stack } from '../ui';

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
  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('common.actions.dismiss')}
      onDismiss={() => onAnswer(false)}
      contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
    >
      <Stack role="alertdialog" aria-label={title} gap="page">
        <Stack gap="sm">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </Stack>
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
});
