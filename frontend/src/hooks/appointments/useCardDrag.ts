import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type GridViewport, useEdgeScroll } from './useGridScroll';
import {
  containsPoint,
  getCardRectangle,
  type GridGeometry,
  type GridPosition,
  GUTTER_WIDTH,
  snapToGrid,
} from '../../utils/appointments/gridGeometry';
import type { GridCard } from '../../utils/appointments/gridLayout';
import { isOpenEntry } from '../../utils/appointments/scheduleEntry';

export const LIFT_DELAY_MS = 300;
/** A card that is lifted and released within this distance stays where it was. */
const MIN_DRAG_DISTANCE = 6;

export interface DragPosition extends GridPosition {
  /** The unsnapped left edge of the lifted card. */
  left: number;
}

/**
 * Lifts the card under a long press and tracks it on the UI thread.
 * One gesture serves the whole grid, so attach it to the viewport.
 */
export function useCardDrag(
  cards: GridCard[],
  geometry: GridGeometry,
  viewport: GridViewport,
  onDrop: (card: GridCard, position: GridPosition) => void,
) {
  const [liftedId, setLiftedId] = useState<string>();
  const scrollX = viewport.horizontal.offset;
  const scrollY = viewport.vertical.offset;
  // Relative to the viewport.
  const pointer = useSharedValue({ x: 0, y: 0, hasMoved: false });
  // The lifted entry, and the offset of the pointer within its card.
  const dragAnchor = useSharedValue<{ entryId: string; x: number; y: number } | null>(null);

  const movableAreas = cards
    .filter(({ entry }) => isOpenEntry(entry))
    .map((card) => ({ ...getCardRectangle(geometry, card), entryId: card.entry.id }));

  function getDragPosition(): DragPosition | null {
    'worklet';
    const anchor = dragAnchor.get();
    const x = pointer.get().x + scrollX.get();
    const y = pointer.get().y + scrollY.get();
    return anchor && { ...snapToGrid(geometry, x, y - anchor.y), left: x - anchor.x };
  }

  const findCard = (entryId?: string) => cards.find(({ entry }) => entry.id === entryId);

  function liftCard(entryId: string): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    setLiftedId(entryId);
  }

  function releaseCard(entryId: string, position: GridPosition | null): void {
    const card = findCard(entryId);
    setLiftedId(undefined);
    if (
      card &&
      position &&
      (position.minute !== card.startMinute || position.columnIndex !== card.columnIndex)
    ) {
      onDrop(card, position);
    }
  }

  const gesture = Gesture.Pan()
    .withTestId('card-drag')
    .activateAfterLongPress(LIFT_DELAY_MS)
    .onStart((event) => {
      const x = event.x - GUTTER_WIDTH + scrollX.get();
      const y = event.y + scrollY.get();
      const area = movableAreas.find((rectangle) => containsPoint(rectangle, x, y));
      if (area) {
        pointer.set({ x: event.x - GUTTER_WIDTH, y: event.y, hasMoved: false });
        dragAnchor.set({
          entryId: area.entryId,
          x: x % geometry.columnWidth,
          y: y - area.top,
        });
        scheduleOnRN(liftCard, area.entryId);
      }
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      const hasMoved =
        pointer.get().hasMoved || Math.hypot(translationX, translationY) > MIN_DRAG_DISTANCE;
      pointer.set({ x: x - GUTTER_WIDTH, y, hasMoved });
    })
    .onEnd((_event, isCompleted) => {
      const entryId = dragAnchor.get()?.entryId;
      if (entryId) {
        scheduleOnRN(
          releaseCard,
          entryId,
          isCompleted && pointer.get().hasMoved ? getDragPosition() : null,
        );
        dragAnchor.set(null);
      }
    });

  useEdgeScroll(viewport, pointer, liftedId !== undefined);

  return {
    gesture,
    liftedCard: findCard(liftedId),
    dragPosition: useDerivedValue(getDragPosition),
  };
}
