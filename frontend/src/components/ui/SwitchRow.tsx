import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { ANIMATION_DURATION_MS, radius, useColors } from '../../theme';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so it can be hit with a thumb. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  function handlePress(): void {
    void selectionAsync();
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      hasChevron={false}
      onPress={handlePress}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.onHero }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
