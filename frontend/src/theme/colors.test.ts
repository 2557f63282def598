import tinycolor from 'tinycolor2';

import { createColors, MIN_CONTRAST } from './colors';

const CHANNEL_VALUES = ['00', '55', '80', 'aa', 'ff'];
const BRAND_COLORS = CHANNEL_VALUES.flatMap((red) =>
  CHANNEL_VALUES.flatMap((green) => CHANNEL_VALUES.map((blue) => `#${red}${green}${blue}`)),
);

describe.each([false, true])('with isDark=%s', (isDark) => {
  test.each([
    ['primary', 'background'],
    ['primary', 'surface'],
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onHeroVariant', 'heroStart'],
  ])('%s is readable on %s for any brand color', (foreground, background) => {
    const unreadableColors = BRAND_COLORS.filter((brandColor) => {
      const colors = createColors(brandColor, isDark);
      return tinycolor.readability(colors[foreground], colors[background]) < MIN_CONTRAST;
    });

    expect(unreadableColors).toEqual([]);
  });
});
