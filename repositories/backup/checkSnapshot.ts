import {
  createCorruptBackupError,
  createNewerVersionError,
  createUnsupportedFormatError,
} from '@/shared/domain/backup/backupErrors';
import type { SqlExecutor } from '@/shared/types/sqlConnection';

import { createTransaction, selectBrokenReference, type Reader } from '../database';
import { migrateDatabase, MIGRATIONS, selectDatabaseVersion } from '../migrations/migrateDatabase';
import { isCorruptionError } from '../sqliteErrors';
import { deleteStaleTimer } from './staleTimer';

const UNREADABLE_CAUSE = 'part of it can’t be read';

/** Version 1 set no `application_id`, so tables that every version has identify the app. */
async function hasDaystrideTables(reader: Reader): Promise<boolean> {
  const tables = await reader.getAll(
    "SELECT name FROM sqlite_schema WHERE name IN ('MantraRead', 'DayFocus')",
  );
  return tables.length === 2;
}

/** Lists names and not SQL text, which ALTER TABLE rewrites differently in some SQLite releases. */
async function describeSchema(reader: Reader): Promise<string> {
  const rows = await reader.getAll(
    `SELECT object.type, object.name, field.name AS columnName
     FROM sqlite_schema AS object LEFT JOIN pragma_table_xinfo(object.name) AS field
     WHERE object.name NOT GLOB 'sqlite_*' ORDER BY object.name, field.cid`,
  );
  return JSON.stringify(rows);
}

async function runChecks(connection: SqlExecutor, emptyConnection: SqlExecutor): Promise<void> {
  const reader = createTransaction(connection);
  const version = await selectDatabaseVersion(connection);
  if (version < 1 || !(await hasDaystrideTables(reader))) {
    throw createUnsupportedFormatError();
  }
  if (version > MIGRATIONS.length) {
    throw createNewerVersionError();
  }
  await migrateDatabase(emptyConnection, { migrations: MIGRATIONS.slice(0, version) });
  if (
    (await describeSchema(reader)) !== (await describeSchema(createTransaction(emptyConnection)))
  ) {
    throw createCorruptBackupError('another program has changed it');
  }
  // Unlike `integrity_check`, this accepts an index that disagrees with its table. The rows are
  // still worth keeping then, and a restore rebuilds every index.
  const result = await reader.getFirst<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (result?.quick_check !== 'ok' || (await selectBrokenReference(reader))) {
    throw createCorruptBackupError(UNREADABLE_CAUSE);
  }
}

/**
 * Throws a `UserError` unless `connection` is a sound database of this or an earlier version.
 * The expected schema is built in `emptyConnection`.
 */
export function checkSnapshot(
  connection: SqlExecutor,
  emptyConnection: SqlExecutor,
): Promise<void> {
  return runChecks(connection, emptyConnection).catch((error: unknown) => {
    throw isCorruptionError(error) ? createCorruptBackupError(UNREADABLE_CAUSE) : error;
  });
}

/** Readies a checked and migrated snapshot to become the live database. */
export async function prepareSnapshotForUse(connection: SqlExecutor, now: number): Promise<void> {
  await connection.execAsync('REINDEX');
  await deleteStaleTimer(createTransaction(connection), now);
}
