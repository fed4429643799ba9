import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { RunPoint } from '@/shared/domain/runs/run';

import { getDestination } from './createSyntheticRoute';

/** A stretch at constant speed. A pause starts a new segment, and its distance is not recorded. */
export interface Leg {
  meters: number;
  seconds: number;
  isPause?: boolean;
}

const ORIGIN = { lat: 51.4425, lon: -0.2755 };

/** Returns a route due north with one point per second, so its figures can be worked out by hand. */
export function createStraightRoute(legs: readonly Leg[], startedAt = 0): RunPoint[] {
  const points: RunPoint[] = [];
  let segment = 0;
  let totalMeters = 0;
  let totalSeconds = 0;

  function addPoint(meters: number, seconds: number) {
    const t = startedAt + seconds * MS_PER_SECOND;
    points.push({ t, ...getDestination(ORIGIN, meters, 0), accuracyM: 5, segment });
  }

  addPoint(0, 0);
  for (const { meters, seconds, isPause = false } of legs) {
    segment += Number(isPause);
    for (let second = isPause ? seconds : 1; second <= seconds; second += 1) {
      addPoint(totalMeters + (meters * second) / seconds, totalSeconds + second);
    }
    totalMeters += meters;
    totalSeconds += seconds;
  }
  return points;
}
