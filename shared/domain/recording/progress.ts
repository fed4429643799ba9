import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

/** A complete kilometre or mile. Before the first one, every field is 0. */
export interface CompletedSplit {
  count: number;
  endMovingMs: number;
  durationMs: number;
}

/** The running totals of a recording. Both units are tracked, since the setting can change. */
export interface Progress {
  distanceMeters: number;
  lastSplits: Record<Units, CompletedSplit>;
}

/** The stretch between two consecutive points of a segment. */
interface Step {
  meters: number;
  startMovingMs: number;
  endMovingMs: number;
}

const NO_SPLIT: CompletedSplit = { count: 0, endMovingMs: 0, durationMs: 0 };

export const INITIAL_PROGRESS: Progress = {
  distanceMeters: 0,
  lastSplits: { km: NO_SPLIT, mi: NO_SPLIT },
};

function advanceSplit(progress: Progress, step: Step, units: Units): CompletedSplit {
  let split = progress.lastSplits[units];
  // A step across a signal gap can pass several boundaries.
  while ((split.count + 1) * METERS_PER_UNIT[units] <= progress.distanceMeters + step.meters) {
    const count = split.count + 1;
    const fraction = (count * METERS_PER_UNIT[units] - progress.distanceMeters) / step.meters;
    const endMovingMs = step.startMovingMs + fraction * (step.endMovingMs - step.startMovingMs);
    split = { count, endMovingMs, durationMs: endMovingMs - split.endMovingMs };
  }
  return split;
}

export function advanceProgress(progress: Progress, step: Step): Progress {
  return {
    distanceMeters: progress.distanceMeters + step.meters,
    lastSplits: { km: advanceSplit(progress, step, 'km'), mi: advanceSplit(progress, step, 'mi') },
  };
}
