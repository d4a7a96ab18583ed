export const DOUBLE_TAP_INTERVAL_MS = 400;
/** In points. */
const DOUBLE_TAP_RADIUS = 44;

export interface Tap {
  x: number;
  y: number;
  timeMs: number;
  /** Identifies the control and its meaning. Equal targets repeat one action. */
  target: string;
}

function isMisdirected(tap: Tap, previous: Tap): boolean {
  return (
    tap.target !== previous.target &&
    Math.abs(tap.timeMs - previous.timeMs) <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) <= DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a function that receives every tap on one display. It returns false
 * for the second tap of a double tap whose target changed after the first.
 */
export function createTapFilter(): (tap: Tap) => boolean {
  let lastAcceptedTap: Tap | null = null;
  return tap => {
    if (lastAcceptedTap && isMisdirected(tap, lastAcceptedTap)) return false;
    lastAcceptedTap = tap;
    return true;
  };
}
