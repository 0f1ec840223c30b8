export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const GUTTER = SPACING.lg;
export const RADIUS = { control: 12, card: 16, sheet: 24, full: 999 };
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

export const SHADOW = {
  card: '0 1px 2px #0F172A14',
  floating: '0 4px 12px #0F172A40',
};
