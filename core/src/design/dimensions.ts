export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const FONT_SIZES = {
  caption: 12,
  label: 14,
  body: 16,
  heading: 19,
  title: 22,
  display: 28,
  maneuver: 44,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const RIDING_TOUCH_SIZE = 56;
