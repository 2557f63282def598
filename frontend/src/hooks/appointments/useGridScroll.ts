import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_SIZE = 44;
const MAX_PIXELS_PER_MS = 0.5;

/** One scroll direction of the grid, with its offset available on the UI thread. */
export function useScrollAxis() {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    // Each scroll view moves in one direction, so the other coordinate is zero.
    offset.set(contentOffset.x + contentOffset.y);
  });
  return { offset, scrollProps: { ref, onScroll, scrollEventThrottle: 16 } };
}

export interface GridViewport {
  width: number;
  height: number;
  horizontal: ReturnType<typeof useScrollAxis>;
  vertical: ReturnType<typeof useScrollAxis>;
}

/** Returns -1 at the near edge, 1 at the far edge, and 0 away from both. */
function getEdgeProximity(position: number, viewportSize: number): number {
  'worklet';
  const nearDepth = Math.min(EDGE_SIZE, Math.max(0, EDGE_SIZE - position));
  const farDepth = Math.min(EDGE_SIZE, Math.max(0, position - viewportSize + EDGE_SIZE));
  return (farDepth - nearDepth) / EDGE_SIZE;
}

/** While `isActive`, scrolls the grid when `pointer` is near an edge of the viewport. */
export function useEdgeScroll(
  viewport: GridViewport,
  pointer: SharedValue<{ x: number; y: number; hasMoved: boolean }>,
  isActive: boolean,
): void {
  const { width, height } = viewport;
  const {
    offset: offsetX,
    scrollProps: { ref: horizontalRef },
  } = viewport.horizontal;
  const {
    offset: offsetY,
    scrollProps: { ref: verticalRef },
  } = viewport.vertical;

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { x, y, hasMoved } = pointer.get();
    const maxDistance = hasMoved ? MAX_PIXELS_PER_MS * (timeSincePreviousFrame ?? 0) : 0;
    const distanceX = getEdgeProximity(x, width) * maxDistance;
    const distanceY = getEdgeProximity(y, height) * maxDistance;
    if (distanceX !== 0) {
      scrollTo(horizontalRef, offsetX.get() + distanceX, 0, false);
    }
    if (distanceY !== 0) {
      scrollTo(verticalRef, 0, offsetY.get() + distanceY, false);
    }
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
