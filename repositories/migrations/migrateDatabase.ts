import { UserError } from '@/shared/utils/errors';
import type { SqlExecutor } from '@/shared/types/sqlConnection';

import { createTransaction, runTransaction, selectBrokenReference } from '../database';
import type { MigrationStep } from './migrationStep';
import { VERSION_1_SQL } from './version1';
import { VERSION_2_STEPS } from './version2';

/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly MigrationStep[][] = [[VERSION_1_SQL], VERSION_2_STEPS];

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A restore grows the WAL to the size of the data. Without a size limit it would never shrink.
  'PRAGMA journal_size_limit = 4194304',
  // In KiB. With the default of 2,000, each keystroke of a search reads years of text from disk.
  'PRAGMA cache_size = -20000',
].join('; ');

interface MigrationOptions {
  migrations?: readonly MigrationStep[][];
  /** Receives the completed fraction of the pending steps. Not called for a new database. */
  onProgress?: (fraction: number) => void;
}

export async function selectDatabaseVersion(connection: SqlExecutor): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

function applyMigration(
  connection: SqlExecutor,
  version: number,
  steps: readonly MigrationStep[],
  onStepStart: () => void,
): Promise<void> {
  const transaction = createTransaction(connection);
  return runTransaction(connection, async () => {
    for (const step of steps) {
      onStepStart();
      await (typeof step === 'string' ? connection.execAsync(step) : step(transaction));
    }
    const reference = await selectBrokenReference(transaction);
    if (reference) {
      throw new Error(
        `Migration ${version} left a row of ${reference.childTable} without its ${reference.parentTable}`,
      );
    }
    await connection.execAsync(`PRAGMA user_version = ${version}`);
  });
}

/** Configures `connection` and applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: SqlExecutor,
  { migrations = MIGRATIONS, onProgress }: MigrationOptions = {},
): Promise<void> {
  await connection.execAsync(CONNECTION_PRAGMAS);
  const storedVersion = await selectDatabaseVersion(connection);
  if (storedVersion > migrations.length) {
    throw new UserError(
      'Your data was saved by a newer version of Daystride. Update the app to open it.',
    );
  }
  const pendingMigrations = migrations.slice(storedVersion);
  const stepCount = pendingMigrations.flat().length;
  let completedStepCount = 0;
  function reportProgress() {
    if (storedVersion > 0) {
      onProgress?.(completedStepCount / stepCount);
    }
    completedStepCount += 1;
  }

  // With foreign keys on, dropping a rebuilt table would run its ON DELETE actions. SQLite ignores
  // this pragma inside a transaction.
  await connection.execAsync('PRAGMA foreign_keys = OFF');
  try {
    for (const [index, steps] of pendingMigrations.entries()) {
      await applyMigration(connection, storedVersion + index + 1, steps, reportProgress);
    }
  } finally {
    await connection.execAsync('PRAGMA foreign_keys = ON');
  }
}
