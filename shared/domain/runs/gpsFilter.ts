import type { LocationFix } from './run';

export const MAX_ACCURACY_METERS = 30;
/** Between the phone's stored points. Suppresses the drift of a runner who stands still. */
export const MIN_SPACING_METERS = 5;

/** A fix of unknown accuracy passes. The time and speed rules are in `fixRepair.ts`. */
export function isAccurate({ accuracyM }: LocationFix): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_METERS;
}
