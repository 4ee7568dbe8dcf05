/** From this fontScale, rows stack and fixed bars move into the scrolling content. */
export const LARGE_TEXT_FONT_SCALE = 1.5;
export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 680;
/** Bottom padding that keeps the last row of a list clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;
