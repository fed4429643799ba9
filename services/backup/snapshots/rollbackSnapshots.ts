import {
  migrateDatabase,
  MIGRATIONS,
  selectDatabaseVersion,
} from '@/repositories/migrations/migrateDatabase';
import { isDiskFullError } from '@/repositories/sqliteErrors';
import { createSnapshotName, filterSnapshots } from '@/shared/domain/backup/snapshotName';
import type { SqlExecutor } from '@/shared/types/sqlConnection';
import { logError } from '@/shared/utils/errors';

import { withTemporaryFile, type SnapshotAdapters } from './temporaryFiles';

// A user who looks for the right backup restores several in a row, and may then want the first state.
const KEPT_COUNTS = { restore: 5, migration: 1 };

type RollbackKind = keyof typeof KEPT_COUNTS;

/** Copies the live database, and resolves to the name, which the copy gets only once it is whole. */
export function createRollbackSnapshot(
  adapters: SnapshotAdapters,
  kind: RollbackKind,
): Promise<string> {
  const { snapshots, clock, generateId } = adapters;
  const name = createSnapshotName(kind, clock.getTime(), generateId());
  return withTemporaryFile(adapters, async (temporaryName) => {
    await snapshots.copyLiveDatabase(temporaryName);
    await snapshots.renameFile(temporaryName, name);
    return name;
  });
}

/** Deletes the oldest copies of `kind`. `latestName` stays, whatever the clock read for it. */
export async function pruneRollbackSnapshots(
  { snapshots }: SnapshotAdapters,
  kind: RollbackKind,
  latestName: string,
): Promise<void> {
  const earlierSnapshots = filterSnapshots(await snapshots.listFiles()).filter(
    (snapshot) => snapshot.kind === kind && snapshot.name !== latestName,
  );
  for (const { name } of earlierSnapshots.slice(KEPT_COUNTS[kind] - 1)) {
    await snapshots.deleteFile(name);
  }
}

/** Migrates the live database. A migration is one transaction, so it needs no copy to go ahead. */
export async function migrateWithRollbackSnapshot(
  connection: SqlExecutor,
  adapters: SnapshotAdapters,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const version = await selectDatabaseVersion(connection);
  if (version === 0 || version >= MIGRATIONS.length) {
    return migrateDatabase(connection);
  }
  onProgress(0);
  const name = await createRollbackSnapshot(adapters, 'migration').catch(logError);
  if (name) {
    await pruneRollbackSnapshots(adapters, 'migration', name).catch(logError);
  }
  await migrateDatabase(connection, { onProgress }).catch(async (error: unknown) => {
    if (!name || !isDiskFullError(error)) {
      throw error;
    }
    // The copy may have taken the space that the migration needs.
    await adapters.snapshots.deleteFile(name);
    await migrateDatabase(connection, { onProgress });
  });
}
