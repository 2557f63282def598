import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, MIN_TOUCH_SIZE, spacing } from '../../theme';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  isSmall?: boolean;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  isSmall,
  isDisabled,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant={isSmall ? 'small' : 'body'} weight="semiBold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the text aligned with the page while padding widens the target.
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    marginHorizontal: -spacing.md,
  },
});
