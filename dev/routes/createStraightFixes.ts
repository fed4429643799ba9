import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { LocationFix } from '@/shared/domain/runs/run';

import { getDestination } from './createSyntheticRoute';

const ORIGIN = { lat: 51.5, lon: 0 };

interface StraightFixOptions {
  startedAt: number;
  seconds: number;
  /** Distances due north of a fixed origin. `fromMeters` defaults to 0. */
  fromMeters?: number;
  toMeters: number;
}

/** Returns one fix a second at a constant speed, including both ends. */
export function createStraightFixes(options: StraightFixOptions): LocationFix[] {
  const { startedAt, seconds, fromMeters = 0, toMeters } = options;
  return Array.from({ length: seconds + 1 }, (_, second) => ({
    ...getDestination(ORIGIN, fromMeters + ((toMeters - fromMeters) * second) / seconds, 0),
    t: startedAt + second * MS_PER_SECOND,
    accuracyM: 5,
  }));
}
