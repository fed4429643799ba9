import type { Adapters } from '@/shared/types/adapters';
import type { SnapshotConnection, SnapshotStore } from '@/shared/types/backupStorage';
import { logError } from '@/shared/utils/errors';

/** What snapshots need. It excludes the database, so they also work when that will not open. */
export type SnapshotAdapters = Pick<
  Adapters,
  'snapshots' | 'backupDirectory' | 'backupStateStorage' | 'clock' | 'generateId'
>;

const TEMPORARY_PREFIX = 'temporary-';

export function createTemporaryName({ generateId }: SnapshotAdapters): string {
  return `${TEMPORARY_PREFIX}${generateId()}`;
}

/** Logs a failure, because the next launch deletes the file. */
export function deleteTemporaryFile({ snapshots }: SnapshotAdapters, name: string): Promise<void> {
  return snapshots.deleteFile(name).catch(logError);
}

export async function withTemporaryFile<Result>(
  adapters: SnapshotAdapters,
  body: (name: string) => Promise<Result>,
): Promise<Result> {
  const name = createTemporaryName(adapters);
  try {
    return await body(name);
  } finally {
    await deleteTemporaryFile(adapters, name);
  }
}

export async function withConnection<Result>(
  snapshots: SnapshotStore,
  name: string,
  body: (connection: SnapshotConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await snapshots.openDatabase(name);
  try {
    return await body(connection);
  } finally {
    await connection.closeAsync();
  }
}

/** Creates the store, and deletes the temporary files that a killed process left in it. */
export async function prepareSnapshotStore(snapshots: SnapshotStore): Promise<void> {
  await snapshots.createDirectory();
  for (const { name } of await snapshots.listFiles()) {
    if (name.startsWith(TEMPORARY_PREFIX)) {
      await snapshots.deleteFile(name);
    }
  }
}
