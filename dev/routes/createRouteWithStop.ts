import type { RunPoint } from '@/shared/domain/runs/run';

import { addJitter } from './addJitter';
import { createStraightRoute } from './createStraightRoute';

/** Returns 3,000 m in 900 s, with a stop of 5 minutes under 3 m of jitter at halfway. */
export function createRouteWithStop(startedAt = 0, seed = 1): RunPoint[] {
  const half = { meters: 1500, seconds: 450 };
  const points = createStraightRoute([half, { meters: 0, seconds: 300 }, half], startedAt);
  const stopPoints = addJitter(points.slice(451, 750), 3, seed);
  return [...points.slice(0, 451), ...stopPoints, ...points.slice(750)];
}
