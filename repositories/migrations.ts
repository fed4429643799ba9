import type { SqlExecutor } from '@/shared/types/sqlConnection';
import { UserError } from '@/shared/utils/errors';

import { runTransaction } from './database';
import { DIRECTION_SCHEMA } from './schema/direction';
import { HANDLES_SCHEMA } from './schema/handles';
import { LOG_SCHEMA } from './schema/log';
import { NOTES_SCHEMA } from './schema/notes';
import { PLANNER_SCHEMA } from './schema/planner';
import { RUNS_SCHEMA } from './schema/runs';
import { SETTINGS_SCHEMA } from './schema/settings';

/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. A released entry never changes. */
const MIGRATIONS = [
  [
    DIRECTION_SCHEMA,
    LOG_SCHEMA,
    HANDLES_SCHEMA,
    PLANNER_SCHEMA,
    RUNS_SCHEMA,
    NOTES_SCHEMA,
    SETTINGS_SCHEMA,
  ].join('\n'),
];

// A restore grows the WAL to the size of the data. Without a size limit it would never shrink.
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 4194304; PRAGMA foreign_keys = ON';

/** Configures `connection` and applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: SqlExecutor,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await connection.execAsync(CONNECTION_PRAGMAS);
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new UserError(
      'Your data was saved by a newer version of Daystride. Update the app to open it.',
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index >= storedVersion) {
      await runTransaction(connection, () =>
        connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }
}
