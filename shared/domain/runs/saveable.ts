import type { RunTotals } from './run';
import { coversDistance } from './timeline';

export const MIN_SAVEABLE_METERS = 100;
export const MIN_SAVEABLE_SECONDS = 60;

export const UNSAVEABLE_MESSAGE = `A run needs at least ${MIN_SAVEABLE_METERS} m and ${MIN_SAVEABLE_SECONDS} seconds to be saved.`;

/** Returns the limit that `run` falls below, or null if it can be saved. Both are inclusive. */
export function getUnsaveableReason(run: RunTotals): 'distance' | 'duration' | null {
  if (!coversDistance(run.distanceMeters, MIN_SAVEABLE_METERS)) {
    return 'distance';
  }
  return run.movingSeconds < MIN_SAVEABLE_SECONDS ? 'duration' : null;
}
