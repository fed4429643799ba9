import { NAMED_DISTANCES, reachesDistance } from './distances';
import {
  interpolateSeconds,
  ROUNDING_TOLERANCE_METERS,
  type Progress,
  type Timeline,
} from './timeline';

/** `recordSeconds` is the world record. A faster stretch is a GPS fault or a ride. */
export const BEST_DISTANCES = [
  { meters: 1000, name: '1 km', recordSeconds: 131.96 },
  { meters: NAMED_DISTANCES.fiveK, name: '5 km', recordSeconds: 755.36 },
  { meters: NAMED_DISTANCES.tenK, name: '10 km', recordSeconds: 1571 },
  { meters: NAMED_DISTANCES.halfMarathon, name: 'Half marathon', recordSeconds: 3402 },
  { meters: NAMED_DISTANCES.marathon, name: 'Marathon', recordSeconds: 7235 },
] as const;

/** The fastest stretch of `distanceMeters` within one run. */
export interface Effort {
  distanceMeters: number;
  seconds: number;
}

export function getBestDistance(distanceMeters: number): (typeof BEST_DISTANCES)[number] {
  const distance = BEST_DISTANCES.find(({ meters }) => meters === distanceMeters);
  if (!distance) {
    throw new RangeError(`distanceMeters must be in BEST_DISTANCES, received ${distanceMeters}`);
  }
  return distance;
}

export function isPossibleEffort({ distanceMeters, seconds }: Effort): boolean {
  return seconds >= getBestDistance(distanceMeters).recordSeconds;
}

/**
 * Slides a window of `distanceMeters` along `samples`. The fastest stretch starts or ends at a
 * sample, and its other end is interpolated only if the samples inside it are fast enough.
 */
export function findFastestSeconds(samples: readonly Progress[], distanceMeters: number): number {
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

/**
 * Returns an effort for each of `BEST_DISTANCES` that the run reaches. The time of a run that is
 * short by less than the tolerance is scaled to the full distance.
 */
export function computeEfforts({ samples, distanceMeters }: Timeline): Effort[] {
  return BEST_DISTANCES.filter(({ meters }) => reachesDistance(distanceMeters, meters))
    .map(({ meters }) => {
      const windowMeters = Math.min(meters, distanceMeters);
      const seconds = (findFastestSeconds(samples, windowMeters) * meters) / windowMeters;
      return { distanceMeters: meters, seconds };
    })
    .filter((effort) => Number.isFinite(effort.seconds) && isPossibleEffort(effort));
}
