import { filterSnapshots, type SnapshotInfo } from '@/shared/domain/backup/snapshotName';
import type { StoredFile } from '@/shared/types/backupStorage';

import { getFailureCode } from '../automatic/getFailureCode';
import type { BackupFailureCode, BackupState } from '../automatic/backupState';
import type { SnapshotAdapters } from './temporaryFiles';

export interface StoredSnapshot extends SnapshotInfo, StoredFile {
  location: 'directory' | 'phone';
}

export interface SnapshotList {
  /** Newest first. */
  snapshots: StoredSnapshot[];
  /** Why the backups in the directory are absent from the list. */
  directoryFailureCode: BackupFailureCode | null;
}

/** Lists the safety copies, and the backups that any install wrote to the directory. */
export async function listSnapshots(
  { snapshots, backupDirectory }: SnapshotAdapters,
  { directoryName, pendingName }: Pick<BackupState, 'directoryName' | 'pendingName'>,
): Promise<SnapshotList> {
  const phoneFiles = await snapshots.listFiles();
  let directoryFiles: StoredFile[] = [];
  let directoryFailureCode: BackupFailureCode | null = null;
  try {
    directoryFiles = directoryName === null ? [] : await backupDirectory.listFiles();
  } catch (error) {
    directoryFailureCode = getFailureCode(error);
  }
  const files = [
    ...phoneFiles.map((file) => ({ ...file, location: 'phone' as const })),
    ...directoryFiles.map((file) => ({ ...file, location: 'directory' as const })),
  ];
  return {
    snapshots: filterSnapshots(files.filter(({ name }) => name !== pendingName)),
    directoryFailureCode,
  };
}
