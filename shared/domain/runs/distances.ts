import type { Units } from '@/shared/domain/settings';

import { METERS_PER_UNIT, toUnitDistance } from './units';

/** In metres. */
export const NAMED_DISTANCES = {
  fiveK: 5000,
  tenK: 10_000,
  halfMarathon: 21_097.5,
  marathon: 42_195,
} as const;

const MIN_TOLERANCE_METERS = 5;
const TOLERANCE_FRACTION = 0.0025;

/** Returns how far a run may fall short of `meters` and still count as that distance. */
function getDistanceToleranceMeters(meters: number): number {
  return Math.max(MIN_TOLERANCE_METERS, TOLERANCE_FRACTION * meters);
}

/** Returns true if a run of `meters` completes a task, or has a best, of `requiredMeters`. */
export function reachesDistance(meters: number, requiredMeters: number): boolean {
  return meters + getDistanceToleranceMeters(requiredMeters) >= requiredMeters;
}

/**
 * Converts kilometres or miles to metres. A `unitDistance` that is a named distance written with
 * one or two decimals, such as 3.1 mi or 21.1 km, gives that distance exactly.
 */
export function toExactMeters(unitDistance: number, units: Units): number {
  const namedMeters = Object.values(NAMED_DISTANCES).find((meters) =>
    [1, 2].some((digits) => Number(toUnitDistance(meters, units).toFixed(digits)) === unitDistance),
  );
  return namedMeters ?? unitDistance * METERS_PER_UNIT[units];
}
