export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { card: 16, control: 12, pill: 999 };
export const GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
