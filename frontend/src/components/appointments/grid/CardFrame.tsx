import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useFeedback } from '../../../contexts/FeedbackContext';
import { LIFT_DELAY_MS } from '../../../hooks/appointments/useCardDrag';
import { ANIMATION_DURATION_MS } from '../../../theme';
import type { Rectangle } from '../../../utils/appointments/gridGeometry';

interface CardFrameProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  rectangle: Rectangle;
  isLifted: boolean;
  /** Shown on a long press, for a card that cannot be moved. */
  moveRefusal?: string;
  onPress(): void;
}

/** Positions a card on the grid and handles its presses. */
export function CardFrame({
  label,
  rectangle,
  isLifted,
  moveRefusal,
  onPress,
  children,
}: CardFrameProps) {
  const { showToast } = useFeedback();
  const transitionDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  // The grid's gesture does the lifting. Handling the long press here keeps it from being a tap.
  function handleLongPress(): void {
    if (moveRefusal) {
      showToast({ isError: true, title: moveRefusal });
    }
  }

  return (
    <Animated.View
      aria-disabled={isLifted}
      style={[
        styles.card,
        rectangle,
        isLifted && styles.lifted,
        { transitionProperty: ['top', 'left'], transitionDuration },
      ]}
    >
      <Pressable
        role="button"
        aria-label={label}
        delayLongPress={LIFT_DELAY_MS - 50}
        onLongPress={handleLongPress}
        onPress={onPress}
        style={({ pressed }) => [styles.pressable, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', padding: 2, paddingLeft: 3 },
  lifted: { opacity: 0.4 },
  pressable: { flex: 1 },
  pressed: { opacity: 0.8 },
});
