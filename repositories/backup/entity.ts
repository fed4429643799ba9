import * as v from 'valibot';

import { idSchema } from '@/shared/domain/fieldSchemas';
import type { SqlValue } from '@/shared/types/sqlConnection';

import type { RecordSchema, Row, Table } from '../defineTable';

type RunIdsByKey = ReadonlyMap<SqlValue | undefined, string>;

export type RunKeyAllocator = (runId: string) => number;

/** One list of a backup file, and the table that stores it. */
export interface Entity<Schema extends RecordSchema = RecordSchema> {
  tableName: string;
  /** Checks one record of the file. */
  schema: Schema;
  /** The first backup version that has this list. Default: 1. */
  sinceVersion?: number;
  /** How many rows an export reads at once, if they can be very large. */
  pageSize?: number;
}

/** An entity with one row for each record. */
export interface RowEntity<Schema extends RecordSchema = RecordSchema> extends Entity<Schema> {
  /** Orders and pages an export. With `rowid`, a restore keeps the order of insertion. */
  orderColumns: readonly string[];
  toRecord(row: Row, runIdsByKey: RunIdsByKey): object;
  /** Returns every stored column. */
  toRow(record: v.InferOutput<Schema>, getRunKey: RunKeyAllocator): Row;
}

/** For a table whose records appear in the file as they are. */
export function createEntity<Schema extends RecordSchema>(table: Table<Schema>): RowEntity<Schema> {
  return {
    tableName: table.name,
    schema: table.schema,
    orderColumns: table.hasRowid ? ['rowid'] : table.keyColumns,
    toRecord: (row) => table.toRecord(row),
    toRow: (record) => table.toRow(record),
  };
}

/** For a table with a `runKey`. That integer is local to one database, so the file has a `runId`. */
export function createRunChildEntity(table: Table): RowEntity {
  return {
    ...createEntity(table),
    schema: v.object({ runId: idSchema, ...table.schema.entries }),
    toRecord: (row, runIdsByKey) => ({
      runId: runIdsByKey.get(row.runKey),
      ...table.toRecord(row),
    }),
    toRow: (record: { runId: string }, getRunKey) => ({
      runKey: getRunKey(record.runId),
      ...table.toRow(record),
    }),
  };
}
