export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xxl: 24,
  xxxl: 32,
  screen: 20,
} as const;

export const radii = {
  tag: 8,
  cover: 10,
  field: 14,
  button: 16,
  card: 18,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;
