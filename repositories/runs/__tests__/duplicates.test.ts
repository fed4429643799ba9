import { createTestServices } from '@/dev/testing/createTestServices';
import { loadDayPlan } from '@/repositories/planner/plans';
import { createTask } from '@/repositories/planner/tasks';

import { insertCompletedRun } from '../insertCompletedRun';
import { loadRunDetail } from '../runDetail';
import { keepOverlappingRuns } from '../runOverlaps';
import { trimRun } from '../runTrim';
import {
  addSamples,
  addSavedRun,
  createRun,
  editRun,
  FIVE_KILOMETERS,
  listRuns,
} from './runFixtures';

const WATCH_FILE = addSamples(
  createRun({ source: 'file', name: 'Tempo', distanceMeters: 5100 }),
  (seconds) => ({ distanceMeters: 3.4 * seconds, heartRateBpm: 150 }),
);

describe('a file of a stored run', () => {
  it('adds its name and heart rate to a phone run, which keeps its distance', async () => {
    const services = await createTestServices();
    await addSavedRun(services);

    expect(await insertCompletedRun(services, WATCH_FILE)).toMatchObject({
      status: 'updated',
      run: { name: 'Tempo', averageHeartRateBpm: 150, distanceMeters: expect.closeTo(5000, 3) },
    });
  });

  it('rewrites no point block of a phone run', async () => {
    const services = await createTestServices();
    await addSavedRun(services);
    services.adapters.faults.failWhen((sql) => /(INTO|DELETE FROM) RunPointBlock/.test(sql));

    expect((await insertCompletedRun(services, WATCH_FILE)).status).toBe('updated');
  });

  it('updates the figures of a run that came from a file', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { source: 'file' });

    expect((await insertCompletedRun(services, WATCH_FILE)).run.distanceMeters).toBe(5100);
  });

  it('keeps the device figures when it has only positions', async () => {
    const services = await createTestServices();
    await insertCompletedRun(services, WATCH_FILE);

    expect(await insertCompletedRun(services, createRun({ source: 'file' }))).toMatchObject({
      status: 'duplicate',
      run: { distanceMeters: 5100, averageHeartRateBpm: 150 },
    });
  });

  it.each([
    ['end', '2027-01-11T07:00Z'],
    ['start', '2027-01-11T07:02:30Z'],
  ])('keeps the longer figures when its %s is cropped', async (_, start) => {
    const services = await createTestServices();
    await addSavedRun(services, { source: 'file' });
    const croppedFile = createRun({
      source: 'file',
      start,
      legs: [{ meters: 4500, seconds: 1350 }],
    });

    expect(await insertCompletedRun(services, croppedFile)).toMatchObject({
      status: 'duplicate',
      run: { movingSeconds: 1500 },
    });
  });

  it('updates the figures when it lacks only a stop at the end', async () => {
    const services = await createTestServices();
    const legs = [...FIVE_KILOMETERS, { meters: 20, seconds: 200 }];
    await addSavedRun(services, { source: 'file', legs });

    expect((await insertCompletedRun(services, WATCH_FILE)).run.movingSeconds).toBe(1500);
  });

  describe('whose new distance reaches an open task', () => {
    let services;

    beforeEach(async () => {
      services = await createTestServices();
      await addSavedRun(services, { source: 'file' });
      const activity = { kind: 'run', distanceMeters: 5100 };
      await createTask(services, { title: 'Tempo', dueDate: '2027-01-11', activity });
    });

    it('completes the task', async () => {
      expect((await insertCompletedRun(services, WATCH_FILE)).linkedTask.status).toBe('completed');
    });

    it('leaves the task open in a bulk import', async () => {
      await insertCompletedRun(services, { ...WATCH_FILE, isBulkImport: true });

      expect((await loadDayPlan(services, '2027-01-11')).tasks[0].isCompleted).toBe(false);
    });
  });

  it('gives its distance to a watch run with only a few indoor fixes', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { source: 'watch', legs: [{ meters: 12, seconds: 1500 }] });

    const { run } = await insertCompletedRun(services, { ...WATCH_FILE, points: [] });

    expect(run.distanceMeters).toBe(5100);
  });

  it('adds its route to a run that has only totals', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { source: 'file', points: [], distanceMeters: 5100 });

    expect((await insertCompletedRun(services, createRun({ source: 'file' }))).run).toMatchObject({
      distanceMeters: 5100,
      thumbnailPath: expect.any(String),
    });
  });

  it('keeps the edits of the user', async () => {
    const services = await createTestServices();
    const storedRun = await addSavedRun(services, { source: 'file' });
    const edits = { name: 'Mine', feeling: 'good', runType: 'walk', isExcludedFromBests: true };
    await editRun(services, storedRun, {
      ...edits,
      start: { date: '2027-01-11', minuteOfDay: 540 },
    });
    await trimRun(services, storedRun.id, 1000);

    const { run } = await insertCompletedRun(services, WATCH_FILE);

    expect(run).toMatchObject({ ...edits, utcOffsetMinutes: 120, movingSeconds: 1000 });
  });

  it.each(['phone', 'file'])('changes nothing the second time for a %s run', async (source) => {
    const services = await createTestServices();
    await addSavedRun(services, { source });
    await insertCompletedRun(services, WATCH_FILE);

    expect((await insertCompletedRun(services, WATCH_FILE)).status).toBe('duplicate');
  });
});

describe('overlapping runs', () => {
  it('keeps a long file beside a two-minute phone run', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, { legs: [{ meters: 400, seconds: 120 }] });

    const { status, run } = await insertCompletedRun(services, WATCH_FILE);

    expect(status).toBe('inserted');
    expect((await loadRunDetail(services, run.id)).overlappingRun).toMatchObject({ id });
  });

  it('marks one run that the phone and the watch both recorded', async () => {
    const services = await createTestServices();
    await addSavedRun(services);
    await addSavedRun(services, { source: 'watch' });

    expect((await listRuns(services)).map((run) => run.hasOverlap)).toEqual([true, true]);
  });

  it('does not mark a run that begins as another ends', async () => {
    const services = await createTestServices();
    await addSavedRun(services);
    await addSavedRun(services, { source: 'watch', start: '2027-01-11T07:24:50Z' });

    expect((await listRuns(services)).map((run) => run.hasOverlap)).toEqual([false, false]);
  });

  it('ends the offer once both are kept', async () => {
    const services = await createTestServices();
    const phoneRun = await addSavedRun(services);
    const watchRun = await addSavedRun(services, { source: 'watch' });

    await keepOverlappingRuns(services, phoneRun.id, watchRun.id);

    expect((await loadRunDetail(services, watchRun.id)).overlappingRun).toBeNull();
  });
});
