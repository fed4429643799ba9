import { createInputFile } from '@/dev/standIns/memoryFiles';
import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';
import { createBackupFile, exportBlob } from '@/dev/testing/backupFiles';
import { createTestAdapters } from '@/dev/testing/createTestAdapters';
import { createTestServices } from '@/dev/testing/createTestServices';
import { writeNote } from '@/dev/testing/noteRecords';
import { readFixture } from '@/dev/testing/readFixture';
import { selectRows } from '@/dev/testing/selectRows';
import { loadRecordCounts } from '@/repositories/backup/recordCounts';
import { createServices } from '@/services/createServices';

import { RollbackUnavailableError } from '../applyRestore';
import { prepareRestore } from '../prepareRestore';
import { recoverDatabase, shareDatabaseFile } from '../snapshots/recoverDatabase';
import {
  createBackedUpServices,
  enableBackups,
  listDirectoryNames,
  listFileNames,
  listNoteTitles,
  listStoredSnapshots,
  readDirectoryFile,
  restoreSource,
} from './snapshotSupport';
import { createSampleServices, dumpTables } from './support';

const VERSION_1_BYTES = new Uint8Array(readFixture('database-v1.sqlite'));
const DISK_FULL_ERROR = new Error('database or disk is full');

afterEach(() => jest.restoreAllMocks());

async function editDatabase(fileBytes, sql) {
  const connection = await openSqlJsConnection(fileBytes);
  await connection.execAsync(sql);
  return connection.exportBytes();
}

async function createSampleBackup() {
  const source = await createSampleServices();
  await enableBackups(source);
  return { source, file: await readDirectoryFile(source, (await listDirectoryNames(source))[0]) };
}

describe('a picked snapshot', () => {
  it('restores every table on another phone', async () => {
    const { source, file } = await createSampleBackup();
    const target = await createTestServices();

    await restoreSource(target, file);

    expect(await dumpTables(target)).toEqual(await dumpTables(source));
  });

  it('is previewed with its time and counts', async () => {
    const { source, file } = await createSampleBackup();

    expect(await prepareRestore(await createTestServices(), file)).toMatchObject({
      createdAt: Date.UTC(2027, 0, 11, 9),
      counts: await loadRecordCounts(source),
    });
  });

  it('is rejected if one letter of a note has changed', async () => {
    const { file } = await createSampleBackup();
    const bytes = Buffer.from(await file.readBytes(0, file.sizeBytes));
    bytes.write('S', bytes.lastIndexOf('soup'));

    const changedFile = createInputFile(await file.readName(), bytes);

    await expect(restoreSource(await createTestServices(), changedFile)).rejects.toThrow(
      'it has changed since it was made',
    );
  });

  it('starts no meditation timer weeks later', async () => {
    const { file } = await createSampleBackup();
    const target = await createTestServices({ time: '2027-02-09T09:00Z' });

    await restoreSource(target, file);

    expect(await selectRows(target, 'SELECT * FROM MeditationTimer')).toEqual([]);
  });

  it('is migrated if it has an older schema', async () => {
    const expectedServices = await createTestServices({ databaseBytes: VERSION_1_BYTES });
    const services = await createTestServices();

    await restoreSource(services, createInputFile('old.db', VERSION_1_BYTES));

    expect(await loadRecordCounts(services)).toEqual(await loadRecordCounts(expectedServices));
  });

  it.each([
    ['newer', () => editDatabase(VERSION_1_BYTES, 'PRAGMA user_version = 99'), 'a newer version'],
    [
      'foreign',
      () => editDatabase(undefined, 'CREATE TABLE Task (name); PRAGMA user_version = 99'),
      'isn’t a Daystride backup',
    ],
    ['cut short', () => VERSION_1_BYTES.slice(0, VERSION_1_BYTES.length / 2), 'is damaged'],
    ['partly overwritten', () => VERSION_1_BYTES.slice().fill(255, 8192, 40_000), 'is damaged'],
    ['only a signature', () => VERSION_1_BYTES.slice(0, 16), 'is damaged'],
    ['without a table', () => editDatabase(VERSION_1_BYTES, 'DROP TABLE Note'), 'another program'],
    ['without a parent row', () => editDatabase(VERSION_1_BYTES, 'DELETE FROM Run'), 'is damaged'],
  ])('is rejected if it is %s, and changes nothing', async (_, createBytes, expectedMessage) => {
    const services = await createBackedUpServices();
    const file = createInputFile('backup.sqlite', await createBytes());

    await expect(restoreSource(services, file)).rejects.toThrow(expectedMessage);

    expect(await listNoteTitles(services)).toEqual(['First']);
    expect(await listFileNames(services.adapters.snapshots)).toEqual([]);
  });
});

it('restores the run that a snapshot caught in progress as interrupted', async () => {
  const services = await createBackedUpServices();
  await services.recorder.startRun({ mode: 'open' });
  services.clock.advanceSeconds(60);
  await services.backups.backUpNow();
  await services.recorder.abortRun();

  await restoreSource(services, (await listStoredSnapshots(services))[0]);

  expect(services.recorder.activeRun.getState()).toMatchObject({ isInterrupted: true });
});

describe('the safety copy of a restore', () => {
  let services;
  let backup;

  beforeEach(async () => {
    services = await createBackedUpServices();
    [backup] = await listStoredSnapshots(services);
    await writeNote(services, { title: 'Second' });
    services.clock.advanceSeconds(60);
  });

  it.each([
    ['a snapshot', () => backup],
    ['JSON', async () => createBackupFile(await exportBlob(await createTestServices()))],
  ])('undoes a restore of %s', async (_, getSource) => {
    await restoreSource(services, await getSource());
    const [safetyCopy] = await listStoredSnapshots(services);

    await restoreSource(services, safetyCopy);

    expect(safetyCopy).toMatchObject({ kind: 'restore', location: 'phone' });
    expect(await listNoteTitles(services)).toEqual(['First', 'Second']);
  });

  it('is kept for the last five restores', async () => {
    for (let index = 0; index < 6; index += 1) {
      await restoreSource(services, backup);
    }

    expect(await listFileNames(services.adapters.snapshots)).toHaveLength(5);
  });

  it.each(['copyLiveDatabase', 'overwriteLiveDatabase'])(
    'stops the restore if %s finds no room',
    async (methodName) => {
      jest.spyOn(services.adapters.snapshots, methodName).mockRejectedValue(DISK_FULL_ERROR);

      await expect(restoreSource(services, backup)).rejects.toThrow(RollbackUnavailableError);

      expect(await listNoteTitles(services)).toEqual(['First', 'Second']);
      expect(await listFileNames(services.adapters.snapshots)).toEqual([]);
    },
  );

  it('can be skipped', async () => {
    jest.spyOn(services.adapters.snapshots, 'copyLiveDatabase').mockRejectedValue(DISK_FULL_ERROR);

    await restoreSource(services, backup, { isRollbackSkipped: true });

    expect(await listNoteTitles(services)).toEqual(['First']);
  });

  it('is not made during a run, because the restore is rejected', async () => {
    await services.recorder.startRun({ mode: 'open' });

    await expect(restoreSource(services, backup)).rejects.toThrow('until you end your run');
  });
});

describe('the safety copy of a migration', () => {
  async function selectVersion(connection) {
    return (await connection.getAllAsync('PRAGMA user_version', []))[0].user_version;
  }

  it('holds the earlier version', async () => {
    const services = await createTestServices({ databaseBytes: VERSION_1_BYTES });

    const [{ name, kind }] = await listStoredSnapshots(services);

    expect(kind).toBe('migration');
    expect(await selectVersion(await services.adapters.snapshots.openDatabase(name))).toBe(1);
  });

  it('is not made for a new install or a later launch', async () => {
    const services = await (await createTestServices()).restartApp();

    expect(await listStoredSnapshots(services)).toEqual([]);
  });

  it('is left out if there is no room for it', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const adapters = await createTestAdapters({ databaseBytes: VERSION_1_BYTES });
    jest.spyOn(adapters.snapshots, 'copyLiveDatabase').mockRejectedValue(DISK_FULL_ERROR);

    await createServices(adapters, jest.fn());

    expect(await selectVersion(adapters.connection)).toBe(2);
  });

  it('gives up its room if the migration needs it', async () => {
    const adapters = await createTestAdapters({ databaseBytes: VERSION_1_BYTES });
    let commitCount = 0;
    adapters.faults.failWhen((sql) => sql === 'COMMIT' && (commitCount += 1) === 1);

    await createServices(adapters, jest.fn());

    expect(await selectVersion(adapters.connection)).toBe(2);
    expect(await listFileNames(adapters.snapshots)).toEqual([]);
  });
});

describe('a database that will not open', () => {
  const CORRUPT_BYTES = new Uint8Array(4096).fill(7);
  let services;

  beforeEach(async () => {
    services = await createBackedUpServices();
    services.adapters.connection.importBytes(CORRUPT_BYTES.slice());
    await expect(services.restartApp()).rejects.toThrow('not a database');
  });

  it('can be replaced by a backup', async () => {
    await recoverDatabase(services.adapters, (await listStoredSnapshots(services))[0]);

    expect(await listNoteTitles(await services.restartApp())).toEqual(['First']);
  });

  it('is kept when it is replaced', async () => {
    await recoverDatabase(services.adapters, (await listStoredSnapshots(services))[0]);

    expect(await services.adapters.snapshots.listFiles()).toMatchObject([{ sizeBytes: 4096 }]);
  });

  it('can be shared', async () => {
    await shareDatabaseFile(services.adapters);

    const [{ blob }] = services.adapters.fileSharing.sharedFiles;
    expect(new Uint8Array(await blob.arrayBuffer())).toEqual(CORRUPT_BYTES);
  });
});
