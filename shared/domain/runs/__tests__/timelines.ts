import fc from 'fast-check';

import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { createStraightRoute } from '@/dev/routes/createStraightRoute';

import { createTimeline } from '../timeline';

export function createTrack(...legs) {
  return createCompletedRun(createStraightRoute(legs));
}

export function createLegTimeline(...legs) {
  return createTimeline(createTrack(...legs));
}

/** A run that starts moving, then runs, stands and pauses in any order. */
export const legsArbitrary = fc
  .array(
    fc.record({
      speed: fc.oneof(fc.constant(0), fc.double({ min: 1, max: 11, noNaN: true })),
      seconds: fc.integer({ min: 1, max: 150 }),
      isPause: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 8 },
  )
  .map((legs) => [
    { meters: 400, seconds: 60 },
    ...legs.map(({ speed, ...leg }) => ({ ...leg, meters: speed * leg.seconds })),
  ]);
