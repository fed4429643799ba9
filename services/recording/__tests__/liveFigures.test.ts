import fc from 'fast-check';

import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import { createRecordingServices } from '@/dev/testing/recorderDriver';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import { getWholeSeconds, roundSplits } from '@/shared/domain/runs/splits';

const segmentShapes = fc.array(
  fc.record({
    distanceMeters: fc.integer({ min: 1700, max: 3000 }),
    paceSecondsPerKm: fc.integer({ min: 180, max: 600 }),
    intervalSeconds: fc.integer({ min: 5, max: 400 }),
    /** The time without a fix at each end of the segment, and the length of the pause after it. */
    idleMs: fc.nat(20_000),
    isRestarted: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Records one segment per shape, and returns the live figures at End beside the stored run. */
async function recordSegments(shapes) {
  let services = await createRecordingServices();
  const { clock } = services;
  for (const [index, { idleMs, isRestarted, ...routeOptions }] of shapes.entries()) {
    if (index > 0) {
      await services.recorder.resumeRun();
    }
    const points = createSyntheticRoute({ ...routeOptions, startedAt: clock.getTime() + idleMs });
    clock.setTime(points.at(-1).t + idleMs);
    await services.recorder.recordFixes(points);
    await services.recorder.pauseRun();
    clock.setTime(clock.getTime() + idleMs);
    services = isRestarted ? await services.restartApp() : services;
  }
  const { lastSplits } = services.recorder.activeRun.getState();
  const { id, distanceMeters, movingSeconds } = await services.recorder.endRun();
  return {
    live: { totals: { distanceMeters, movingSeconds }, lastSplits },
    stored: await loadRunDetail(services, id),
  };
}

it('stores exactly the distance and moving time that were live at End', async () => {
  const property = fc.asyncProperty(segmentShapes, async (shapes) => {
    const { live, stored } = await recordSegments(shapes);

    expect(stored.run).toMatchObject(live.totals);
  });

  await fc.assert(property, { numRuns: 15 });
});

it.each(['km', 'mi'])('stores the last %s split with its live time', async (units) => {
  const property = fc.asyncProperty(segmentShapes, async (shapes) => {
    const { live, stored } = await recordSegments(shapes);
    // A split that ends exactly at the finish also takes the time after the last point.
    fc.pre(stored.splits[units].at(-1).isPartial);

    expect(roundSplits(stored.splits[units]).at(-2).seconds).toBe(
      getWholeSeconds(live.lastSplits[units]),
    );
  });

  await fc.assert(property, { numRuns: 15 });
});
