import { NAMED_DISTANCES } from '../runs/distances';
import type { Race } from './racePlan';

const RIEGEL_EXPONENT = 1.06;
const MIN_RUN_COUNT = 3;

export const EFFORT_DAY_COUNT = 56;

/** The formula overstates what a much shorter effort says about a race. */
const MIN_EFFORT_METERS: Record<Race, number> = {
  fiveK: NAMED_DISTANCES.fiveK,
  tenK: NAMED_DISTANCES.fiveK,
  halfMarathon: NAMED_DISTANCES.fiveK,
  marathon: NAMED_DISTANCES.halfMarathon,
};

export interface RecentEffort {
  runKey: number;
  distanceMeters: number;
  seconds: number;
}

/**
 * Returns the fastest finish that Riegel's formula gives for one of `efforts`, or null unless
 * three runs have an effort and one of those is long enough.
 */
export function estimateFinishSeconds(race: Race, efforts: readonly RecentEffort[]): number | null {
  const runCount = new Set(efforts.map(({ runKey }) => runKey)).size;
  const estimates = efforts
    .filter(({ distanceMeters }) => distanceMeters >= MIN_EFFORT_METERS[race])
    .map(
      ({ distanceMeters, seconds }) =>
        seconds * (NAMED_DISTANCES[race] / distanceMeters) ** RIEGEL_EXPONENT,
    );
  return runCount >= MIN_RUN_COUNT && estimates.length > 0 ? Math.min(...estimates) : null;
}
