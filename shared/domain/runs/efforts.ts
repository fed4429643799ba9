import {
  coversDistance,
  interpolateSeconds,
  ROUNDING_TOLERANCE_METERS,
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

/**
 * Slides a window of `distanceMeters` along `samples`. The fastest stretch starts or ends at a
 * sample, and its other end is interpolated only if the samples inside it are fast enough.
 */
function findFastestSeconds(samples: readonly Progress[], distanceMeters: number): number {
  let fastestSeconds = Infinity;
  // The window starts between `start` and `afterStart`, and ends between `beforeEnd` and `end`.
  let start: Progress | undefined;
  let afterStartIndex = 0;
  let afterStart = samples[afterStartIndex];
  let beforeEnd: Progress = { meters: 0, seconds: 0 };
  for (const end of samples) {
    const startMeters = end.meters - distanceMeters;
    while (afterStart && afterStart.meters <= startMeters + ROUNDING_TOLERANCE_METERS) {
      start = afterStart;
      afterStart = samples[++afterStartIndex];
      if (beforeEnd.seconds - start.seconds < fastestSeconds) {
        const seconds =
          interpolateSeconds(beforeEnd, end, start.meters + distanceMeters) - start.seconds;
        fastestSeconds = Math.min(seconds, fastestSeconds);
      }
    }
    if (start && afterStart && end.seconds - afterStart.seconds < fastestSeconds) {
      const seconds = end.seconds - interpolateSeconds(start, afterStart, startMeters);
      fastestSeconds = Math.min(seconds, fastestSeconds);
    }
    beforeEnd = end;
  }
  return fastestSeconds;
}

/** Returns an effort for each of `BEST_DISTANCES` that the run covers. */
export function computeEfforts({ samples, distanceMeters }: Timeline): Effort[] {
  return BEST_DISTANCES.filter(({ meters }) => coversDistance(distanceMeters, meters))
    .map(({ meters }) => ({ distanceMeters: meters, seconds: findFastestSeconds(samples, meters) }))
    .filter(({ seconds }) => seconds > 0 && Number.isFinite(seconds));
}
