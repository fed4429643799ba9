import { MS_PER_SECOND } from '@/shared/domain/localDate';

import { getDistanceMeters } from './haversine';
import type { LocationFix, RunPoint } from './run';

export const MAX_ACCURACY_METERS = 30;
export const MAX_SPEED_METERS_PER_SECOND = 12;
// Keeps a speed of exactly 12 m/s despite floating-point error in the haversine distance.
const DISTANCE_EPSILON_METERS = 1e-6;

const MAX_METERS_PER_MS = MAX_SPEED_METERS_PER_SECOND / MS_PER_SECOND;

export type RejectionReason = 'accuracy' | 'timestamp' | 'speed';

/** Returns why `fix` is discarded after the segment's `lastKeptFix`, or null if it is kept. */
export function getRejectionReason(
  fix: LocationFix,
  lastKeptFix: LocationFix | undefined,
): RejectionReason | null {
  if (fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_METERS) {
    return 'accuracy';
  }
  if (!lastKeptFix) {
    return null;
  }
  if (fix.t <= lastKeptFix.t) {
    return 'timestamp';
  }
  const maxMeters = MAX_METERS_PER_MS * (fix.t - lastKeptFix.t);
  return getDistanceMeters(lastKeptFix, fix) > maxMeters + DISTANCE_EPSILON_METERS ? 'speed' : null;
}

/**
 * Filters a complete recording whose `points` are grouped by segment. A trim cuts a run at an
 * instant, so the times of the result also increase from one segment to the next.
 */
export function filterPoints(points: readonly RunPoint[]): RunPoint[] {
  const keptPoints: RunPoint[] = [];
  let lastValidPoint: RunPoint | undefined;
  let latestTime = -Infinity;
  for (const point of points) {
    const reference = lastValidPoint?.segment === point.segment ? lastValidPoint : undefined;
    if (getRejectionReason(point, reference) === null) {
      lastValidPoint = point;
      if (point.t > latestTime) {
        keptPoints.push(point);
        latestTime = point.t;
      }
    }
  }
  return keptPoints;
}
