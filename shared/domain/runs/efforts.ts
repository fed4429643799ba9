import {
  DISTANCE_TOLERANCE_METERS,
  interpolateSeconds,
  type Progress,
  type Timeline,
} from './timeline';

export const BEST_DISTANCES = [
  { meters: 1000, name: '1 km' },
  { meters: 5000, name: '5 km' },
  { meters: 10_000, name: '10 km' },
  { meters: 21_097.5, name: 'Half marathon' },
  { meters: 42_195, name: 'Marathon' },
] as const;

/** The fastest stretch of `distanceMeters` within one run. */
export interface Effort {
  distanceMeters: number;
  seconds: number;
}

export function getBestDistanceName(distanceMeters: number): string {
  const distance = BEST_DISTANCES.find(({ meters }) => meters === distanceMeters);
  if (!distance) {
    throw new RangeError(`distanceMeters must be in BEST_DISTANCES, received ${distanceMeters}`);
  }
  return distance.name;
}

/** Returns the shortest time over the stretches of `distanceMeters` that end at a sample. */
function findFastestSeconds(samples: readonly Progress[], distanceMeters: number): number {
  let fastestSeconds = Infinity;
  let from = samples[0];
  let to = samples[1];
  let toIndex = 1;
  const minStartMeters = (from?.meters ?? 0) - DISTANCE_TOLERANCE_METERS;
  for (const end of samples) {
    const startMeters = end.meters - distanceMeters;
    while (to && to.meters <= startMeters + DISTANCE_TOLERANCE_METERS) {
      from = to;
      to = samples[++toIndex];
    }
    if (from && to && startMeters >= minStartMeters) {
      const seconds = end.seconds - interpolateSeconds(from, to, startMeters);
      fastestSeconds = seconds < fastestSeconds ? seconds : fastestSeconds;
    }
  }
  return fastestSeconds;
}

/** Returns an effort for each of `BEST_DISTANCES` that the run covers. */
export function computeEfforts(timeline: Timeline): Effort[] {
  // The fastest stretch starts or ends at a sample. One that starts at a sample ends at a sample
  // of the mirrored run.
  const mirroredSamples = timeline.samples
    .map(({ meters, seconds }) => ({ meters: -meters, seconds: -seconds }))
    .reverse();
  return BEST_DISTANCES.filter(
    ({ meters }) => meters <= timeline.distanceMeters + DISTANCE_TOLERANCE_METERS,
  )
    .map(({ meters }) => ({
      distanceMeters: meters,
      seconds: Math.min(
        findFastestSeconds(timeline.samples, meters),
        findFastestSeconds(mirroredSamples, meters),
      ),
    }))
    .filter(({ seconds }) => seconds > 0 && Number.isFinite(seconds));
}
