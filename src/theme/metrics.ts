export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { badge: 6, field: 10, card: 12, toast: 14, sheet: 16, pill: 999 } as const;

export const ICON_SIZE = { row: 20, bar: 22 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Values for the `boxShadow` style. Cards are flat. */
export const SHADOW = {
  page: '0px 2px 12px rgba(0, 0, 0, 0.14)',
  floating: '0px 4px 18px rgba(0, 0, 0, 0.2)',
} as const;

export const MOTION_DURATION_MS = 200;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;

/** Toolbars cannot scroll or wrap, so their labels follow the system text size up to this factor. */
export const MAX_TOOLBAR_FONT_SCALE = 1.3;
