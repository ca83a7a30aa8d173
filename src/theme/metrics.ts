export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type SpacingToken = keyof typeof SPACING;

export const SCREEN_MARGIN = SPACING.xl;
export const CARD_PADDING = SPACING.lg;
export const RADIUS = { tile: 10, input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;

export const SHADOW = {
  raised: "0 1px 3px rgba(14, 16, 22, 0.14)",
  floating: "0 2px 12px rgba(14, 16, 22, 0.16)",
} as const;
