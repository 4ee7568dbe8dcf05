export const ANIMATION_DURATION_MS = 160;
export const DOUBLE_TAP_INTERVAL_MS = 300;
export const TOAST_DURATION_MS = 2500;
/** Applies to toasts that report an error or carry an action. */
export const LONG_TOAST_DURATION_MS = 8000;
export const LOCK_TIMEOUT_MS = 60_000;
