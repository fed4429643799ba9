import { addSampleRun } from '@/dev/testing/addSampleRecords';
import { exportBlob } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { getEntityName } from '@/repositories/backup/entities';
import { createTask } from '@/repositories/planner/tasks';

import { exportBackup } from '../exportBackup';
import { createSampleServices, listTableNames } from './support';

const LONG_RUN = { startedAt: Date.UTC(2027, 0, 9), distanceMeters: 15_000, intervalSeconds: 1 };

async function exportObject(services) {
  return JSON.parse(await (await exportBlob(services)).text());
}

it('names the file after the local date', async () => {
  const services = await createTestServices({ time: '2027-01-11T20:00Z', timeZone: 'Asia/Tokyo' });

  await exportBackup(services);

  expect(services.adapters.fileSharing.sharedFiles).toMatchObject([
    { name: 'daystride-backup-2027-01-12.json', mimeType: 'application/json' },
  ]);
});

it('writes the format, version and time', async () => {
  expect(await exportObject(await createTestServices())).toMatchObject({
    format: 'daystride-backup',
    version: 2,
    exportedAt: Date.UTC(2027, 0, 11, 9),
  });
});

it('writes a non-empty list for every table in the database', async () => {
  const services = await createSampleServices();

  const backup = await exportObject(services);

  const tableNames = await listTableNames(services);
  expect(tableNames.filter((name) => !backup[getEntityName(name)]?.length)).toEqual([]);
});

it('writes a series with a nested template and an array of weekdays', async () => {
  const backup = await exportObject(await createSampleServices());

  expect(backup.RepeatSeries[0]).toMatchObject({
    template: { title: 'Easy 5 km', priority: 'high', lifeAreaId: backup.LifeArea[0].id },
    rule: 'weekly',
    weekdays: [1, 4],
  });
});

it('writes every setting with its JSON type', async () => {
  const backup = await exportObject(await createSampleServices());

  expect(backup.Settings).toEqual([
    {
      units: 'mi',
      voiceCues: true,
      spokenSplits: true,
      appearance: 'system',
      lastExportAt: null,
      morningSummaryMinute: 450,
      mantraReminderMinute: null,
      reviewReminderMinute: null,
      hideTaskTitles: false,
      meditationMinutes: 15,
      bellIntervalMinutes: null,
      ambientSound: false,
      autoPause: true,
      runSetup: {
        mode: 'open',
        targetMeters: 5000,
        targetSeconds: 1800,
        workout: {
          style: 'intervals',
          warmUp: { kind: 'time', seconds: 600 },
          work: { kind: 'distance', meters: 400 },
          recovery: { kind: 'time', seconds: 90 },
          repeatCount: 4,
          coolDown: { kind: 'time', seconds: 600 },
        },
      },
      weeklyGoalMeters: null,
    },
  ]);
});

it('writes each point of a run that spans several pages once, with the id of the run', async () => {
  const services = await createTestServices();
  const runId = await addSampleRun(services, LONG_RUN);

  const { RunPoint } = await exportObject(services);

  expect(RunPoint.map((point) => [point.runId, point.t])).toEqual(
    Array.from({ length: 4501 }, (_, index) => [runId, LONG_RUN.startedAt + index * 1000]),
  );
});

it('excludes a write that starts during the export', async () => {
  const services = await createSampleServices();
  let write;

  await exportBackup(services, {
    onProgress: () => (write ??= createTask(services, { title: 'Late', dueDate: '2027-01-11' })),
  });
  await write;

  expect(await services.adapters.fileSharing.sharedFiles[0].blob.text()).not.toContain('Late');
});

it('reports progress that rises to 1', async () => {
  const fractions = [];

  await exportBackup(await createSampleServices(), {
    onProgress: (value) => fractions.push(value),
  });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('shares nothing when canceled', async () => {
  const services = await createSampleServices();
  const controller = new AbortController();

  const result = exportBackup(services, {
    signal: controller.signal,
    onProgress: () => controller.abort(new Error('canceled')),
  });

  await expect(result).rejects.toThrow('canceled');
  expect(services.adapters.fileSharing.sharedFiles).toEqual([]);
});

it('is rejected during a run', async () => {
  const services = await createTestServices();
  await services.recorder.startRun({ mode: 'open' });

  await expect(exportBackup(services)).rejects.toThrow('unavailable until you end your run');
});
