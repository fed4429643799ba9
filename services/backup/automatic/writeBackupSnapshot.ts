import { sumRecordCounts } from '@/shared/domain/backup/backupFormat';
import {
  addChecksum,
  createSnapshotName,
  filterSnapshots,
} from '@/shared/domain/backup/snapshotName';
import { getToday } from '@/shared/domain/timeZone';
import { logError } from '@/shared/utils/errors';

import { withTemporaryFile, type SnapshotAdapters } from '../snapshots/temporaryFiles';
import { verifySnapshot } from '../snapshots/verifySnapshot';
import type { BackupStateStore } from './backupState';
import { listExpiredBackups } from './retention';

async function deleteUnverifiedBackup(adapters: SnapshotAdapters, store: BackupStateStore) {
  const { pendingName } = store.state.getState();
  const files = await adapters.backupDirectory.listFiles();
  const unverifiedFile = files.find(({ name }) => name === pendingName);
  if (unverifiedFile) {
    await adapters.backupDirectory.deleteFile(unverifiedFile.name);
  }
}

/** Checks a new snapshot, writes it to the directory, and reads it back. */
async function writeVerifiedFile(
  adapters: SnapshotAdapters,
  store: BackupStateStore,
  createdAt: number,
) {
  const { snapshots, backupDirectory, generateId } = adapters;
  const baseName = createSnapshotName('backup', createdAt, generateId());
  // A commit from here on may be missing from the snapshot, and sets `hasChanges` again.
  await store.commitChanges({ pendingName: baseName, hasChanges: false });
  const { name, counts, digest } = await withTemporaryFile(adapters, async (snapshotName) => {
    await snapshots.copyLiveDatabase(snapshotName);
    const counts = await verifySnapshot(adapters, snapshotName);
    const digest = await snapshots.computeDigest(snapshotName);
    const name = addChecksum(baseName, digest);
    await store.commitChanges({ pendingName: name });
    await backupDirectory.writeFile(name, snapshotName);
    return { name, counts, digest };
  });
  const storedDigest = await withTemporaryFile(adapters, async (copyName) => {
    await backupDirectory.readFile(name, copyName);
    return snapshots.computeDigest(copyName);
  });
  if (storedDigest !== digest) {
    throw new Error(`Backup ${name} has the digest ${storedDigest}, expected ${digest}`);
  }
  return { name, recordCount: sumRecordCounts(counts) };
}

async function pruneBackups({ backupDirectory, clock }: SnapshotAdapters, store: BackupStateStore) {
  const { verifiedNames } = store.state.getState();
  const files = await backupDirectory.listFiles();
  // A backup that someone deleted must not count as its period's backup.
  const backups = filterSnapshots(files.filter(({ name }) => verifiedNames.includes(name)));
  const expiredNames = listExpiredBackups(backups, getToday(clock), clock.getTimeZone());
  for (const name of expiredNames) {
    await backupDirectory.deleteFile(name);
  }
  const keptNames = backups.map(({ name }) => name).filter((name) => !expiredNames.includes(name));
  await store.commitChanges({ verifiedNames: keptNames });
}

/** Adds one verified backup to the directory, and only then prunes the older ones. */
export async function writeBackupSnapshot(
  adapters: SnapshotAdapters,
  store: BackupStateStore,
): Promise<void> {
  await deleteUnverifiedBackup(adapters, store);
  const createdAt = adapters.clock.getTime();
  const { name, recordCount } = await writeVerifiedFile(adapters, store, createdAt).catch(
    async (error: unknown) => {
      await deleteUnverifiedBackup(adapters, store).catch(logError);
      throw error;
    },
  );
  await store.commitChanges({
    lastBackup: { name, createdAt, recordCount },
    verifiedNames: [...store.state.getState().verifiedNames, name],
    pendingName: null,
    failureCode: null,
  });
  // The backup is good without this, and the next one prunes again.
  await pruneBackups(adapters, store).catch(logError);
}
