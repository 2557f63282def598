import { configureFonts, DefaultTheme, useTheme } from 'react-native-paper';

import { type AppColors, createColors } from './colors';
import { fontFamilies } from './typography';

export * from './colors';
export * from './metrics';
export * from './typography';

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function createTheme(brandColor: string, isDark: boolean) {
  return {
    // Paper's Babel plugin has no mapping for MD3DarkTheme, which would bundle the whole library.
    ...DefaultTheme,
    dark: isDark,
    fonts: paperFonts,
    colors: {
      ...DefaultTheme.colors,
      backdrop: 'rgba(0, 0, 0, 0.45)',
      ...createColors(brandColor, isDark),
    },
  };
}

type AppTheme = ReturnType<typeof createTheme>;

export function useColors(): AppColors {
  return useTheme<AppTheme>().colors;
}
