import type { Transaction } from '../database';

/** Changes stored rows with TypeScript. */
export type RecordUpgrade = (transaction: Transaction) => Promise<void>;

/** SQL, or a function for what SQL cannot compute. */
export type MigrationStep = string | RecordUpgrade;

interface TableRebuild {
  tableName: string;
  /** The new column definitions and table constraints. */
  definition: string;
  /** The columns whose values are copied unchanged. */
  keptColumns: string;
  /** For each other column that needs a value, an expression over the old row. */
  computedColumns?: Record<string, string>;
}

/**
 * Returns the statements that give a rowid table a new definition, as in
 * https://www.sqlite.org/lang_altertable.html#otheralter. Rows keep their rowid. The table's
 * indexes and triggers are dropped with it, so later steps must create them again.
 */
export function rebuildTable(rebuild: TableRebuild): string[] {
  const { tableName, definition, keptColumns, computedColumns = {} } = rebuild;
  const targets = ['rowid', keptColumns, ...Object.keys(computedColumns)];
  const values = ['rowid', keptColumns, ...Object.values(computedColumns)];
  return [
    `CREATE TABLE New${tableName} (${definition}) STRICT`,
    `INSERT INTO New${tableName} (${targets.join()}) SELECT ${values.join()} FROM ${tableName}`,
    `DROP TABLE ${tableName}`,
    `ALTER TABLE New${tableName} RENAME TO ${tableName}`,
  ];
}
