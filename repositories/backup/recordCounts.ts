import { TABLE_GROUPS } from '@/repositories/database';
import { defineQuery } from '@/repositories/defineQuery';
import { COUNTED_ENTITY_NAMES, type RecordCounts } from '@/shared/domain/backup/backupFormat';

import type { Reader } from '../database';
import { SELECT_POINT_COUNT } from '../runs/runPoints';
import { ENTITIES, ENTITY_NAMES } from './entities';

export async function countAllRecords(reader: Reader): Promise<number> {
  const terms = ENTITY_NAMES.map((name) =>
    name === 'RunPoint' ? `(${SELECT_POINT_COUNT})` : `(SELECT count(*) FROM ${name})`,
  );
  const row = await reader.getFirst<{ count: number }>(`SELECT ${terms.join(' + ')} AS count`);
  return row?.count ?? 0;
}

export async function selectRecordCounts(reader: Reader): Promise<RecordCounts> {
  const columns = COUNTED_ENTITY_NAMES.map((name) => {
    // Without a condition SQLite counts a table page by page, so deleted tasks are subtracted.
    const deletedCount =
      name === 'Task' ? '(SELECT count(*) FROM Task WHERE deletedAt NOTNULL)' : 0;
    return `(SELECT count(*) FROM ${name}) - ${deletedCount} AS ${name}`;
  });
  return (await reader.getFirst(`SELECT ${columns.join()}`)) as RecordCounts;
}

export const loadRecordCounts = defineQuery(TABLE_GROUPS, ({ database }) =>
  database.read(selectRecordCounts),
);

/** False for a new or erased app, whatever its settings are. */
export const loadHasRecords = defineQuery(TABLE_GROUPS, async ({ database }): Promise<boolean> => {
  const conditions = ENTITY_NAMES.filter((name) => name !== 'Settings').map(
    (name) => `EXISTS (SELECT 1 FROM ${ENTITIES[name].tableName})`,
  );
  const sql = `SELECT 1 WHERE ${conditions.join(' OR ')}`;
  return (await database.read((reader) => reader.getFirst(sql))) !== null;
});
