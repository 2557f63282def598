import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import {
  type ColorPair,
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useColors,
} from '../../theme';

const variantColors = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  onHero: { background: 'onHero', foreground: 'heroEnd' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variantColors;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Shares the width of a row equally with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  isCompact,
  isFlexible,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = variantColors[variant];

  function handlePress(): void {
    if (isLoading) {
      return;
    }
    if (variant !== 'secondary') {
      void impactAsync(ImpactFeedbackStyle.Light);
    }
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? 'body' : 'button'}
        weight="semiBold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  flexible: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
