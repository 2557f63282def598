export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radius = { field: 14, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const ANIMATION_DURATION_MS = 200;

export const shadow = {
  card: '0 1px 2px rgba(18, 22, 28, 0.06)',
  floating: '0 6px 16px rgba(18, 22, 28, 0.22)',
} as const;
