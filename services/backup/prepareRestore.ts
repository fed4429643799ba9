import type { RecordCounts } from '@/shared/domain/backup/backupFormat';
import type { InputFile } from '@/shared/types/files';
import type { ProgressOptions } from '@/shared/types/progress';

import type { Services } from '../createServices';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';
import { stageSnapshot, type SnapshotLocation } from './snapshots/stageSnapshot';
import { deleteTemporaryFile } from './snapshots/temporaryFiles';

const SQLITE_SIGNATURE = 'SQLite format 3';

/** A backup that has been checked, and waits for the user's decision. */
export interface PreparedRestore {
  /** Null for a snapshot whose file was renamed. */
  createdAt: number | null;
  counts: RecordCounts;
  /** Replaces all data in one commit. Call it through `applyRestore`. */
  replaceData(options: ProgressOptions): Promise<void>;
  deleteCopies(): Promise<void>;
}

async function isSqliteFile(file: InputFile): Promise<boolean> {
  const bytes = await file.readBytes(0, SQLITE_SIGNATURE.length);
  return new TextDecoder().decode(bytes) === SQLITE_SIGNATURE;
}

async function prepareSnapshot(
  { database, adapters, backups }: Services,
  source: SnapshotLocation | InputFile,
  options?: ProgressOptions,
): Promise<PreparedRestore> {
  const { stagedName, counts, createdAt } = await stageSnapshot(adapters, source, options);
  return {
    createdAt,
    counts,
    replaceData({ onProgress }) {
      onProgress?.(0.5);
      return database.replaceContent(() => adapters.snapshots.overwriteLiveDatabase(stagedName));
    },
    // The queue makes this wait for a restore that is still reading the file.
    deleteCopies: () => backups.runExclusively(() => deleteTemporaryFile(adapters, stagedName)),
  };
}

/** Checks a stored snapshot, or a picked snapshot or JSON export. Changes nothing. */
export async function prepareRestore(
  services: Services,
  source: SnapshotLocation | InputFile,
  options?: ProgressOptions,
): Promise<PreparedRestore> {
  if ('location' in source || (await isSqliteFile(source))) {
    return prepareSnapshot(services, source, options);
  }
  const { exportedAt, counts } = await readBackup(source, options);
  return {
    createdAt: exportedAt,
    counts,
    replaceData: (replaceOptions) => restoreBackup(services, source, replaceOptions),
    deleteCopies: () => Promise.resolve(),
  };
}
