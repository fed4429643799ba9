import { findFirstIndex } from '@/shared/domain/runs/series';
import { NO_SPLIT, type CompletedSplit } from '@/shared/domain/runs/splits';
import {
  coversDistance,
  getFraction,
  interpolateSeconds,
  ROUNDING_TOLERANCE_METERS,
  type Progress,
} from '@/shared/domain/runs/timeline';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';

import type { StepLength } from './workout';

const START: Progress = { meters: 0, seconds: 0 };

/** Returns the two samples around the first one for which `isReached` is true. */
function findInterval(samples: readonly Progress[], isReached: (sample: Progress) => boolean) {
  const index = findFirstIndex(samples, isReached);
  const from = samples[index - 1] ?? START;
  return { from, to: samples[index] ?? from };
}

function getSecondsAtMeters(samples: readonly Progress[], meters: number): number {
  const { from, to } = findInterval(samples, (sample) => coversDistance(sample.meters, meters));
  return interpolateSeconds(from, to, meters);
}

/** Returns the distance at a moving time. After the last sample it stays constant. */
export function getProgressAt(samples: readonly Progress[], seconds: number): Progress {
  const { from, to } = findInterval(samples, (sample) => sample.seconds >= seconds);
  const fraction = getFraction(seconds, from.seconds, to.seconds);
  return { meters: from.meters + fraction * (to.meters - from.meters), seconds };
}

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
