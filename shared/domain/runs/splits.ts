import type { Units } from '@/shared/domain/settings';

import {
  DISTANCE_TOLERANCE_METERS,
  interpolateSeconds,
  type Progress,
  type Timeline,
} from './timeline';
import { METERS_PER_UNIT } from './units';

export interface Split {
  meters: number;
  seconds: number;
  /** True for a last split that is shorter than a kilometre or mile. */
  isPartial: boolean;
}

/** Returns the splits per kilometre or mile. Their `seconds` sum to the moving time. */
export function computeSplits(timeline: Timeline, units: Units): Split[] {
  const unitMeters = METERS_PER_UNIT[units];
  const { samples, distanceMeters, movingSeconds } = timeline;
  const splits: Split[] = [];
  let startMeters = 0;
  let startSeconds = 0;
  let previous: Progress = { meters: 0, seconds: 0 };
  // A boundary at the finish is left to the last split, which takes all the remaining time.
  const lastBoundaryMeters = distanceMeters - DISTANCE_TOLERANCE_METERS;
  for (const sample of samples) {
    while (startMeters + unitMeters <= Math.min(sample.meters, lastBoundaryMeters)) {
      startMeters += unitMeters;
      const endSeconds = Math.min(interpolateSeconds(previous, sample, startMeters), movingSeconds);
      splits.push({ meters: unitMeters, seconds: endSeconds - startSeconds, isPartial: false });
      startSeconds = endSeconds;
    }
    previous = sample;
  }
  const meters = distanceMeters - startMeters;
  if (meters > 0) {
    const isPartial = meters < unitMeters - DISTANCE_TOLERANCE_METERS;
    splits.push({ meters, seconds: movingSeconds - startSeconds, isPartial });
  }
  return splits;
}

/** Rounds each boundary instead of each duration, so the whole seconds keep the same sum. */
export function roundSplits(splits: readonly Split[]): Split[] {
  let endSeconds = 0;
  return splits.map((split) => {
    const startSeconds = endSeconds;
    endSeconds += split.seconds;
    return { ...split, seconds: Math.round(endSeconds) - Math.round(startSeconds) };
  });
}
