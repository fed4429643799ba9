import type { Units } from '@/shared/domain/settings';

import { reachesDistance } from './distances';
import { coversDistance, getSecondsAtMeters, type Timeline } from './timeline';
import { METERS_PER_UNIT } from './units';

export interface Split {
  meters: number;
  seconds: number;
  /** True for a last split that ends short of a whole unit by more than the tolerance. */
  isPartial: boolean;
}

/** The `count`th complete kilometer or mile, with its ends in moving time. */
export interface CompletedSplit {
  count: number;
  startSeconds: number;
  endSeconds: number;
}

export const NO_SPLIT: CompletedSplit = { count: 0, startSeconds: 0, endSeconds: 0 };

/** Returns the splits per kilometer or mile. Their `seconds` sum to the moving time. */
export function computeSplits(timeline: Timeline, units: Units): Split[] {
  const { samples, distanceMeters, movingSeconds } = timeline;
  if (samples.length === 0 || distanceMeters === 0) {
    return [];
  }
  const unitMeters = METERS_PER_UNIT[units];
  const splits: Split[] = [];
  let startSeconds = 0;
  let endMeters = unitMeters;
  // A boundary at the finish is left to the last split, which takes all the remaining time.
  while (!coversDistance(endMeters, distanceMeters)) {
    const endSeconds = getSecondsAtMeters(samples, endMeters);
    splits.push({ meters: unitMeters, seconds: endSeconds - startSeconds, isPartial: false });
    startSeconds = endSeconds;
    endMeters += unitMeters;
  }
  splits.push({
    meters: distanceMeters - splits.length * unitMeters,
    // movingSeconds is rounded, so it can precede the last boundary by under half a second.
    seconds: Math.max(0, movingSeconds - startSeconds),
    isPartial: !reachesDistance(distanceMeters, endMeters),
  });
  return splits;
}

/** Rounds each boundary instead of the duration, so whole-second splits keep the same sum. */
export function getWholeSeconds(split: Omit<CompletedSplit, 'count'>): number {
  return Math.round(split.endSeconds) - Math.round(split.startSeconds);
}

export function roundSplits<Item extends Split>(splits: readonly Item[]): Item[] {
  let endSeconds = 0;
  return splits.map((split) => {
    const startSeconds = endSeconds;
    endSeconds += split.seconds;
    return { ...split, seconds: getWholeSeconds({ startSeconds, endSeconds }) };
  });
}
