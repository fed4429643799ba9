import { findFastestSeconds } from '@/shared/domain/runs/efforts';
import type { RunType } from '@/shared/domain/runs/run';
import type { Timeline } from '@/shared/domain/runs/timeline';

import { ImportError } from '../importError';

const MAX_RUN_SECONDS_PER_METER = (9 * 60 + 30) / 1000;
// Together, these speeds in metres per second catch most rides, and pass a 12:35 5 km.
const MIN_RIDE_MEAN_SPEED = 4;
const RIDE_STRETCHES = [
  { meters: 1000, minSpeed: 8 },
  { meters: 5000, minSpeed: 7 },
];

function isRide({ samples, distanceMeters, movingSeconds }: Timeline): boolean {
  return (
    distanceMeters / movingSeconds > MIN_RIDE_MEAN_SPEED &&
    RIDE_STRETCHES.some(
      ({ meters, minSpeed }) => meters / findFastestSeconds(samples, meters) > minSpeed,
    )
  );
}

/** Tells a run from a walk by its speed, for a file that declares no sport. Throws for a ride. */
export function inferRunType(timeline: Timeline): RunType {
  if (isRide(timeline)) {
    throw new ImportError('tooFast');
  }
  const secondsPerMeter = timeline.movingSeconds / timeline.distanceMeters;
  return secondsPerMeter > MAX_RUN_SECONDS_PER_METER ? 'walk' : 'run';
}
