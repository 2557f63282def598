import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 160, dampingRatio: 0.8 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. It shrinks and dims while pressed. */
export function Touchable({ onPress, disabled, style, ...pressableProps }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
    opacity: disabled ? 0.45 : 1 - 0.15 * pressProgress.get(),
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
