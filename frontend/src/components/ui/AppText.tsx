import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  maxFontScales,
  type TextVariant,
  typography,
  useColors,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  weight,
  color = 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        styles.text,
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
