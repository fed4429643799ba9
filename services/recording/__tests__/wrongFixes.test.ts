import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { getDestination } from '@/dev/routes/createSyntheticRoute';
import { deliverEachFix } from '@/dev/routes/recordRoute';
import { createRecordingServices } from '@/dev/testing/recorderDriver';
import { selectRows } from '@/dev/testing/selectRows';
import { loadRunTrack } from '@/repositories/runs/runRows';

const START_TIME = Date.parse('2027-01-11T09:00:00Z');
const FIXES = createStraightFixes({ startedAt: START_TIME, toMeters: 5400, seconds: 1800 });

const moveEast = (fix, meters) => ({ ...fix, ...getDestination(fix, meters, Math.PI / 2) });

const GAP_WITH_WRONG_FIX = [
  ...FIXES.slice(0, 601),
  moveEast(FIXES[720], 1000),
  ...FIXES.slice(721),
];

/** Delivers `fixes` when the newest is due, dated by a clock that is `fixOffsetSeconds` ahead. */
async function deliverBatch(services, fixes, fixOffsetSeconds = 0) {
  services.clock.advanceSeconds(fixes.length);
  await services.recorder.recordFixes(
    fixes.map((fix) => ({ ...fix, t: fix.t + fixOffsetSeconds * 1000 })),
  );
}

async function endAndSelectTotals(services) {
  await services.recorder.endRun();
  const [run] = await selectRows(services, 'SELECT distanceMeters, movingSeconds FROM Run');
  return { meters: Math.round(run.distanceMeters), seconds: run.movingSeconds };
}

describe('a 2-minute gap that ends in one fix 1 km off', () => {
  it('adds no distance', async () => {
    const services = await createRecordingServices();

    await deliverEachFix(services, GAP_WITH_WRONG_FIX);

    expect(await endAndSelectTotals(services)).toEqual({ meters: 5400, seconds: 1800 });
  });

  it('does not reach the target', async () => {
    const services = await createRecordingServices({ mode: 'target', targetMeters: 2500 });

    await deliverEachFix(services, GAP_WITH_WRONG_FIX.slice(0, 620));

    expect(services.adapters.cues.state.getState().vibrationCount).toBe(0);
  });

  it('is still repaired after a relaunch', async () => {
    const services = await createRecordingServices();
    await deliverEachFix(services, GAP_WITH_WRONG_FIX.slice(0, 602));
    services.adapters.location.state.setState({ updateStateAfterKill: 'registered' });
    const restarted = await services.restartApp();

    await deliverEachFix(restarted, FIXES.slice(721, 801));

    expect((await endAndSelectTotals(restarted)).meters).toBe(2400);
  });
});

it('takes no distance from a first fix 2 km off when the next comes 200 s later', async () => {
  const services = await createRecordingServices();

  await deliverEachFix(services, [moveEast(FIXES[0], 2000), ...FIXES.slice(200, 401)]);

  expect((await endAndSelectTotals(services)).meters).toBe(600);
});

it('stores the altitudes of the kept fixes only', async () => {
  const services = await createRecordingServices();
  const fixes = FIXES.slice(0, 5).map((fix, index) => ({ ...fix, altitudeMeters: 10 + index }));

  await deliverEachFix(services, fixes.with(0, moveEast(fixes[0], 500)));

  const { samples } = await loadRunTrack(services, services.recorder.activeRun.getState().id);
  expect(samples.map(({ altitudeMeters }) => altitudeMeters)).toEqual([11, 12, 13, 14]);
});

describe.each([
  ['the clock', 1],
  ['satellite time', 0],
])('with fixes dated by %s', (_name, followFactor) => {
  it.each([
    ['forward an hour', 3600, 3600],
    ['forward a day and back', 86_400, 0],
  ])('a clock that is set %s changes no figure', async (_change, firstOffset, secondOffset) => {
    const services = await createRecordingServices();
    await services.recorder.recordFixes([FIXES[0]]);
    await deliverBatch(services, FIXES.slice(1, 601));

    services.clock.shiftSeconds(firstOffset);
    await deliverBatch(services, FIXES.slice(601, 1201), followFactor * firstOffset);
    services.clock.shiftSeconds(secondOffset - firstOffset);
    await deliverBatch(services, FIXES.slice(1201), followFactor * secondOffset);

    expect(await endAndSelectTotals(services)).toEqual({ meters: 5400, seconds: 1800 });
  });
});
