export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
  card: 16,
  gap: 12,
} as const;

export const RADIUS = {
  badge: 8,
  control: 12,
  button: 16,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
