import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addSampleRecords } from '@/dev/testing/addSampleRecords';
import { createBackupFile } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';

import { restoreBackup } from '../restoreBackup';

export function readFixture(name) {
  return readFileSync(join(__dirname, '../../../fixtures', name));
}

/** Returns the version 1 backup as JSON, after `edit` has changed its parsed form. */
export function editFixture(edit) {
  const backup = JSON.parse(readFixture('backup-v1.json').toString());
  edit(backup);
  return JSON.stringify(backup);
}

export async function createSampleServices() {
  const services = await createTestServices();
  await addSampleRecords(services);
  return services;
}

export function restoreContent(services, content, options?) {
  return restoreBackup(services, createBackupFile(content), options);
}

export function selectRows(services, sql) {
  return services.database.read((reader) => reader.getAll(sql));
}

/** Lists the tables that SQLite has, whatever the backup code knows of. */
export async function listTableNames(services) {
  const tables = await selectRows(services, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  return tables.map((table) => table.name);
}

/**
 * Returns every row of every table in storage order, without the two values that a restore sets:
 * a run's integer key, which is replaced by its id, and `lastExportAt`.
 */
export async function dumpTables(services) {
  const runs = await selectRows(services, 'SELECT key, id FROM Run');
  const runIdsByKey = new Map(runs.map(({ key, id }) => [key, id]));
  const tables = {};
  for (const name of await listTableNames(services)) {
    const rows = await selectRows(services, `SELECT * FROM ${name}`);
    tables[name] = rows.map(({ key, runKey, lastExportAt, ...row }) =>
      runKey === undefined ? row : { ...row, runId: runIdsByKey.get(runKey) },
    );
  }
  return tables;
}

export async function listNonEmptyTables(services) {
  const tables = await dumpTables(services);
  return Object.keys(tables).filter((name) => tables[name].length > 0);
}
