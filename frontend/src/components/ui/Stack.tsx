import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

/** Lays its children out from top to bottom. */
export function Stack({ gap, align, justify, isFlexible, style, ...viewProps }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}

/** Lays its children out side by side. */
export function Row({ align = 'center', style, ...stackProps }: StackProps) {
  return <Stack align={align} style={[{ flexDirection: 'row' }, style]} {...stackProps} />;
}
