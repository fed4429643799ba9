import { addSampleRecords } from '@/dev/testing/addSampleRecords';
import { createBackupFile } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { readFixture } from '@/dev/testing/readFixture';
import { selectAllRows } from '@/dev/testing/selectAllRows';
import { selectRows } from '@/dev/testing/selectRows';

import { restoreBackup } from '../restoreBackup';

/** Returns the version 1 backup as JSON, after `edit` has changed its parsed form. */
export function editFixture(edit, fixtureName = 'backup-v1.json') {
  const backup = JSON.parse(readFixture(fixtureName).toString());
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

/** Lists the tables that SQLite has, whatever the backup code knows of. */
export async function listTableNames(services) {
  const tables = await selectRows(services, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  return tables.map((table) => table.name);
}

async function selectMap(services, sql) {
  return new Map((await selectRows(services, sql)).map(Object.values));
}

/**
 * Returns every row of every table in storage order, without what a restore sets anew: a run's
 * integer key is replaced by its id, and `lastExportAt` is left out.
 */
export async function dumpTables(services) {
  const runIds = await selectMap(services, 'SELECT key, id FROM Run');
  const tables = {};
  for (const name of await listTableNames(services)) {
    const rows = await selectRows(services, `SELECT * FROM ${name}`);
    tables[name] = rows.map(({ key, lastExportAt, ...row }) =>
      'runKey' in row ? { ...row, runKey: runIds.get(row.runKey) } : row,
    );
  }
  // The order of keys in JSON text carries no meaning.
  tables.DeletedRecord.forEach((row) => (row.content = JSON.parse(row.content)));
  return tables;
}

export async function listNonEmptyTables(services) {
  const tables = await selectAllRows(services.adapters.connection);
  return Object.keys(tables).filter((name) => tables[name].length > 0);
}
