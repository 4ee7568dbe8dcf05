/** Text lengths are counted in code points. */
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_STEP_TEXT_LENGTH = 200;
export const MAX_WRAP_ENTRY_LENGTH = 500;
export const MAX_SINGLE_LINE_LENGTH = 200;
export const MAX_MULTILINE_LENGTH = 10_000;

export const MAX_SLEEP_HOURS = 24;
export const SLEEP_HOURS_STEP = 0.5;
export const MAX_NOTE_DURATION_MIN = 600;
