import fc from 'fast-check';

import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { getDestination } from '@/dev/routes/createSyntheticRoute';
import { deliverEachFix } from '@/dev/routes/recordRoute';
import { loadStoredPoints } from '@/dev/testing/loadStoredPoints';
import { createRecordingServices, runNorth } from '@/dev/testing/recorderDriver';
import { selectRows } from '@/dev/testing/selectRows';

const START_TIME = Date.parse('2027-01-11T09:00:00Z');
const HOUR_MS = 3_600_000;
const FIXES = createStraightFixes({ startedAt: START_TIME, toMeters: 1200, seconds: 360 });

const moveEast = (fix, meters) => ({ ...fix, ...getDestination(fix, meters, Math.PI / 2) });
const shiftTime = (fix, offsetMs) => ({ ...fix, t: fix.t + offsetMs });

async function endAndSelectTotals(services) {
  await services.recorder.endRun();
  const [run] = await selectRows(services, 'SELECT distanceMeters, movingSeconds FROM Run');
  return { meters: Math.round(run.distanceMeters), seconds: run.movingSeconds };
}

async function recordFixes(fixes) {
  const services = await createRecordingServices();
  await deliverEachFix(services, fixes);
  return endAndSelectTotals(services);
}

/** Delivers each of `FIXES` on time by the phone's clock, with the timestamp from `getFixTime`. */
async function recordWithFixTimes(getFixTime) {
  const services = await createRecordingServices();
  for (const [index, fix] of FIXES.entries()) {
    services.clock.setTime(fix.t);
    await services.recorder.recordFixes([{ ...fix, t: getFixTime(fix, index) }]);
  }
  return endAndSelectTotals(services);
}

describe('a wrong first fix', () => {
  it('is replaced when it is 500 m to the east', async () => {
    const totals = await recordFixes(FIXES.with(0, moveEast(FIXES[0], 500)));

    expect(totals).toEqual({ meters: 1197, seconds: 360 });
  });

  it.each([
    [30, 1097],
    [31, 1574],
  ])('with wrong points that span %d s gives %d m', async (spanSeconds, meters) => {
    const fixes = FIXES.map((fix, index) => (index <= spanSeconds ? moveEast(fix, 500) : fix));

    expect((await recordFixes(fixes)).meters).toBe(meters);
  });

  it('is not assumed from two outliers', async () => {
    const fixes = FIXES.map((fix, index) => ([5, 6].includes(index) ? moveEast(fix, 500) : fix));

    expect((await recordFixes(fixes)).meters).toBe(1200);
  });

  it('is not assumed from three outliers that disagree', async () => {
    const fixes = FIXES.map((fix, index) =>
      [5, 6, 7].includes(index) ? moveEast(fix, 100 * index) : fix,
    );

    expect((await recordFixes(fixes)).meters).toBe(1200);
  });

  it('after Resume leaves the earlier segment intact', async () => {
    const services = await createRecordingServices();
    await deliverEachFix(services, FIXES.slice(0, 181));
    await services.recorder.pauseRun();
    await services.recorder.resumeRun();

    await deliverEachFix(services, [moveEast(FIXES[181], 500), ...FIXES.slice(182)]);

    expect((await endAndSelectTotals(services)).meters).toBe(1193);
  });
});

describe('unreliable delivery', () => {
  it('gives the same run for any overlapping, repeated and shuffled batches', async () => {
    const batchShape = fc.record({
      size: fc.integer({ min: 1, max: 40 }),
      overlap: fc.nat(20),
      isReversed: fc.boolean(),
      deliveryCount: fc.integer({ min: 1, max: 2 }),
    });
    const property = fc.asyncProperty(fc.infiniteStream(batchShape), async (shapes) => {
      const services = await createRecordingServices();
      for (let index = 0; index < FIXES.length;) {
        const { size, overlap, isReversed, deliveryCount } = shapes.next().value;
        const batch = FIXES.slice(Math.max(0, index - overlap), index + size);
        services.clock.setTime(batch.at(-1).t);
        const deliverBatch = () =>
          services.recorder.recordFixes(isReversed ? batch.toReversed() : batch);
        await Promise.all(Array.from({ length: deliveryCount }, deliverBatch));
        index += size;
      }
      expect(await endAndSelectTotals(services)).toEqual({ meters: 1200, seconds: 360 });
    });

    await fc.assert(property, { numRuns: 20 });
  });

  it('discards a cached fix that is dated before Start', async () => {
    const cachedFix = shiftTime(moveEast(FIXES[0], 300), -60_000);

    expect((await recordFixes([cachedFix, ...FIXES])).meters).toBe(1200);
  });

  it('discards a cached fix that leads a late first batch', async () => {
    const services = await createRecordingServices();
    services.clock.advanceSeconds(360);

    await services.recorder.recordFixes([shiftTime(moveEast(FIXES[0], 300), -60_000), ...FIXES]);

    expect((await endAndSelectTotals(services)).meters).toBe(1200);
  });

  it('discards a fix from the pause that arrives after Resume', async () => {
    const services = await createRecordingServices();
    await deliverEachFix(services, FIXES.slice(0, 101));
    await services.recorder.pauseRun();
    services.clock.setTime(FIXES[200].t);
    await services.recorder.resumeRun();

    await deliverEachFix(services, [FIXES[150], ...FIXES.slice(200)]);

    expect(await endAndSelectTotals(services)).toEqual({ meters: 867, seconds: 260 });
  });

  it('keeps the segment and the clock through a signal gap', async () => {
    expect(await recordFixes(FIXES.toSpliced(100, 120))).toEqual({ meters: 1200, seconds: 360 });
  });

  it('stores no fix with an accuracy above 30 m', async () => {
    const services = await createRecordingServices();

    await deliverEachFix(services, [
      { ...FIXES[0], accuracyM: 30.1 },
      { ...FIXES[1], accuracyM: 30 },
    ]);

    expect(await loadStoredPoints(services)).toMatchObject([{ accuracyM: 30 }]);
  });
});

describe('clock faults', () => {
  it('records from 10 s after Start when satellite time is 5 minutes behind', async () => {
    const totals = await recordWithFixTimes((fix) => fix.t - 300_000);

    expect(totals).toEqual({ meters: 1163, seconds: 360 });
  });

  it('records everything when satellite time is 5 minutes ahead', async () => {
    const totals = await recordWithFixTimes((fix) => fix.t + 300_000);

    expect(totals).toEqual({ meters: 1200, seconds: 360 });
  });

  it('keeps recording after one fix that is dated an hour ahead', async () => {
    const totals = await recordWithFixTimes((fix, index) => fix.t + (index === 100 ? HOUR_MS : 0));

    expect(totals).toEqual({ meters: 1200, seconds: 360 });
  });

  it('loses nothing when the clock is set back and the fixes follow it', async () => {
    const services = await createRecordingServices();
    await runNorth(services, { toMeters: 600, seconds: 180 });

    services.clock.advanceSeconds(-3600);
    await runNorth(services, { fromMeters: 600, toMeters: 1200, seconds: 180 });

    expect(await endAndSelectTotals(services)).toEqual({ meters: 1200, seconds: 360 });
  });

  it('loses nothing when the clock is set back and the fixes keep satellite time', async () => {
    const services = await createRecordingServices();
    await deliverEachFix(services, FIXES.slice(0, 181));

    for (const fix of FIXES.slice(180)) {
      services.clock.setTime(fix.t - HOUR_MS);
      await services.recorder.recordFixes([fix]);
    }

    expect(await endAndSelectTotals(services)).toEqual({ meters: 1200, seconds: 360 });
  });

  it('never reports a negative time', async () => {
    const { recorder, clock } = await createRecordingServices();
    clock.advanceSeconds(-3600);

    expect((await recorder.endRun()).movingSeconds).toBe(0);
  });
});
