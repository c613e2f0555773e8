// The first tap of a double tap can put a different control under the finger, such as a sheet's Delete.

export const DOUBLE_TAP_WINDOW_MS = 350;
export const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

let previousTap: Tap | null = null;

/** Records `tap`. Returns false if it is the second half of a double tap that began on another control. */
export function acceptTap(tap: Tap): boolean {
  if (isStrayTap(tap)) return false;
  previousTap = tap;
  return true;
}

function isStrayTap(tap: Tap): boolean {
  // A screen reader or a keyboard activates a control without a position.
  if (!previousTap || previousTap.controlId === tap.controlId || !tap.x) return false;
  const distance = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y);
  return distance < DOUBLE_TAP_RADIUS && Math.abs(tap.timeMs - previousTap.timeMs) < DOUBLE_TAP_WINDOW_MS;
}
