export const RADII = { xs: 4, sm: 10, md: 14, lg: 20, full: 9999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const SCREEN_PADDING = 16;
export const READING_COLUMN_WIDTH = 680;
export const WIDE_COLUMN_WIDTH = 1100;
