export const spacing = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;

export const radii = {
  input: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const CARD_PADDING = 12;

export const MIN_TOUCH_TARGET = 48;

export const TRANSITION_DURATION_MS = 220;
