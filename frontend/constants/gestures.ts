/** A second tap within this time is part of a double tap, not a new action. */
export const DOUBLE_TAP_WINDOW_MS = 600;
