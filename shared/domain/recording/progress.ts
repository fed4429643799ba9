import {
  getNextSplit,
  getNextSplitMeters,
  NO_SPLIT,
  type CompletedSplit,
} from '@/shared/domain/runs/splits';
import { ROUNDING_TOLERANCE_METERS, type Progress } from '@/shared/domain/runs/timeline';
import type { Units } from '@/shared/domain/settings';

/** The running totals of a recording. Both units are tracked, since the setting can change. */
export interface TrackProgress {
  distanceMeters: number;
  lastSplits: Record<Units, CompletedSplit>;
}

/** The stretch between two consecutive points of a segment, with its ends in moving time. */
interface Step {
  meters: number;
  startSeconds: number;
  endSeconds: number;
}

export const INITIAL_PROGRESS: TrackProgress = {
  distanceMeters: 0,
  lastSplits: { km: NO_SPLIT, mi: NO_SPLIT },
};

/** A step across a signal gap can complete several splits. */
function getLastSplit(
  split: CompletedSplit,
  from: Progress,
  to: Progress,
  units: Units,
): CompletedSplit {
  const nextSplit = getNextSplit(split, from, to, units);
  return nextSplit ? getLastSplit(nextSplit, from, to, units) : split;
}

/** Returns a distance below which a step completes no split in either unit. */
export function getSplitThresholdMeters({ lastSplits }: TrackProgress): number {
  const splitMeters = Math.min(
    getNextSplitMeters(lastSplits.km, 'km'),
    getNextSplitMeters(lastSplits.mi, 'mi'),
  );
  return splitMeters - 2 * ROUNDING_TOLERANCE_METERS;
}

export function advanceProgress(
  { distanceMeters, lastSplits }: TrackProgress,
  step: Step,
): TrackProgress {
  const from = { meters: distanceMeters, seconds: step.startSeconds };
  const to = { meters: distanceMeters + step.meters, seconds: step.endSeconds };
  return {
    distanceMeters: to.meters,
    lastSplits: {
      km: getLastSplit(lastSplits.km, from, to, 'km'),
      mi: getLastSplit(lastSplits.mi, from, to, 'mi'),
    },
  };
}
