import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addSampleRecords } from '@/dev/testing/addSampleRecords';
import { createBackupFile } from '@/dev/testing/backupFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { selectAllRows } from '@/dev/testing/selectAllRows';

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

async function selectMap(services, sql) {
  return new Map((await selectRows(services, sql)).map(Object.values));
}

/**
 * Returns every row of every table in storage order, without what a restore sets anew: a run's
 * integer key and a handle are replaced by the id that they stand for, and `lastExportAt` and the
 * handles of deleted records are left out.
 */
export async function dumpTables(services) {
  const categoryIds = await selectMap(services, 'SELECT handle, categoryId FROM CategoryHandle');
  const idsByColumn = {
    runKey: await selectMap(services, 'SELECT key, id FROM Run'),
    lifeAreaHandle: await selectMap(services, 'SELECT handle, lifeAreaId FROM LifeAreaHandle'),
    categoryHandle: categoryIds,
    activityCategoryHandle: categoryIds,
  };
  const resolveColumn = ([column, value]) => [
    column,
    idsByColumn[column]?.has(value) ? idsByColumn[column].get(value) : value,
  ];
  const tables = {};
  for (const name of await listTableNames(services)) {
    const rows = await selectRows(services, `SELECT * FROM ${name}`);
    tables[name] = rows
      .filter(({ handle, lifeAreaId, categoryId }) => handle === (lifeAreaId ?? categoryId))
      .map(({ key, lastExportAt, ...row }) =>
        Object.fromEntries(Object.entries(row).map(resolveColumn)),
      );
  }
  return tables;
}

export async function listNonEmptyTables(services) {
  const tables = await selectAllRows(services.adapters.connection);
  return Object.keys(tables).filter((name) => tables[name].length > 0);
}
