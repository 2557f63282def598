import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { radius, spacing, useColors } from '../../theme';

/** Names the active filter above a list. */
export function FilterBar({ summary, onClear }: { summary: string; onClear(): void }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={[styles.bar, { backgroundColor: useColors().primaryContainer }]}>
      <Icon name="funnel-outline" size={16} color="onPrimaryContainer" />
      <Stack isFlexible>
        <AppText variant="small" weight="medium" color="onPrimaryContainer" numberOfLines={2}>
          {t('schedule.filter.summary', { summary })}
        </AppText>
      </Stack>
      <IconButton
        icon="close"
        color="onPrimaryContainer"
        label={t('schedule.filter.clear')}
        onPress={onClear}
      />
    </Row>
  );
}

interface FilterSheetFooterProps {
  isFilterActive: boolean;
  onClear(): void;
  onClose(): void;
}

export function FilterSheetFooter({ isFilterActive, onClear, onClose }: FilterSheetFooterProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        label={t('schedule.filter.clear')}
        isDisabled={!isFilterActive}
        isFlexible
        onPress={onClear}
      />
      <Button label={t('common.actions.done')} isFlexible onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.page,
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.field,
  },
});
