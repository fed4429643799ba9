import { addJitter } from '@/dev/routes/addJitter';
import { createRouteWithStop } from '@/dev/routes/createRouteWithStop';
import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { getDestination } from '@/dev/routes/createSyntheticRoute';
import { deliverEachFix } from '@/dev/routes/recordRoute';
import { createRecordingServices, runNorth, waitWithoutFixes } from '@/dev/testing/recorderDriver';
import { selectRows } from '@/dev/testing/selectRows';

const START_TIME = Date.parse('2027-01-11T09:00:00Z');

const getRun = (services) => services.recorder.activeRun.getState();

function startRun({ autoPause = true, minSpacingMeters = 5 } = {}) {
  return createRecordingServices({ mode: 'open' }, { settings: { autoPause }, minSpacingMeters });
}

/** Runs 600 m in 180 s, and then stands for 30 s. */
async function runAndStop(options = undefined) {
  const services = await startRun(options);
  await runNorth(services, { toMeters: 600, seconds: 180 });
  await runNorth(services, { fromMeters: 600, toMeters: 600, seconds: 30 });
  return services;
}

async function deliverAsBatch(services, fixes) {
  services.clock.setTime(fixes.at(-1).t);
  await services.recorder.recordFixes(fixes);
}

it.each([1, 2, 3, 4, 5])('leaves out a 5-minute stop under jitter with seed %d', async (seed) => {
  const services = await startRun({ minSpacingMeters: seed === 1 ? 0 : 5 });
  await deliverAsBatch(services, createRouteWithStop(START_TIME, seed));

  await services.recorder.endRun();

  const [run] = await selectRows(services, 'SELECT distanceMeters, movingSeconds FROM Run');
  expect(Math.abs(run.distanceMeters - 3000)).toBeLessThan(30);
  expect(Math.abs(run.movingSeconds - 900)).toBeLessThan(10);
});

it('backdates the pause to the start of the stop', async () => {
  expect(getRun(await runAndStop()).track.endedAt).toBe(START_TIME + 180_000);
});

it('keeps the strides of a walk up to a stop and away from it', async () => {
  const services = await startRun({ minSpacingMeters: 0 });
  await runNorth(services, { toMeters: 120, seconds: 100 });
  await runNorth(services, { fromMeters: 120, toMeters: 120, seconds: 60 });
  await runNorth(services, { fromMeters: 120, toMeters: 240, seconds: 100 });

  expect(await services.recorder.endRun()).toMatchObject({
    distanceMeters: expect.closeTo(240, 0),
    movingSeconds: 200,
  });
});

it('stays paused while the position drifts by 30 m in 5 minutes', async () => {
  const services = await runAndStop();

  await runNorth(services, { fromMeters: 600, toMeters: 630, seconds: 300 });

  expect(services.adapters.cues.state.getState().spokenTexts).toEqual(['Auto-paused.']);
});

it('resumes for a climb at 1.5 km/h', async () => {
  const services = await runAndStop();

  await runNorth(services, { fromMeters: 600, toMeters: 625, seconds: 60 });

  expect(getRun(services).track).toMatchObject({ segment: 1, endedAt: null });
});

it('speaks the pause and the resumption', async () => {
  const services = await runAndStop();

  await runNorth(services, { fromMeters: 600, toMeters: 700, seconds: 30 });

  expect(services.adapters.cues.state.getState().spokenTexts).toEqual(['Auto-paused.', 'Resumed.']);
});

it('does nothing when it is off', async () => {
  expect(getRun(await runAndStop({ autoPause: false })).track.endedAt).toBeNull();
});

describe('never triggers', () => {
  const climbFixes = createStraightFixes({ startedAt: START_TIME, toMeters: 1000, seconds: 1200 });
  const [origin] = climbFixes;
  const createFixes = (getPosition) =>
    climbFixes.map((fix, second) => ({ ...fix, ...getPosition(second) }));

  it.each([
    ['a 3 km/h climb under jitter', addJitter(climbFixes, 3)],
    [
      'switchbacks at 3 km/h',
      createFixes((second) => getDestination(origin, Math.abs((second % 60) - 30) / 1.2, 0)),
    ],
    ['laps of a 200 m track', createFixes((second) => getDestination(origin, 32, second / 8))],
  ])('on %s', async (_name, fixes) => {
    const services = await startRun();

    await deliverAsBatch(services, fixes);

    expect(getRun(services).track).toMatchObject({ segment: 0, endedAt: null });
  });

  it('on a lost signal that returns at the same position', async () => {
    const services = await startRun();
    await runNorth(services, { toMeters: 600, seconds: 180 });
    await waitWithoutFixes(services, 120);

    await runNorth(services, { fromMeters: 600, toMeters: 700, seconds: 30 });

    expect(getRun(services).track).toMatchObject({ segment: 0, endedAt: null });
  });
});

it('never ends a pause that the user began during an auto-pause', async () => {
  const services = await runAndStop();
  await services.recorder.pauseRun();

  await runNorth(services, { fromMeters: 600, toMeters: 900, seconds: 90 });

  expect(await selectRows(services, 'SELECT state FROM Run')).toEqual([{ state: 'paused' }]);
});

it('resumes by itself after a relaunch in the background', async () => {
  const services = await runAndStop();
  services.adapters.location.state.setState({ updateStateAfterKill: 'deliveringInBackground' });
  const restarted = await services.restartApp();

  await runNorth(restarted, { fromMeters: 600, toMeters: 900, seconds: 90 });

  expect(await restarted.recorder.endRun()).toMatchObject({
    distanceMeters: expect.closeTo(900, 0),
    movingSeconds: 270,
  });
});

describe('point spacing', () => {
  it('adds no distance for a standstill under 1.5 m of jitter', async () => {
    const services = await startRun({ autoPause: false });
    const fixes = createStraightFixes({ startedAt: START_TIME, toMeters: 0, seconds: 120 });

    await deliverEachFix(services, addJitter(fixes, 1.5));

    expect(getRun(services).track.distanceMeters).toBe(0);
  });
});

describe('current speed', () => {
  it('follows a change of pace within 15 s', async () => {
    const services = await startRun();
    await runNorth(services, { toMeters: 180, seconds: 60 });

    await runNorth(services, { fromMeters: 180, toMeters: 255, seconds: 15 });

    expect(getRun(services).currentSpeed).toBeCloseTo(5, 2);
  });

  it('is null when standing', async () => {
    expect(getRun(await runAndStop({ autoPause: false })).currentSpeed).toBeNull();
  });

  it('is null without a signal', async () => {
    const services = await startRun();
    await runNorth(services, { toMeters: 180, seconds: 60 });

    await waitWithoutFixes(services, 6);

    expect(getRun(services).currentSpeed).toBeNull();
  });
});
