/** From one release to the next: the systems' 300 ms between taps, and the second tap itself. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** Less than the distance between the centres of two neighbouring 44 pt targets. */
const DOUBLE_TAP_RADIUS = 24;

export interface Tap {
  /** Identifies the control and what it does. */
  target: string;
  timeMs: number;
  pageX: number;
  pageY: number;
}

/**
 * Returns true if `tap` is the second of a double tap, and hits a target that has replaced the
 * first one under the finger. Quick taps on one target, or at different positions, are deliberate.
 */
export function isStrayTap(tap: Tap, previousTap: Tap): boolean {
  const intervalMs = tap.timeMs - previousTap.timeMs;
  const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
  return (
    tap.target !== previousTap.target &&
    intervalMs > 0 &&
    intervalMs < DOUBLE_TAP_TIMEOUT_MS &&
    distance < DOUBLE_TAP_RADIUS
  );
}
