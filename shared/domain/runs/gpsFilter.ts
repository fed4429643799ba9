import { classifyStep } from './fixRepair';
import type { LocationFix } from './run';

export const MAX_ACCURACY_METERS = 30;

/** A fix of unknown accuracy passes. The time and speed rules are in `fixRepair.ts`. */
export function isAccurate({ accuracyM }: LocationFix): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_METERS;
}

export { MAX_SPEED_METERS_PER_SECOND } from './fixRepair';

/** Returns why `fix` is discarded after the segment's `lastKeptFix`, or null if it is kept. */
export function getRejectionReason(fix: LocationFix, lastKeptFix: LocationFix | undefined) {
  if (!isAccurate(fix)) {
    return 'accuracy';
  }
  return lastKeptFix && classifyStep(lastKeptFix, fix) === 'impossible' ? 'step' : null;
}
