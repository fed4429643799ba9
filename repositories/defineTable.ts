import type * as v from 'valibot';

import type { SqlValue } from '@/shared/types/sqlConnection';

import { getColumnCodec } from './columnCodec';

export type Row = Record<string, SqlValue>;

/** A valibot object schema, with one entry for each stored field. */
export type RecordSchema = v.GenericSchema<object> & { entries: Record<string, v.GenericSchema> };

interface TableOptions<Schema extends RecordSchema> {
  name: string;
  schema: Schema;
  /** The primary key. Default: `id`. */
  keyColumns?: readonly string[];
  /** False for a WITHOUT ROWID table. */
  hasRowid?: boolean;
  /** Returns the stored columns that are not fields, such as a comparison key. */
  deriveColumns?(record: v.InferInput<Schema>): Row;
}

export interface Table<Schema extends RecordSchema = RecordSchema> extends Required<
  TableOptions<Schema>
> {
  /** The fields' columns, as a list for SELECT. */
  columns: string;
  /** Returns the columns of the fields that `fields` defines, and ignores any other property. */
  toColumns(fields: Partial<v.InferOutput<Schema>>): Row;
  /** Like `toColumns`, with the derived columns. */
  toRow(record: v.InferInput<Schema>): Row;
  /** Returns the fields of a row that has all of `columns`. */
  toRecord(row: object): v.InferOutput<Schema>;
}

/** Derives a table's column list and row conversions from the schema that declares its fields. */
export function defineTable<Schema extends RecordSchema>(
  options: TableOptions<Schema>,
): Table<Schema> {
  const fields = Object.entries(options.schema.entries).map(([name, fieldSchema]) => ({
    name,
    codec: getColumnCodec(fieldSchema),
  }));

  function toColumns(record: object): Row {
    const row: Row = {};
    for (const { name, codec } of fields) {
      const value = (record as Record<string, unknown>)[name];
      if (value !== undefined) {
        row[name] = value === null ? null : codec.encode(value);
      }
    }
    return row;
  }

  function toRecord(row: object): v.InferOutput<Schema> {
    const record: Record<string, unknown> = {};
    for (const { name, codec } of fields) {
      const value = (row as Row)[name] ?? null;
      record[name] = value === null ? null : codec.decode(value);
    }
    return record;
  }

  const table: Table<Schema> = {
    keyColumns: ['id'],
    hasRowid: true,
    deriveColumns: () => ({}),
    ...options,
    columns: fields.map(({ name }) => name).join(', '),
    toColumns,
    toRow: (record) => ({ ...toColumns(record), ...table.deriveColumns(record) }),
    toRecord,
  };
  return table;
}
