import { NO_SPLIT, type CompletedSplit } from '@/shared/domain/runs/splits';
import {
  coversDistance,
  getSecondsAtMeters,
  ROUNDING_TOLERANCE_METERS,
  type Progress,
} from '@/shared/domain/runs/timeline';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

import type { StepLength } from './workout';

/** Returns the last kilometre or mile that is complete at `meters`. */
export function getLastSplit(
  samples: readonly Progress[],
  meters: number,
  units: Units,
): CompletedSplit {
  const unitMeters = METERS_PER_UNIT[units];
  const count = Math.floor((meters + ROUNDING_TOLERANCE_METERS) / unitMeters);
  if (count === 0) {
    return NO_SPLIT;
  }
  return {
    count,
    startSeconds: count === 1 ? 0 : getSecondsAtMeters(samples, (count - 1) * unitMeters),
    endSeconds: getSecondsAtMeters(samples, count * unitMeters),
  };
}

/** Returns the moving time at which a step from `start` ended, or null if it lasts beyond `now`. */
export function getStepEndSeconds(
  samples: readonly Progress[],
  length: StepLength,
  start: Progress,
  now: Progress,
): number | null {
  if (length.kind === 'time') {
    const endSeconds = start.seconds + length.seconds;
    return now.seconds >= endSeconds ? endSeconds : null;
  }
  const endMeters = start.meters + length.meters;
  return coversDistance(now.meters, endMeters) ? getSecondsAtMeters(samples, endMeters) : null;
}
