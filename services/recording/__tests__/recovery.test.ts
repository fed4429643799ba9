import { createRandom } from '@/dev/demo/random';
import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { getDestination } from '@/dev/routes/createSyntheticRoute';
import { createTestServices } from '@/dev/testing/createTestServices';
import { loadStoredPoints } from '@/dev/testing/loadStoredPoints';
import { createRecordingServices, runNorth } from '@/dev/testing/recorderDriver';
import { selectRows } from '@/dev/testing/selectRows';
import { createServicesLoader } from '@/services/createServicesLoader';

/** Records 600 m in 180 s, then leaves the app dead for `gapSeconds`. */
async function recordUntilKill(updateStateAfterKill, gapSeconds) {
  const services = await createRecordingServices();
  await runNorth(services, { toMeters: 600, seconds: 180 });
  services.adapters.location.state.setState({ updateStateAfterKill });
  services.clock.advanceSeconds(gapSeconds);
  return services;
}

async function recordAndRelaunch(updateStateAfterKill, gapSeconds) {
  return (await recordUntilKill(updateStateAfterKill, gapSeconds)).restartApp();
}

it.each([
  ['stopped', 1, true],
  ['registered', 30, false],
  ['registered', 31, true],
  ['deliveringInBackground', 900, false],
  ['deliveringInBackground', 901, true],
])('with updates %s and a gap of %d s, isInterrupted is %s', async (state, gap, isInterrupted) => {
  const { recorder } = await recordAndRelaunch(state, gap);

  expect(recorder.activeRun.getState().isInterrupted).toBe(isInterrupted);
});

it.each([
  [4, 60, false],
  [4, 901, true],
  [200, 60, true],
])(
  'opened with the GPS running %d m from the last point after %d s, isInterrupted is %s',
  async (meters, gapSeconds, isInterrupted) => {
    const services = await recordUntilKill('registered', gapSeconds);
    const { lastPoint } = services.recorder.activeRun.getState().track;
    services.adapters.location.state.setState({
      recentPosition: getDestination(lastPoint, meters, 0),
    });

    const { recorder } = await services.restartApp();

    expect(recorder.activeRun.getState().isInterrupted).toBe(isInterrupted);
  },
);

it('interrupts a run whose location permission was withdrawn', async () => {
  const services = await recordUntilKill('registered', 5);
  services.adapters.location.state.setState({ access: 'denied' });

  const { recorder } = await services.restartApp();

  expect(recorder.activeRun.getState().isInterrupted).toBe(true);
});

it('interrupts the run, and still launches, when the location source fails', async () => {
  const services = await recordUntilKill('registered', 5);
  services.adapters.location.getUpdateState = () => Promise.reject(new Error('Task lookup failed'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  const { recorder } = await services.restartApp();

  expect(recorder.activeRun.getState().isInterrupted).toBe(true);
});

it('ends an interrupted run at its last stored point', async () => {
  const { recorder } = await recordAndRelaunch('stopped', 3600);

  expect(await recorder.endRun()).toMatchObject({
    distanceMeters: expect.closeTo(600, 3),
    movingSeconds: 180,
  });
});

it('resumes an interrupted run in a new segment', async () => {
  const services = await recordAndRelaunch('stopped', 3600);

  await services.recorder.resumeRun();
  await runNorth(services, { fromMeters: 900, toMeters: 1500, seconds: 180 });

  expect(await services.recorder.endRun()).toMatchObject({
    distanceMeters: expect.closeTo(1200, 3),
    movingSeconds: 360,
  });
});

it('records the fixes of a headless launch with no gap', async () => {
  const services = await recordUntilKill('deliveringInBackground', 60);
  const startedAt = services.clock.getTime() - 60_000;
  const loadServices = createServicesLoader(services.adapters);

  await services.adapters.location.deliverFixes(
    createStraightFixes({ startedAt, fromMeters: 600, toMeters: 800, seconds: 60 }),
  );

  expect(await (await loadServices()).recorder.endRun()).toMatchObject({
    distanceMeters: expect.closeTo(800, 3),
    movingSeconds: 240,
  });
});

it('keeps the pause time of a run that was paused before the kill', async () => {
  const services = await recordUntilKill('registered', 20);
  await services.recorder.pauseRun();

  const { recorder } = await services.restartApp();

  expect((await recorder.endRun()).movingSeconds).toBe(200);
});

it('stops updates for an interrupted run', async () => {
  const { adapters } = await recordAndRelaunch('registered', 3600);

  expect(adapters.location.state.getState().isUpdating).toBe(false);
});

it('stops leftover updates when no run is active', async () => {
  const services = await createTestServices();
  await services.adapters.location.startUpdates();

  await services.restartApp();

  expect(services.adapters.location.state.getState().isUpdating).toBe(false);
});

it('keeps a finished 3 km run for saving', async () => {
  const services = await createRecordingServices();
  await runNorth(services, { toMeters: 3000, seconds: 900 });
  await services.recorder.endRun();

  const restarted = await services.restartApp();

  expect(await selectRows(restarted, 'SELECT state, distanceMeters FROM Run')).toEqual([
    { state: 'finished', distanceMeters: expect.closeTo(3000, 3) },
  ]);
});

it('loses no committed point and counts none twice in 200 kills', async () => {
  const METERS_PER_SECOND = 3;
  const random = createRandom(Number(process.env.TEST_SEED ?? 1));
  let services = await createRecordingServices({ mode: 'target', targetMeters: 1000 });
  const { adapters, clock } = services;
  const fixes = createStraightFixes({
    startedAt: clock.getTime(),
    toMeters: 18_000,
    seconds: 6000,
  });
  const selectPoints = () => loadStoredPoints(services);
  const committedTimes = new Set();
  let nextIndex = 0;

  /** Delivers the next fixes, with some that were delivered before. Returns the new ones. */
  async function deliverBatch() {
    const firstIndex = nextIndex;
    nextIndex += random.getInteger(1, 6);
    clock.setTime(fixes[nextIndex - 1].t);
    const repeatedCount = Math.min(firstIndex, random.getInteger(0, 3));
    await adapters.location.deliverFixes(fixes.slice(firstIndex - repeatedCount, nextIndex));
    return fixes.slice(firstIndex, nextIndex);
  }

  /** Stops the process for good before a random statement of the next batch, or after the batch. */
  async function killDuringBatch() {
    let remainingCount = random.getInteger(0, 3);
    const { execAsync, runAsync } = adapters.connection;
    const haltAtKill = (run, resolve) => (sql, params) => {
      remainingCount -= 1;
      return remainingCount < 0 ? new Promise(() => resolve([])) : run(sql, params);
    };
    const committedFixes = await new Promise((resolve) => {
      adapters.connection.execAsync = haltAtKill(execAsync, resolve);
      adapters.connection.runAsync = haltAtKill(runAsync, resolve);
      deliverBatch().then(resolve);
    });
    Object.assign(adapters.connection, { execAsync, runAsync });
    // SQLite rolls back an open transaction when its process dies. SAVEPOINT ensures there is one.
    await execAsync('SAVEPOINT kill; ROLLBACK');
    return committedFixes;
  }

  for (let killCount = 0; killCount < 200; killCount += 1) {
    for (let batchCount = random.getInteger(0, 3); batchCount > 0; batchCount -= 1) {
      (await deliverBatch()).forEach((fix) => committedTimes.add(fix.t));
    }
    (await killDuringBatch()).forEach((fix) => committedTimes.add(fix.t));
    const updateStateAfterKill = random.pickItem(['stopped', 'deliveringInBackground']);
    adapters.location.state.setState({ updateStateAfterKill });
    services = await services.restartApp();
    if (services.recorder.activeRun.getState().isInterrupted) {
      await services.recorder.resumeRun();
    }
  }
  const liveTotals = await services.recorder.endRun();

  const points = await selectPoints();
  const storedTimes = new Set(points.map((point) => point.t));
  const coveredMs = points
    .slice(1)
    .map((point, index) =>
      point.segment === points[index].segment ? point.t - points[index].t : 0,
    )
    .reduce((sum, durationMs) => sum + durationMs);
  const expectedMeters = expect.closeTo((coveredMs / 1000) * METERS_PER_SECOND, 3);
  expect([...committedTimes].filter((time) => !storedTimes.has(time))).toEqual([]);
  expect(liveTotals.distanceMeters).toEqual(expectedMeters);
  expect(await selectRows(services, 'SELECT distanceMeters, movingSeconds FROM Run')).toEqual([
    { distanceMeters: expectedMeters, movingSeconds: liveTotals.movingSeconds },
  ]);
  expect(adapters.cues.state.getState().vibrationCount).toBe(1);
});

describe('fixes that iOS queued before the user opened the app', () => {
  /** Delivers `seconds` of running that end now, while the services load. */
  async function launchWithQueuedFixes(gapSeconds, seconds) {
    const { adapters, clock } = await recordUntilKill('registered', gapSeconds);
    const startedAt = clock.getTime() - seconds * 1000;
    const toMeters = 600 + gapSeconds * 3;
    const fixes = createStraightFixes({
      startedAt,
      seconds,
      toMeters,
      fromMeters: toMeters - seconds * 3,
    });
    const loadServices = createServicesLoader(adapters);
    await Promise.all(fixes.map((fix) => adapters.location.deliverFixes([fix])));
    return (await loadServices()).recorder.activeRun.getState();
  }

  it('continue the run, however long they lasted', async () => {
    expect(await launchWithQueuedFixes(1200, 1100)).toMatchObject({
      isInterrupted: false,
      track: { segment: 0, distanceMeters: expect.closeTo(4200, 3) },
    });
  });

  it('reach no time target in the hour after the last of them', async () => {
    const { adapters, clock } = await createRecordingServices({
      mode: 'time',
      targetSeconds: 1800,
    });
    const fixes = createStraightFixes({ startedAt: clock.getTime(), seconds: 100, toMeters: 300 });
    clock.advanceSeconds(3700);
    const loadServices = createServicesLoader(adapters);

    await Promise.all(fixes.map((fix) => adapters.location.deliverFixes([fix])));

    expect(await (await loadServices()).recorder.endRun()).toMatchObject({ movingSeconds: 100 });
  });

  it('do not include the first fixes of the launch itself', async () => {
    expect((await launchWithQueuedFixes(600, 2)).isInterrupted).toBe(true);
  });

  it('do not continue a run that stopped an hour before them', async () => {
    expect((await launchWithQueuedFixes(3700, 100)).isInterrupted).toBe(true);
  });
});
