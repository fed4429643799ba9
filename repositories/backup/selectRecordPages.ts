import type { Reader } from '../database';
import { decodePoints } from '../runs/pointBytes';
import { BLOCK_COLUMNS, type BlockRow } from '../runs/runPoints';
import type { Row } from '../defineTable';
import { createPlaceholders } from '../records';
import { ENTITIES, type BackupRecord, type EntityName, type RowEntityName } from './entities';
import type { RowEntity } from './entity';

type PageHandler<Item> = (items: Item[]) => Promise<void>;

/** Limits a selection to the rows that belong to one record. */
export interface RecordScope {
  /** SQL with one parameter, for `recordId`. */
  condition: string;
  recordId: string;
}

interface PagedQuery {
  tableName: string;
  columns: string;
  keyColumns: readonly string[];
  pageSize: number;
  scope?: RecordScope;
}

// Small, because a row can hold a long text.
const ROW_PAGE_SIZE = 200;

const BLOCK_QUERY: PagedQuery = {
  tableName: 'RunPointBlock',
  columns: BLOCK_COLUMNS,
  keyColumns: ['runKey', 'segment', 'windowStart'],
  pageSize: 10,
};

async function selectRunIdsByKey(
  reader: Reader,
  scope?: RecordScope,
): Promise<Map<number, string>> {
  const runs = await reader.getAll<{ key: number; id: string }>(
    `SELECT key, id FROM Run ${scope ? 'WHERE id = ?' : ''}`,
    scope ? [scope.recordId] : [],
  );
  return new Map(runs.map(({ key, id }) => [key, id]));
}

async function selectRowPages<PageRow extends Row>(
  reader: Reader,
  { tableName, columns, keyColumns, pageSize, scope }: PagedQuery,
  handlePage: PageHandler<PageRow>,
): Promise<void> {
  function selectRowsAfter(previousRow: Row | undefined) {
    const keyValues = previousRow ? keyColumns.map((column) => previousRow[column] ?? null) : [];
    const keyCondition = previousRow
      ? `(${keyColumns.join()}) > (${createPlaceholders(keyValues.length)})`
      : 'TRUE';
    return reader.getAll<PageRow>(
      `SELECT ${columns} FROM ${tableName} WHERE ${scope?.condition ?? 'TRUE'} AND ${keyCondition}
       ORDER BY ${keyColumns.join()} LIMIT ?`,
      [...(scope ? [scope.recordId] : []), ...keyValues, pageSize],
    );
  }

  let rows = await selectRowsAfter(undefined);
  while (rows.length > 0) {
    await handlePage(rows);
    rows = await selectRowsAfter(rows.at(-1));
  }
}

async function selectPointPages(
  reader: Reader,
  handlePage: PageHandler<object>,
  scope?: RecordScope,
) {
  const runIdsByKey = await selectRunIdsByKey(reader, scope);

  function toRecords(block: BlockRow): Partial<BackupRecord<'RunPoint'>>[] {
    const runId = runIdsByKey.get(block.runKey);
    // This runs millions of times, and a literal is faster than a spread.
    return decodePoints(block.pointBytes, block.segment).map(
      ({ t, lat, lon, accuracyM, segment }) => ({ runId, t, lat, lon, accuracyM, segment }),
    );
  }

  await selectRowPages<BlockRow>(reader, { ...BLOCK_QUERY, scope }, (rows) =>
    handlePage(rows.flatMap(toRecords)),
  );
}

async function selectMappedPages(
  reader: Reader,
  entityName: RowEntityName,
  handlePage: PageHandler<object>,
  scope?: RecordScope,
) {
  const entity: RowEntity = ENTITIES[entityName];
  const { tableName, orderColumns: keyColumns, pageSize = ROW_PAGE_SIZE } = entity;
  const runIdsByKey = await selectRunIdsByKey(reader, scope);
  // Without the alias, SQLite names the column after an INTEGER PRIMARY KEY.
  const columns = keyColumns.includes('rowid') ? 'rowid AS rowid, *' : '*';
  await selectRowPages(reader, { tableName, columns, keyColumns, pageSize, scope }, (rows) =>
    handlePage(rows.map((row) => entity.toRecord(row, runIdsByKey))),
  );
}

/** Passes every record of one entity to `handlePage`, in non-empty pages ordered by key. */
export function selectRecordPages(
  reader: Reader,
  entityName: EntityName,
  handlePage: PageHandler<object>,
  scope?: RecordScope,
): Promise<void> {
  return entityName === 'RunPoint'
    ? selectPointPages(reader, handlePage, scope)
    : selectMappedPages(reader, entityName, handlePage, scope);
}
