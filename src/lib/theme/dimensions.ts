export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24 } as const;
export const RADIUS = 8;
export const MIN_TOUCH_SIZE = 48;
export const MIN_TWO_PANE_WIDTH = 700;
/** Keeps lines readable on a large tablet. */
export const MAX_PANE_WIDTH = 840;
export const TAB_BAR_HEIGHT = 58;
