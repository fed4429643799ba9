import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';
import { createGeneratedDatabase } from '@/dev/testing/createGeneratedDatabase';
import { runTransaction } from '@/repositories/database';
import type { Row } from '@/repositories/defineTable';
import { migrateDatabase } from '@/repositories/migrations/migrateDatabase';
import { VERSION_1_SQL } from '@/repositories/migrations/version1';
import { createPlaceholders } from '@/repositories/records';
import type { SqlExecutor } from '@/shared/types/sqlConnection';

import type { GeneratorOptions } from './generateData';

async function selectNames(connection: SqlExecutor, sql: string): Promise<string[]> {
  return (await connection.getAllAsync<{ name: string }>(sql, [])).map(({ name }) => name);
}

/** Copies the version 1 columns of a table, and skips the rows that version 1 cannot hold. */
async function copyTable(source: SqlExecutor, target: SqlExecutor, tableName: string) {
  const columns = await selectNames(target, `SELECT name FROM pragma_table_info('${tableName}')`);
  // A handle equals the id of the area or category that created it.
  const sourceColumns = columns.map((name) => name.replace(/Handle$/, 'Id'));
  const rows = await source.getAllAsync<Row>(
    `SELECT ${sourceColumns.join()} FROM ${tableName}`,
    [],
  );
  const insertSql = `INSERT OR IGNORE INTO ${tableName} (${columns.join()})
    VALUES (${createPlaceholders(columns.length)})`;
  for (const row of rows) {
    await target.runAsync(insertSql, Object.values(row));
  }
}

/** Returns the file of a version 1 database with generated data. */
export async function createVersion1Database(options: GeneratorOptions): Promise<Uint8Array> {
  const source = await openSqlJsConnection(await createGeneratedDatabase(options));
  const target = await openSqlJsConnection();
  await migrateDatabase(target, { migrations: [[VERSION_1_SQL]] });
  // Triggers fill the handle tables.
  const tableNames = await selectNames(
    target,
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE '%Handle'",
  );
  await runTransaction(target, async () => {
    await target.execAsync('PRAGMA defer_foreign_keys = ON');
    for (const tableName of tableNames) {
      await copyTable(source, target, tableName);
    }
    // The occurrences of a skipped series stay as single tasks.
    await target.execAsync(`UPDATE Task SET seriesId = NULL, occurrenceDate = NULL
      WHERE seriesId NOT IN (SELECT id FROM RepeatSeries)`);
  });
  const databaseBytes = target.exportBytes();
  source.close();
  target.close();
  return databaseBytes;
}
