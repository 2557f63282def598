import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { radius, shadow, spacing, useColors } from '../../theme';

export const FAB_SIZE = 56;

export interface FabProps {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

/** The floating "add" button. */
export function Fab({ label, onPress }: FabProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: useColors().primary }]}
    >
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
});
