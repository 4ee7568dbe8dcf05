/** In points: three quarters of an inch. */
export const PAGE_MARGIN = 54;
