import { ENTITY_NAMES, type EntityName } from '@/shared/domain/backup/backupFormat';

import type { Transaction } from '../database';

/** The tables that are not named after an entity, and the entity that each belongs to. */
const ENTITY_NAMES_BY_TABLE: Partial<Record<string, EntityName>> = {
  LifeAreaHandle: 'LifeArea',
  CategoryHandle: 'ExerciseCategory',
  RunPointBlock: 'RunPoint',
};

export function getEntityName(tableName: string): string {
  return ENTITY_NAMES_BY_TABLE[tableName] ?? tableName;
}

export async function deleteAllRows(transaction: Transaction): Promise<void> {
  const rows = await transaction.getAll<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const tableNames = rows.map(({ name }) => name);
  // In reverse, each table is emptied before the tables that it references.
  for (const entityName of [...ENTITY_NAMES].reverse()) {
    for (const tableName of tableNames.filter((name) => getEntityName(name) === entityName)) {
      await transaction.run(`DELETE FROM ${tableName}`);
    }
  }
}
