import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, radius, shadow } from '../../../theme';
import { AppText, Stack } from '../../ui';

const THUMB_SIZE = 28;
const ACCESSIBILITY_STEP = 0.05;

interface ColorSliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  getColor(value: number): string;
  onChange(value: number): void;
}

export function ColorSlider({ label, value, getColor, onChange }: ColorSliderProps) {
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const changeValue = (newValue: number) => onChange(Math.min(1, Math.max(0, newValue)));
  const moveThumb = ({ x }: { x: number }) => changeValue((x - THUMB_SIZE / 2) / travel);
  // Six segments draw the hue circle exactly.
  const trackColors = [
    getColor(0),
    getColor(1 / 6),
    getColor(2 / 6),
    getColor(3 / 6),
    getColor(4 / 6),
    getColor(5 / 6),
    getColor(1),
  ] as const;
  // A vertical drag is left to the enclosing scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).maxDistance(12).onStart(moveThumb),
  );

  return (
    <Stack>
      <AppText aria-hidden variant="small" color="onSurfaceVariant">
        {label}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(value * 100)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            changeValue(
              value + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
            )
          }
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <LinearGradient colors={trackColors} start={[0, 0]} end={[1, 0]} style={styles.track} />
          <View
            style={[styles.thumb, { left: value * travel, backgroundColor: getColor(value) }]}
          />
        </View>
      </GestureDetector>
    </Stack>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 16, borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderColor: 'white',
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
});
