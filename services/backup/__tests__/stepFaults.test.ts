import { createBackupFile, exportBlob } from '@/dev/testing/backupFiles';
import { writeNote } from '@/dev/testing/noteRecords';

import {
  createBackedUpServices,
  listDirectoryNames,
  listFileNames,
  listNoteTitles,
  listStoredSnapshots,
  restoreSource,
  returnAfterHours,
} from './snapshotSupport';

const ALL_TITLES = ['First', 'Second'];

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

/** Each takes the step's own call, and a function that never returns, as a killed process does. */
const FAULTS = {
  fails: () => Promise.reject(new Error('Injected I/O error')),
  'is killed before it': (_runStep, kill) => kill(),
  'is killed after it': (runStep, kill) => runStep().then(kill),
};

/**
 * Runs `job` with `fault` at the storage call number `stepIndex`, until it settles or is killed.
 * Resolves to false if the job has fewer steps.
 */
async function runWithFault({ adapters }, job, stepIndex, fault) {
  const { snapshots, backupDirectory, backupStateStorage } = adapters;
  let stepCount = 0;
  let kill;
  const killed = new Promise((resolve) => {
    kill = () => new Promise(() => resolve());
  });
  const spies = [snapshots, backupDirectory, backupStateStorage].flatMap((adapter) =>
    Object.entries(adapter)
      .filter(([, member]) => typeof member === 'function')
      .map(([name, method]) =>
        jest.spyOn(adapter, name).mockImplementation((...args) => {
          stepCount += 1;
          return stepCount === stepIndex + 1 ? fault(() => method(...args), kill) : method(...args);
        }),
      ),
  );
  await Promise.race([Promise.allSettled([job()]), killed]);
  spies.forEach((spy) => spy.mockRestore());
  return stepCount > stepIndex;
}

/** Calls `checkStep` with each step index in turn, until it reports that there is no such step. */
async function checkEachStep(checkStep) {
  let stepIndex = 0;
  while (await checkStep(stepIndex)) {
    stepIndex += 1;
  }
  expect(stepIndex).toBeGreaterThan(3);
}

async function createChangedServices() {
  const services = await createBackedUpServices();
  const [backup] = await listStoredSnapshots(services);
  const jsonFile = createBackupFile(await exportBlob(services));
  await writeNote(services, { title: 'Second' });
  return { services, backup, jsonFile };
}

async function relaunchApp(services) {
  const relaunchedServices = await services.restartApp();
  await relaunchedServices.backups.waitUntilIdle();
  return relaunchedServices;
}

describe.each(Object.entries(FAULTS))('when any one step %s', (_, fault) => {
  it('a backup keeps the data and the previous backup, and a relaunch completes it', () =>
    checkEachStep(async (stepIndex) => {
      const { services } = await createChangedServices();
      // Tomorrow's backup prunes the first of today's two, so that pruning is one of the steps.
      await returnAfterHours(services, 1);
      await services.backups.backUpNow();
      const previousName = services.backups.state.getState().lastBackup.name;
      await writeNote(services, { title: 'Third' });

      const job = () => returnAfterHours(services, 24);
      const hasStep = await runWithFault(services, job, stepIndex, fault);

      expect(await listDirectoryNames(services)).toContain(previousName);
      const relaunched = await relaunchApp(services);
      expect(await listNoteTitles(relaunched)).toEqual([...ALL_TITLES, 'Third']);
      expect(relaunched.backups.state.getState().lastBackup.recordCount).toBe(3);
      expect(await listDirectoryNames(relaunched)).toContain(previousName);
      expect(await listFileNames(relaunched.adapters.snapshots)).toEqual([]);
      return hasStep;
    }));

  it.each(['backup', 'jsonFile'])('a restore of the %s keeps the data or its safety copy', (key) =>
    checkEachStep(async (stepIndex) => {
      const { services, ...sources } = await createChangedServices();

      const job = () => restoreSource(services, sources[key]);
      const hasStep = await runWithFault(services, job, stepIndex, fault);

      const relaunched = await relaunchApp(services);
      const safetyCopy = (await listStoredSnapshots(relaunched)).find(
        ({ kind }) => kind === 'restore',
      );
      if (safetyCopy) {
        expect([['First'], ALL_TITLES]).toContainEqual(await listNoteTitles(relaunched));
        await restoreSource(relaunched, safetyCopy);
      }
      expect(await listNoteTitles(relaunched)).toEqual(ALL_TITLES);
      await restoreSource(relaunched, sources.backup);
      expect(await listNoteTitles(relaunched)).toEqual(['First']);
      return hasStep;
    }),
  );
});

it('neither lists nor keeps the partial file of a killed backup', async () => {
  const { services, backup } = await createChangedServices();
  const { backupDirectory } = services.adapters;
  await services.backups.setEnabled(false);
  await new Promise((resolve) => {
    jest.spyOn(backupDirectory, 'writeFile').mockImplementationOnce(async (name) => {
      await backupDirectory.files.writeBytes(name, Uint8Array.of(1));
      await new Promise(() => resolve());
    });
    void services.backups.backUpNow();
  });
  const [, partialName] = await listDirectoryNames(services);

  const relaunched = await relaunchApp(services);

  expect(await listStoredSnapshots(relaunched)).toEqual([backup]);
  await relaunched.backups.backUpNow();
  expect(await listDirectoryNames(relaunched)).not.toContain(partialName);
});
