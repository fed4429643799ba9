import { createTestServices } from '@/dev/testing/createTestServices';
import { writeNote } from '@/dev/testing/noteRecords';

import { eraseAllData } from '../eraseAllData';
import {
  createBackedUpServices,
  enableBackups,
  listDirectoryNames,
  listFileNames,
  listNoteTitles,
  listStoredSnapshots,
  restoreSource,
  returnAfterHours,
} from './snapshotSupport';

const SECONDS_PER_DAY = 86_400;

let services;

beforeEach(async () => {
  services = await createBackedUpServices();
});

afterEach(() => jest.restoreAllMocks());

function getState() {
  return services.backups.state.getState();
}

async function writeForDays(dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    await writeNote(services, { title: `Day ${dayIndex}` });
    await returnAfterHours(services, 24);
  }
}

describe('the schedule', () => {
  it('backs up when the directory is chosen', async () => {
    const [name] = await listDirectoryNames(services);

    expect(getState().lastBackup).toEqual({
      name,
      createdAt: Date.UTC(2027, 0, 11, 9),
      recordCount: 1,
    });
  });

  it('stays off if the picker is canceled', async () => {
    services = await createTestServices();
    services.adapters.backupDirectory.state.setState({ pickedName: null });

    await enableBackups(services);

    expect(getState()).toMatchObject({ directoryName: null, isEnabled: false });
  });

  it.each([
    ['a change on the same day', true, 2, 1],
    ['a change on the next day', true, 24, 2],
    ['no change on the next day', false, 24, 1],
  ])('after %s (%s, %i h), has %i backups', async (_, hasChange, hourCount, expectedCount) => {
    if (hasChange) {
      await writeNote(services, { title: 'Second' });
    }

    await returnAfterHours(services, hourCount);

    expect(await listDirectoryNames(services)).toHaveLength(expectedCount);
  });

  it('backs up at launch a change that an earlier process made', async () => {
    await writeNote(services, { title: 'Second' });
    // The earlier process is gone, so it writes no backup of its own.
    void services.backups.runExclusively(() => new Promise(() => undefined));
    services.clock.advanceSeconds(SECONDS_PER_DAY);

    services = await services.restartApp();
    await services.backups.waitUntilIdle();

    expect(getState().lastBackup.recordCount).toBe(2);
  });

  it('lets a write commit during a backup, and backs it up the next day', async () => {
    const { backupDirectory } = services.adapters;
    const { writeFile } = backupDirectory;
    jest.spyOn(backupDirectory, 'writeFile').mockImplementationOnce(async (...args) => {
      await writeNote(services, { title: 'Second' });
      await writeFile(...args);
    });
    await services.backups.backUpNow();

    await returnAfterHours(services, 24);

    expect(getState().lastBackup.recordCount).toBe(2);
  });

  it('waits for the end of a run', async () => {
    await returnAfterHours(services, 14.9);
    await services.recorder.startRun({ mode: 'open' });

    await returnAfterHours(services, 0.2);

    expect(await listDirectoryNames(services)).toHaveLength(1);
  });

  it('writes nothing while it is switched off', async () => {
    await services.backups.setEnabled(false);

    await writeForDays(1);

    expect(await listDirectoryNames(services)).toHaveLength(1);
  });

  it('replaces a last backup that someone deleted, although nothing changed', async () => {
    await services.adapters.backupDirectory.deleteFile(getState().lastBackup.name);

    await returnAfterHours(services, 24);

    expect(await listDirectoryNames(services)).toHaveLength(1);
  });
});

describe('pruning', () => {
  it('keeps the last 7 days of 10 in one month', async () => {
    await writeForDays(9);

    const dates = (await listDirectoryNames(services)).map((name) => name.slice(25, 27));
    expect(dates).toEqual(['14', '15', '16', '17', '18', '19', '20']);
  });

  it('leaves the files that it did not write', async () => {
    const otherNames = ['taxes.pdf', 'daystride-backup-2027-01-12T080000Z-00000000.sqlite'];
    for (const name of otherNames) {
      await services.adapters.backupDirectory.files.writeBytes(name, Uint8Array.of(1));
    }

    await writeForDays(9);

    expect(await listDirectoryNames(services)).toEqual(expect.arrayContaining(otherNames));
  });

  it('leaves the backups from before an erase', async () => {
    const { name } = getState().lastBackup;
    await eraseAllData(services);
    await enableBackups(services);

    await writeForDays(9);

    expect(await listDirectoryNames(services)).toContain(name);
  });

  it('leaves the backups from before the data was lost', async () => {
    const { name } = getState().lastBackup;
    await services.adapters.connection.execAsync('DELETE FROM Note');
    await returnAfterHours(services, 1);

    await writeForDays(9);

    expect(await listDirectoryNames(services)).toContain(name);
  });

  it('writes no backup of an empty app', async () => {
    services = await createTestServices();

    await enableBackups(services);

    expect(await listDirectoryNames(services)).toEqual([]);
  });
});

describe('a failure', () => {
  it.each(['directoryMissing', 'accessDenied', 'diskFull'])(
    'is reported as %s, and leaves only the previous backup',
    async (errorCode) => {
      const { lastBackup } = getState();
      services.adapters.backupDirectory.state.setState({ errorCode });

      await writeForDays(1);

      expect(getState()).toMatchObject({ failureCode: errorCode, lastBackup });
      expect(await listDirectoryNames(services)).toEqual([lastBackup.name]);
    },
  );

  it('is reported although the state cannot be stored', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const error = new Error('database or disk is full');
    jest.spyOn(services.adapters.backupStateStorage, 'writeText').mockRejectedValue(error);

    await writeForDays(1);

    expect(getState().failureCode).toBe('diskFull');
  });

  it('is reported if the file reads back differently', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { files } = services.adapters.backupDirectory;
    const { writeBytes } = files;
    jest
      .spyOn(files, 'writeBytes')
      .mockImplementation((name, bytes) => writeBytes(name, bytes.slice().fill(7, -1)));

    await writeForDays(1);

    expect(getState().failureCode).toBe('unknown');
    expect(await listDirectoryNames(services)).toHaveLength(1);
  });

  it('ends at the next return to the foreground once its cause has gone', async () => {
    services.adapters.backupDirectory.state.setState({ errorCode: 'diskFull' });
    await writeForDays(1);
    services.adapters.backupDirectory.state.setState({ errorCode: null });

    await returnAfterHours(services, 1);

    expect(getState()).toMatchObject({ failureCode: null, lastBackup: { recordCount: 2 } });
  });
});

describe('an erase', () => {
  it('stops automatic backups across a restart', async () => {
    await eraseAllData(services);

    services = await services.restartApp();

    expect(getState()).toMatchObject({ isEnabled: false, directoryName: null, lastBackup: null });
  });

  it('removes the safety copies', async () => {
    await restoreSource(services, (await listStoredSnapshots(services))[0]);
    expect(await listFileNames(services.adapters.snapshots)).toHaveLength(1);

    await eraseAllData(services);

    expect(await listFileNames(services.adapters.snapshots)).toEqual([]);
  });

  it('leaves a backup that restores the data', async () => {
    await eraseAllData(services);
    await enableBackups(services);

    await restoreSource(services, (await listStoredSnapshots(services))[0]);

    expect(await listNoteTitles(services)).toEqual(['First']);
  });
});
