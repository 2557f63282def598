import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';

const stateColors = {
  unselected: { background: 'surface', border: 'outlineVariant', text: 'onSurface' },
  selected: { background: 'inverseSurface', border: 'inverseSurface', text: 'inverseOnSurface' },
  invalid: { background: 'errorContainer', border: 'error', text: 'error' },
} as const;

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** A selected choice that cannot be used. Show the reason nearby. */
  isInvalid?: boolean;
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
  isInvalid,
  isInline,
  onPress,
}: ChipProps) {
  const colors = useColors();
  const selectionState = isSelected ? 'selected' : 'unselected';
  const { background, border, text } = stateColors[isInvalid ? 'invalid' : selectionState];
  const chipColors = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isInline && styles.inline, chipColors]}
    >
      <AppText weight="medium" color={text} align="center" style={isInvalid && styles.invalidLabel}>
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
  invalidLabel: { textDecorationLine: 'line-through' },
});
