import { loadStoredPoints } from '@/dev/testing/loadStoredPoints';
import { createRecordingServices, runNorth } from '@/dev/testing/recorderDriver';
import { selectRows } from '@/dev/testing/selectRows';

let services;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services = await createRecordingServices({ mode: 'target', targetMeters: 500 });
  await runNorth(services, { toMeters: 300, seconds: 90 });
  services.adapters.faults.failCommits();
  await runNorth(services, { fromMeters: 300, toMeters: 600, seconds: 90 });
});

afterEach(() => jest.restoreAllMocks());

it('is reported in the active run', () => {
  expect(services.recorder.activeRun.getState().hasStorageFailure).toBe(true);
});

it('is logged once', () => {
  expect(console.error).toHaveBeenCalledTimes(1);
});

it('does not stop the distance', () => {
  expect(services.recorder.activeRun.getState().track.distanceMeters).toBeCloseTo(600, 3);
});

it('does not suppress the target cue', () => {
  expect(services.adapters.cues.state.getState().vibrationCount).toBe(1);
});

it('ends with every fix stored once storage works again', async () => {
  services.adapters.faults.clearFaults();

  await runNorth(services, { fromMeters: 600, toMeters: 630, seconds: 10 });

  expect(await loadStoredPoints(services)).toHaveLength(191);
  expect(services.recorder.activeRun.getState().hasStorageFailure).toBe(false);
});

it('is retried at once by retryStorage', async () => {
  services.adapters.faults.clearFaults();

  await services.recorder.retryStorage();

  expect(await loadStoredPoints(services)).toHaveLength(181);
});

it('keeps a pause that happens during it', async () => {
  await services.recorder.pauseRun();
  services.clock.advanceSeconds(120);
  await services.recorder.resumeRun();
  await runNorth(services, { fromMeters: 600, toMeters: 1200, seconds: 180 });
  services.adapters.faults.clearFaults();

  await services.recorder.endRun();

  expect(await selectRows(services, 'SELECT distanceMeters, movingSeconds FROM Run')).toEqual([
    { distanceMeters: expect.closeTo(1200, 3), movingSeconds: 360 },
  ]);
});

it('rejects endRun and leaves the complete run to be ended later', async () => {
  await expect(services.recorder.endRun()).rejects.toThrow('disk is full');
  services.adapters.faults.clearFaults();
  services.clock.advanceSeconds(300);

  await services.recorder.endRun();

  expect(await selectRows(services, 'SELECT distanceMeters, movingSeconds FROM Run')).toEqual([
    { distanceMeters: expect.closeTo(600, 3), movingSeconds: 180 },
  ]);
});

it('does not block the next launch', async () => {
  const { recorder } = await services.restartApp();

  expect(recorder.activeRun.getState()).toMatchObject({ isInterrupted: true });
});

it('asks the user after a Pause that was not stored, a kill and a bus ride', async () => {
  await services.recorder.pauseRun();
  services.adapters.faults.clearFaults();
  services.adapters.location.state.setState({ updateStateAfterKill: 'deliveringInBackground' });
  const restarted = await services.restartApp();

  await runNorth(restarted, { fromMeters: 600, toMeters: 1200, seconds: 60 });

  expect(restarted.recorder.activeRun.getState()).toMatchObject({
    isInterrupted: true,
    track: { distanceMeters: expect.closeTo(300, 3) },
  });
});
