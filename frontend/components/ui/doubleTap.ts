const DOUBLE_TAP_WINDOW_MS = 500;

/** True if a tap now is the second half of a double tap that began at `firstTapMs`. */
export function isDoubleTap(firstTapMs: number): boolean {
  return Math.abs(Date.now() - firstTapMs) < DOUBLE_TAP_WINDOW_MS;
}
