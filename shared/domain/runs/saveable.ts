import type { Units } from '@/shared/domain/settings';

import type { Run, RunTotals } from './run';
import { coversDistance } from './timeline';
import { SHORT_UNITS, toShortDistance } from './units';

export const MIN_SAVEABLE_METERS = 100;
export const MIN_SAVEABLE_SECONDS = 60;

export const UNSAVEABLE_MESSAGE = 'This run is too short to save.';

/** Returns "100 m", or the same in whole feet. */
export function formatMinDistance(units: Units): string {
  return `${Math.ceil(toShortDistance(MIN_SAVEABLE_METERS, units))} ${SHORT_UNITS[units]}`;
}

export function describeSaveableLimits(units: Units): string {
  return `A run needs at least ${formatMinDistance(units)} and ${MIN_SAVEABLE_SECONDS}\u00A0seconds to be saved.`;
}

/** Returns the limit that `run` falls below, or null if it can be saved. Both are inclusive. */
export function getUnsaveableReason(run: RunTotals): 'distance' | 'duration' | null {
  if (!coversDistance(run.distanceMeters, MIN_SAVEABLE_METERS)) {
    return 'distance';
  }
  return run.movingSeconds < MIN_SAVEABLE_SECONDS ? 'duration' : null;
}

/** Returns true for a watch run that lasted long enough but measured no distance, as indoors. */
export function needsTypedDistance(run: Run): boolean {
  return (
    run.source === 'watch' &&
    run.movingSeconds >= MIN_SAVEABLE_SECONDS &&
    getUnsaveableReason(run) === 'distance'
  );
}
