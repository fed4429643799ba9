import { RECORD_SCHEMAS, type EntityName } from '@/shared/domain/backup/backupFormat';

import type { Reader } from '../database';
import { TABLE_MAPPINGS, type Row } from './tableMappings';

const POINT_PAGE_SIZE = 2000;
// Small, because a row can hold a long text.
const DEFAULT_PAGE_SIZE = 200;

async function selectRunIdsByKey(reader: Reader): Promise<Map<number, string>> {
  const runs = await reader.getAll<{ key: number; id: string }>('SELECT key, id FROM Run');
  return new Map(runs.map(({ key, id }) => [key, id]));
}

function selectRowsAfter(reader: Reader, entityName: EntityName, previousRow: Row | undefined) {
  const { keyColumns, exportColumns = '*' } = TABLE_MAPPINGS[entityName];
  const keyValues = previousRow ? keyColumns.map((column) => previousRow[column] ?? null) : [];
  const placeholders = keyValues.map(() => '?').join();
  const condition = previousRow ? `WHERE (${keyColumns.join()}) > (${placeholders})` : '';
  const columns = keyColumns.includes('rowid') ? `rowid, ${exportColumns}` : exportColumns;
  return reader.getAll<Row>(
    `SELECT ${columns} FROM ${entityName} ${condition} ORDER BY ${keyColumns.join()} LIMIT ?`,
    [...keyValues, entityName === 'RunPoint' ? POINT_PAGE_SIZE : DEFAULT_PAGE_SIZE],
  );
}

/** Passes every record of one entity to `handlePage`, in non-empty pages ordered by key. */
export async function selectRecordPages(
  reader: Reader,
  entityName: EntityName,
  handlePage: (records: object[]) => Promise<void>,
): Promise<void> {
  const { toFields } = TABLE_MAPPINGS[entityName];
  const fieldNames = Object.keys(RECORD_SCHEMAS[entityName].entries);
  const runIdsByKey = await selectRunIdsByKey(reader);

  function toRecord(row: Row): object {
    const mappedFields = toFields?.(row, runIdsByKey);
    const record: Record<string, unknown> = {};
    for (const fieldName of fieldNames) {
      record[fieldName] = mappedFields?.[fieldName] ?? row[fieldName];
    }
    return record;
  }

  let rows = await selectRowsAfter(reader, entityName, undefined);
  while (rows.length > 0) {
    await handlePage(rows.map(toRecord));
    rows = await selectRowsAfter(reader, entityName, rows.at(-1));
  }
}
