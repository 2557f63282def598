import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { spacing, typography, useColors } from '../../theme';
import { getAxisMaximum } from '../../utils/reports/chartScale';
import { AppText, Stack } from '../ui';

const PLOT_HEIGHT = 104;
const AXIS_HEIGHT = 22;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.7;
const LABELED_DAYS = [1, 8, 15, 22, 29];

interface DayChartProps {
  /** One value for each day from the first of the month. */
  values: number[];
  /** The length of the month, which can exceed that of `values`. */
  dayCount: number;
  selectedIndex: number;
  /** Read by screen readers. */
  selectionText: string;
  formatAxisValue(value: number): string;
  onSelect(index: number): void;
}

/** A bar for each day. The bars are narrower than a thumb, so sliding also moves the selection. */
export function DayChart({
  values,
  dayCount,
  selectedIndex,
  selectionText,
  formatAxisValue,
  onSelect,
}: DayChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const maximum = getAxisMaximum(Math.max(...values));
  const unitHeight = PLOT_HEIGHT / (maximum - Math.min(0, ...values));
  const baselineY = maximum * unitHeight;
  const slotWidth = width / dayCount;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;

  const selectIndex = (index: number) => onSelect(Math.min(Math.max(index, 0), values.length - 1));
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    selectIndex(Math.floor(nativeEvent.locationX / slotWidth));

  function renderBar(value: number, index: number) {
    const height = Math.max(Math.abs(value) * unitHeight, MIN_BAR_HEIGHT);
    const color = value < 0 ? colors.error : colors.primary;
    return (
      <Rect
        key={index}
        x={(index + 0.5) * slotWidth - barWidth / 2}
        y={value < 0 ? baselineY : baselineY - height}
        width={barWidth}
        height={height}
        rx={MIN_BAR_HEIGHT}
        fill={index === selectedIndex ? colors.inverseSurface : color}
      />
    );
  }

  return (
    <Stack gap="xs">
      <AppText aria-hidden variant="caption" color="onSurfaceVariant">
        {formatAxisValue(maximum)}
      </AppText>
      <View
        accessible
        role="slider"
        aria-label={t('reports.chart')}
        aria-valuetext={selectionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={handleTouch}
        onResponderRelease={handleTouch}
        style={styles.plot}
      >
        <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
          <Line x2={width} y1={0.5} y2={0.5} stroke={colors.outlineVariant} strokeDasharray="3 3" />
          <Line x2={width} y1={baselineY} y2={baselineY} stroke={colors.outlineVariant} />
          {values.map(renderBar)}
          {LABELED_DAYS.filter((day) => day < dayCount).map((day) => (
            <Text
              key={day}
              x={(day - 0.5) * slotWidth}
              y={PLOT_HEIGHT + AXIS_HEIGHT - spacing.xs}
              textAnchor="middle"
              fontFamily={typography.caption.fontFamily}
              fontSize={typography.caption.fontSize}
              fill={colors.onSurfaceVariant}
            >
              {day}
            </Text>
          ))}
        </Svg>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Keeps `locationX` relative to the plot instead of the bar under the finger.
  plot: { pointerEvents: 'box-only' },
});
