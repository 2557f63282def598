import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** As wide as its label, for use outside a `Grid`. */
  isInline?: boolean;
  onPress(): void;
}

/** One choice in a `Grid`. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'radio',
  isSelected,
  isInline,
  onPress,
}: ChipProps) {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isInline && styles.inline, chipColors]}
    >
      <AppText weight="medium" color={isSelected ? 'inverseOnSurface' : 'onSurface'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  inline: { flexGrow: 0, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
});
