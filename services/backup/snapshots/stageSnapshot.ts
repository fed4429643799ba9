import { prepareSnapshotForUse } from '@/repositories/backup/checkSnapshot';
import { BackupDirectoryError } from '@/shared/domain/backup/backupDirectoryError';
import { createCorruptBackupError } from '@/shared/domain/backup/backupErrors';
import type { RecordCounts } from '@/shared/domain/backup/backupFormat';
import { matchesChecksum, parseSnapshotName } from '@/shared/domain/backup/snapshotName';
import type { InputFile } from '@/shared/types/files';
import type { ProgressOptions } from '@/shared/types/progress';
import { UserError } from '@/shared/utils/errors';

import type { StoredSnapshot } from './listSnapshots';
import {
  createTemporaryName,
  deleteTemporaryFile,
  withConnection,
  type SnapshotAdapters,
} from './temporaryFiles';
import { verifySnapshot } from './verifySnapshot';

export type SnapshotLocation = Pick<StoredSnapshot, 'name' | 'location'>;

/** A checked and migrated copy of a snapshot, in a temporary file that the caller deletes. */
interface StagedSnapshot {
  stagedName: string;
  counts: RecordCounts;
  /** Null if the file was renamed. */
  createdAt: number | null;
}

async function copySource(
  { snapshots, backupDirectory }: SnapshotAdapters,
  source: SnapshotLocation | InputFile,
  stagedName: string,
): Promise<void> {
  if (!('location' in source)) {
    return snapshots.importFile(source, stagedName);
  }
  if (source.location === 'phone') {
    return snapshots.copyFile(source.name, stagedName);
  }
  await backupDirectory.readFile(source.name, stagedName).catch((error: unknown) => {
    const isUnreachable = error instanceof BackupDirectoryError && error.code !== 'diskFull';
    throw isUnreachable
      ? new UserError('Daystride can’t open the backup folder. Choose it again in Backups.')
      : error;
  });
}

/** Changes neither the source nor the live data. Throws a `UserError` for an unusable file. */
export async function stageSnapshot(
  adapters: SnapshotAdapters,
  source: SnapshotLocation | InputFile,
  { signal, onProgress }: ProgressOptions = {},
): Promise<StagedSnapshot> {
  const stagedName = createTemporaryName(adapters);
  try {
    await copySource(adapters, source, stagedName);
    onProgress?.(0.5);
    const name = 'location' in source ? source.name : await source.readName();
    const digest = await adapters.snapshots.computeDigest(stagedName);
    const counts = await verifySnapshot(adapters, stagedName);
    // This comes second, because the checks above name a more exact cause.
    if (!matchesChecksum(name, digest)) {
      throw createCorruptBackupError('it has changed since it was made');
    }
    await withConnection(adapters.snapshots, stagedName, (connection) =>
      prepareSnapshotForUse(connection, adapters.clock.getTime()),
    );
    signal?.throwIfAborted();
    return { stagedName, counts, createdAt: parseSnapshotName(name)?.createdAt ?? null };
  } catch (error) {
    await deleteTemporaryFile(adapters, stagedName);
    throw error;
  }
}
