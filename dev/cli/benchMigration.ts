import { parseArgs } from 'node:util';

import { measureMs } from '@/dev/bench/timing';
import { createVersion1Database } from '@/dev/generator/createVersion1Database';
import { DAYS_IN_TEN_YEARS } from '@/dev/generator/generatorContext';
import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';
import { migrateDatabase } from '@/repositories/migrations/migrateDatabase';

import { runCommand } from './runCommand';

/** Times the upgrade of a version 1 database with one year and with ten years of data. */
runCommand(async () => {
  const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });
  const rows = [];
  for (const dayCount of [DAYS_IN_TEN_YEARS / 10, DAYS_IN_TEN_YEARS]) {
    const databaseBytes = await createVersion1Database({ dayCount, seed: Number(values.seed) });
    const connection = await openSqlJsConnection(databaseBytes);
    const migrationMs = await measureMs(() => migrateDatabase(connection));
    connection.close();
    rows.push({ dayCount, migrationMs: Math.round(migrationMs) });
  }
  console.table(rows);
});
