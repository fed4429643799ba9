import type * as v from 'valibot';

import type { SqlValue } from '@/shared/types/sqlConnection';

import type { Reader, Transaction } from './database';
import type { RecordSchema, Row, Table } from './defineTable';

// Reads and writes of whole records, with the columns that their table declares.

export function createPlaceholders(count: number): string {
  return new Array<string>(count).fill('?').join();
}

function createInsertSql(tableName: string, row: Row): string {
  const columns = Object.keys(row);
  return `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${createPlaceholders(columns.length)})`;
}

/** `clauses` follows the table's name, as in `WHERE date = ? ORDER BY at`. */
export async function selectRecords<Schema extends RecordSchema>(
  reader: Reader,
  table: Table<Schema>,
  clauses: string,
  params?: SqlValue[],
): Promise<v.InferOutput<Schema>[]> {
  const sql = `SELECT ${table.columns} FROM ${table.name} ${clauses}`;
  return (await reader.getAll<Row>(sql, params)).map((row) => table.toRecord(row));
}

export async function selectRecord<Schema extends RecordSchema>(
  reader: Reader,
  table: Table<Schema>,
  id: string | number,
): Promise<v.InferOutput<Schema> | null> {
  return (await selectRecords(reader, table, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function hasRecord(reader: Reader, table: Table, id: string): Promise<boolean> {
  return (await reader.getFirst(`SELECT 1 FROM ${table.name} WHERE id = ?`, [id])) !== null;
}

/** An omitted optional field takes its column's default. Resolves to the new rowid. */
export async function insertRecord<Schema extends RecordSchema>(
  transaction: Transaction,
  table: Table<Schema>,
  record: v.InferInput<Schema>,
): Promise<number> {
  const row = table.toRow(record);
  const outcome = await transaction.run(createInsertSql(table.name, row), Object.values(row));
  return outcome.lastInsertRowId;
}

/** Inserts `record`, or updates the row with its key in the fields that `record` defines. */
export async function upsertRecord<Schema extends RecordSchema>(
  transaction: Transaction,
  table: Table<Schema>,
  record: v.InferInput<Schema>,
): Promise<void> {
  const row = table.toRow(record);
  const assignments = Object.keys(row)
    .filter((column) => !table.keyColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  await transaction.run(
    `${createInsertSql(table.name, row)}
     ON CONFLICT (${table.keyColumns.join()}) DO UPDATE SET ${assignments.join()}`,
    Object.values(row),
  );
}

/**
 * Stores `changes` in the rows that match `condition`, which uses unnumbered parameters. Derived
 * columns stay as they are, so change the fields that they depend on with `upsertRecord`.
 */
export async function updateRecords<Schema extends RecordSchema>(
  transaction: Transaction,
  table: Table<Schema>,
  changes: Partial<v.InferOutput<Schema>>,
  condition: string,
  params: SqlValue[],
): Promise<void> {
  const row = table.toColumns(changes);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  if (assignments.length > 0) {
    const sql = `UPDATE ${table.name} SET ${assignments.join()} WHERE ${condition}`;
    await transaction.run(sql, [...Object.values(row), ...params]);
  }
}
