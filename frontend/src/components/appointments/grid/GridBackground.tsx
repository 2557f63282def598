import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { CARD_RADIUS } from './CardFace';
import { spacing, useColors } from '../../../theme';
import { describeBlock, type GridBlock } from '../../../utils/appointments/gridBlocks';
import {
  getBlockRectangle,
  getHourMinutes,
  getMinuteOffset,
  type GridGeometry,
} from '../../../utils/appointments/gridGeometry';
import { AppText } from '../../ui';

interface GridBackgroundProps {
  blocks: GridBlock[];
  geometry: GridGeometry;
  scrollX: SharedValue<number>;
}

/** The open hours, the unavailable blocks, and the hour and column lines. */
export const GridBackground = memo(function GridBackground({
  blocks,
  geometry,
  scrollX,
}: GridBackgroundProps) {
  const colors = useColors();
  const lineColor = { backgroundColor: colors.outlineVariant };
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.primaryTint }]}>
      {getHourMinutes(geometry).map((minute) => (
        <View
          key={minute}
          style={[styles.hourLine, lineColor, { top: getMinuteOffset(geometry, minute) }]}
        />
      ))}
      {Array.from({ length: geometry.columnCount }, (_, index) => (
        <View
          key={index}
          style={[styles.columnLine, lineColor, { left: index * geometry.columnWidth }]}
        />
      ))}
      {blocks.map((block, index) => (
        <UnavailableBlock key={index} block={block} geometry={geometry} scrollX={scrollX} />
      ))}
    </View>
  );
});

interface UnavailableBlockProps extends Omit<GridBackgroundProps, 'blocks'> {
  block: GridBlock;
}

function UnavailableBlock({ block, geometry, scrollX }: UnavailableBlockProps) {
  const colors = useColors();
  // `describeBlock` translates, and the memoized parent does not re-render on a language change.
  useTranslation();
  const patternId = useId();
  const rectangle = getBlockRectangle(geometry, block);
  // The label of a block across all columns stays in view while the grid scrolls sideways.
  const spansAllColumns = block.columnIndex === undefined;
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: spansAllColumns ? scrollX.get() : 0 }],
  }));

  return (
    <View
      style={[
        styles.block,
        block.kind === 'blocked_time' && styles.blockedTime,
        rectangle,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={16} height={16} patternUnits="userSpaceOnUse">
            <Path
              d="M-4 4 4-4M0 16 16 0M12 20 20 12"
              stroke={colors.outlineVariant}
              strokeWidth={5}
              strokeOpacity={0.6}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <Animated.View style={labelStyle}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.blockLabel}>
          {describeBlock(block)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hourLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  columnLine: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  block: { position: 'absolute', overflow: 'hidden' },
  blockedTime: { borderWidth: 1, borderRadius: CARD_RADIUS },
  blockLabel: { margin: spacing.sm + 2 },
});
