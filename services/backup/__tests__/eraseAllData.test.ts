import { createWatchPayload } from '@/dev/samples/watchPayloads';
import { createTestServices } from '@/dev/testing/createTestServices';
import { selectRows } from '@/dev/testing/selectRows';
import { TABLE_GROUPS } from '@/repositories/database';
import { loadMissionText, saveMission } from '@/repositories/direction/mission';

import { eraseAllData } from '../eraseAllData';
import { exportBackup } from '../exportBackup';
import { createSampleServices, dumpTables, listNonEmptyTables, listTableNames } from './support';

afterEach(() => jest.restoreAllMocks());

it('empties every table in the database', async () => {
  const services = await createSampleServices();
  expect(await listNonEmptyTables(services)).toEqual(await listTableNames(services));

  await eraseAllData(services);

  expect(await listNonEmptyTables(services)).toEqual([]);
});

it('leaves no deleted text in the database file', async () => {
  const services = await createSampleServices();

  await eraseAllData(services);

  const fileBytes = Buffer.from(services.adapters.connection.exportBytes());
  expect(fileBytes.includes('Half marathon in May')).toBe(false);
});

it('leaves no free pages', async () => {
  const services = await createSampleServices();

  await eraseAllData(services);

  expect(await selectRows(services, 'PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});

it('makes every open screen read again', async () => {
  const services = await createTestServices();

  await eraseAllData(services);

  expect(Object.keys(services.database.revisions.getState())).toEqual(TABLE_GROUPS);
});

it('leaves a database that stores new records across a restart', async () => {
  const services = await createSampleServices();
  await eraseAllData(services);

  await saveMission(services, 'Begin again.');

  expect(await loadMissionText(await services.restartApp())).toBe('Begin again.');
});

it('deletes cached exports', async () => {
  const services = await createSampleServices();
  await exportBackup(services);

  await eraseAllData(services);

  expect(services.adapters.fileSharing.sharedFiles).toEqual([]);
});

it('drops the pending announcement of a watch run', async () => {
  const services = await createTestServices();
  services.adapters.watchInbox.addFile('run.json', JSON.stringify(createWatchPayload({})));

  await eraseAllData(services);

  expect(services.watchReceiver.takeAnnouncements().receivedRuns).toEqual([]);
});

it('empties the watch inbox, including files that were moved to the invalid directory', async () => {
  const services = await createSampleServices();
  const { files, invalidFiles } = services.adapters.watchInbox;
  files.set('waiting.json', '{"version":2}');
  invalidFiles.set('invalid.json', '{');

  await eraseAllData(services);

  expect([...files, ...invalidFiles]).toEqual([]);
});

it('stops a run, so that a later fix stores nothing', async () => {
  const services = await createTestServices();
  await services.recorder.startRun({ mode: 'open' });

  await eraseAllData(services);
  services.clock.advanceSeconds(20);
  await services.recorder.recordFixes([
    { t: services.clock.getTime(), lat: 1, lon: 1, accuracyM: 5 },
  ]);

  expect(services.recorder.activeRun.getState()).toBeNull();
  expect(await listNonEmptyTables(services)).toEqual([]);
});

it('keeps every record when the commit fails', async () => {
  const services = await createSampleServices();
  const expectedTables = await dumpTables(services);
  services.adapters.faults.failCommits();

  await expect(eraseAllData(services)).rejects.toThrow('database or disk is full');

  expect(await dumpTables(services)).toEqual(expectedTables);
});

it('keeps the active run and the watch inbox when the erase fails', async () => {
  const services = await createTestServices();
  await services.recorder.startRun({ mode: 'open' });
  services.adapters.watchInbox.files.set('waiting.json', '{"version":2}');
  const expectedTables = await dumpTables(services);
  services.adapters.faults.failWhen((sql) => sql === 'VACUUM');

  await expect(eraseAllData(services)).rejects.toThrow('database or disk is full');

  services.adapters.faults.clearFaults();
  expect(await dumpTables(services)).toEqual(expectedTables);
  expect(services.recorder.activeRun.getState()).not.toBeNull();
  expect([...services.adapters.watchInbox.files.keys()]).toEqual(['waiting.json']);
});

it('reports a failed checkpoint, and still deletes cached files', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createSampleServices();
  await exportBackup(services);
  services.adapters.faults.failWhen((sql) => sql.includes('wal_checkpoint'));

  await expect(eraseAllData(services)).rejects.toThrow('Erase again to finish');

  expect(services.adapters.fileSharing.sharedFiles).toEqual([]);
});
