import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 30;

interface SwipeAreaProps extends ViewProps {
  /** `step` is 1 for a swipe towards the next page and -1 towards the previous one. */
  onSwipe(step: number): void;
}

/** Detects a horizontal swipe, and leaves vertical movement to an enclosing list. */
export function SwipeArea({ onSwipe, ...viewProps }: SwipeAreaProps) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onSwipe(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
