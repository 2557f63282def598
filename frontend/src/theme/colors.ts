import tinycolor from 'tinycolor2';

export const FOYER_COLOR = '#0E7466';
export const MIN_CONTRAST = 4.5;

const INK = '#12161C';
const WHITE = '#FFFFFF';

/** For the dark card, which is dark in both color schemes. */
const heroColors = {
  heroEnd: '#171C24',
  onHero: WHITE,
  onHeroVariant: '#B9C2CB',
  heroOutline: 'rgba(255, 255, 255, 0.14)',
  heroError: '#F5A39C',
  heroSuccess: '#7FD1A4',
};

const lightColors = {
  ...heroColors,
  background: '#F7F6F2',
  surface: WHITE,
  surfaceVariant: '#EFEDE7',
  surfaceRaised: WHITE,
  onSurface: INK,
  onSurfaceVariant: '#59626F',
  inverseSurface: INK,
  inverseOnSurface: WHITE,
  outline: '#8A919C',
  outlineVariant: '#E4E3DE',
  success: '#256B4C',
  successContainer: '#E0F0E6',
  warning: '#8A4B0F',
  warningContainer: '#FAEBD5',
  error: '#B0271F',
  errorContainer: '#FAE3E0',
};

const darkColors: typeof lightColors = {
  ...heroColors,
  heroEnd: '#222934',
  background: '#0F1217',
  surface: '#1A1F27',
  surfaceVariant: '#252B35',
  surfaceRaised: '#414A58',
  onSurface: '#F2F1ED',
  onSurfaceVariant: '#A6AEBA',
  inverseSurface: '#F2F1ED',
  inverseOnSurface: INK,
  outline: '#6B7482',
  outlineVariant: '#2E3540',
  success: '#7FD1A4',
  successContainer: '#17352A',
  warning: '#F0BC74',
  warningContainer: '#3D2C12',
  error: '#F5A39C',
  errorContainer: '#451B18',
};

function mixColors(base: string, added: string, addedPercent: number): string {
  return tinycolor.mix(base, added, addedPercent).toHexString();
}

/** Darkens or lightens `color` until it is readable on `background`. */
function ensureContrast(color: string, background: string, minContrast = MIN_CONTRAST): string {
  const step = tinycolor(background).isLight() ? -1 : 1;
  const adjustedColor = tinycolor(color);
  while (tinycolor.readability(adjustedColor.toHexString(), background) < minContrast) {
    adjustedColor.lighten(step);
  }
  return adjustedColor.toHexString();
}

export function getReadableTextColor(background: string): string {
  return tinycolor.mostReadable(background, [WHITE, '#000000']).toHexString();
}

export function createColors(brandColor: string, isDark: boolean) {
  const base = isDark ? darkColors : lightColors;
  const tint = ensureContrast(brandColor, base.surfaceVariant, isDark ? 7 : MIN_CONTRAST);
  // Lightening alone turns a deep color into neon.
  const accent = isDark ? mixColors(tint, base.onSurfaceVariant, 40) : tint;
  const primaryContainer = mixColors(base.surface, accent, 18);
  return {
    ...base,
    primary: ensureContrast(accent, base.surfaceVariant),
    onPrimary: isDark ? INK : WHITE,
    primaryContainer,
    onPrimaryContainer: ensureContrast(accent, primaryContainer, 8),
    primaryTint: mixColors(base.surface, accent, 4),
    heroStart: mixColors(INK, ensureContrast(brandColor, WHITE), 36),
  };
}

export type AppColors = ReturnType<typeof createColors>;
export type ColorName = keyof AppColors;

export const toneColors = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, ColorPair>;

export type ColorPair = { foreground: ColorName; background: ColorName };
export type Tone = keyof typeof toneColors;
