export const RADIUS = { small: 8, medium: 14, large: 20, pill: 999 };

export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 58;

export const SHADOWS = {
  card: '0 2px 8px rgba(29, 20, 70, 0.07)',
  floating: '0 3px 12px rgba(20, 14, 50, 0.16)',
  sheet: '0 -4px 20px rgba(20, 14, 50, 0.16)',
};
