import { findFastestSeconds } from './efforts';
import type { RunType } from './run';
import type { Timeline } from './timeline';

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

/** Tells a run from a walk by its speed, for a file that declares no sport. Returns null for a ride. */
export function inferRunType(timeline: Timeline): RunType | null {
  if (isRide(timeline)) {
    return null;
  }
  const secondsPerMeter = timeline.movingSeconds / timeline.distanceMeters;
  return secondsPerMeter > MAX_RUN_SECONDS_PER_METER ? 'walk' : 'run';
}
