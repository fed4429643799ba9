import type { Units } from '@/shared/domain/settings';

import { reachesDistance } from './distances';
import { coversDistance, interpolateSeconds, type Progress, type Timeline } from './timeline';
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

/** Returns the distance at which the split after `lastSplit` ends. */
function getNextSplitMeters(lastSplit: CompletedSplit, units: Units): number {
  return (lastSplit.count + 1) * METERS_PER_UNIT[units];
}

/** Returns the split after `lastSplit` if the step from `from` to `to` completes it, or null. */
function getNextSplit(
  lastSplit: CompletedSplit,
  from: Progress,
  to: Progress,
  units: Units,
): CompletedSplit | null {
  const endMeters = getNextSplitMeters(lastSplit, units);
  if (!coversDistance(to.meters, endMeters)) {
    return null;
  }
  const endSeconds = interpolateSeconds(from, to, endMeters);
  return { count: lastSplit.count + 1, startSeconds: lastSplit.endSeconds, endSeconds };
}

/** Returns the splits per kilometer or mile. Their `seconds` sum to the moving time. */
export function computeSplits(timeline: Timeline, units: Units): Split[] {
  const unitMeters = METERS_PER_UNIT[units];
  const { samples, distanceMeters, movingSeconds } = timeline;
  const splits: Split[] = [];
  let lastSplit = NO_SPLIT;
  let previous: Progress = { meters: 0, seconds: 0 };
  for (const sample of samples) {
    let split = getNextSplit(lastSplit, previous, sample, units);
    // A boundary at the finish is left to the last split, which takes all the remaining time.
    while (split && !coversDistance(split.count * unitMeters, distanceMeters)) {
      const seconds = split.endSeconds - split.startSeconds;
      splits.push({ meters: unitMeters, seconds, isPartial: false });
      lastSplit = split;
      split = getNextSplit(lastSplit, previous, sample, units);
    }
    previous = sample;
  }
  const meters = distanceMeters - lastSplit.count * unitMeters;
  if (meters > 0 && samples.length > 0) {
    // movingSeconds is rounded, so it can precede the last boundary by under half a second.
    const seconds = Math.max(0, movingSeconds - lastSplit.endSeconds);
    const isPartial = !reachesDistance(distanceMeters, getNextSplitMeters(lastSplit, units));
    splits.push({ meters, seconds, isPartial });
  }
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
