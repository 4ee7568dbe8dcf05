export const DEFAULT_TIME_ZONE = 'America/Los_Angeles';

/** Lasts until the end of the current test. */
export function setTimeZone(timeZone: string) {
    globalThis.setProcessTimeZone(timeZone);
}
