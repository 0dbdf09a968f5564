export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const SCREEN_MARGIN = spacing.lg;

export const radii = { marker: 6, input: 12, button: 14, card: 16, panel: 22, pill: 999 };

export const MIN_TOUCH_TARGET = 48;

/** Screens shorter than this use their compact layout. */
export const COMPACT_SCREEN_HEIGHT = 700;

export const durationsMs = { fast: 150, standard: 220 };

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 41, 0.05)',
  raised: '0 1px 3px rgba(0, 0, 0, 0.18)',
  overlay: '0 8px 24px rgba(0, 0, 0, 0.25)',
};
