import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { createTheme, FOYER_COLOR } from '../../theme';

/** Themes its children in a brand's color, light or dark as the phone is set. */
export function BrandTheme({
  brandColor = FOYER_COLOR,
  children,
}: PropsWithChildren<{ brandColor?: string }>) {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(brandColor, isDark), [brandColor, isDark]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
