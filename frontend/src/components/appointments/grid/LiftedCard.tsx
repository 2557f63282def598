import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CARD_RADIUS, CardFace } from './CardFace';
import type { DragPosition } from '../../../hooks/appointments/useCardDrag';
import { shadow, toneColors, useColors } from '../../../theme';
import {
  getCardRectangle,
  getMinuteOffset,
  type GridGeometry,
  type GridPosition,
} from '../../../utils/appointments/gridGeometry';
import { findBlock, type GridCard, type GridLayout } from '../../../utils/appointments/gridLayout';
import { describeEntry } from '../../../utils/appointments/scheduleEntry';
import { formatMinuteRange } from '../../../utils/time';

interface LiftedCardProps {
  card: GridCard;
  layout: GridLayout;
  geometry: GridGeometry;
  dragPosition: DerivedValue<DragPosition | null>;
}

/** The card under the finger. It warns over unavailable time; the server decides on the drop. */
export function LiftedCard({ card, layout, geometry, dragPosition }: LiftedCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [target, setTarget] = useState<GridPosition>({
    columnIndex: card.columnIndex,
    minute: card.startMinute,
  });

  function changeTarget(position: GridPosition): void {
    void selectionAsync();
    setTarget(position);
  }

  useAnimatedReaction(
    () => dragPosition.get(),
    (position, previous) => {
      if (
        position &&
        (position.minute !== previous?.minute || position.columnIndex !== previous.columnIndex)
      ) {
        scheduleOnRN(changeTarget, position);
      }
    },
  );

  const positionStyle = useAnimatedStyle(() => {
    const position = dragPosition.get();
    if (!position) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        { translateX: position.left },
        { translateY: getMinuteOffset(geometry, position.minute) },
      ],
    };
  });

  const range = {
    startMinute: target.minute,
    endMinute: target.minute + card.endMinute - card.startMinute,
  };
  const block = findBlock(layout, target.columnIndex, range);
  const tone = block ? 'error' : 'primary';
  const { height } = getCardRectangle(geometry, card);
  const { title, subtitle } = describeEntry(card.entry);

  return (
    <Animated.View
      role="tooltip"
      style={[
        styles.card,
        { width: geometry.columnWidth, height, borderColor: colors[tone] },
        positionStyle,
      ]}
    >
      <CardFace
        {...toneColors[tone]}
        lines={[
          formatMinuteRange(range.startMinute, range.endMinute),
          title,
          block ? t(`appointments.blocks.${block.kind}`) : subtitle,
        ]}
        icon={block && 'ban-outline'}
        height={height}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 2,
    borderRadius: CARD_RADIUS + 2,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
});
