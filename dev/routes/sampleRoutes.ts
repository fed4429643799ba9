import type { RunPoint } from '@/shared/domain/runs/run';

import { createRouteWithStop } from './createRouteWithStop';
import { createSyntheticRoute, getDestination } from './createSyntheticRoute';

const EAST_RADIANS = Math.PI / 2;

function createLoop(distanceMeters: number, paceSecondsPerKm: number, seed: number): RunPoint[] {
  return createSyntheticRoute({ distanceMeters, paceSecondsPerKm, seed, startedAt: 0 });
}

/** Starts 500 m off course, then has a stretch of poor accuracy and a minute without a fix. */
function createNoisyRoute(): RunPoint[] {
  return createLoop(3000, 330, 5)
    .map((point, index) => {
      if (index === 0) {
        return { ...point, ...getDestination(point, 500, EAST_RADIANS) };
      }
      return index >= 200 && index < 230 ? { ...point, accuracyM: 48 } : point;
    })
    .filter((_, index) => index < 500 || index >= 560);
}

/** The routes of the dev menu, by label. */
export const SAMPLE_ROUTES = {
  '40 m': () => createLoop(40, 300, 1),
  '1.2 km in 6:00': () => createLoop(1200, 300, 2),
  '5 km': () => createLoop(5210, 306, 3),
  'Half marathon': () => createLoop(21_200, 335, 4),
  '3 km, noisy': createNoisyRoute,
  '3 km with a stop': () => createRouteWithStop(),
};

export type SampleRouteName = keyof typeof SAMPLE_ROUTES;
