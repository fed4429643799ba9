import {
  COUNTED_ENTITY_NAMES,
  ENTITY_NAMES,
  type RecordCounts,
} from '@/shared/domain/backup/backupFormat';

import type { Reader, RepositoryContext } from '../database';

export async function countAllRecords(reader: Reader): Promise<number> {
  const terms = ENTITY_NAMES.map((name) => `(SELECT count(*) FROM ${name})`);
  const row = await reader.getFirst<{ count: number }>(`SELECT ${terms.join(' + ')} AS count`);
  return row?.count ?? 0;
}

export function loadRecordCounts({ database }: RepositoryContext): Promise<RecordCounts> {
  const columns = COUNTED_ENTITY_NAMES.map((name) => {
    const condition = name === 'Task' ? 'WHERE deletedAt IS NULL' : '';
    return `(SELECT count(*) FROM ${name} ${condition}) AS ${name}`;
  });
  return database.read(
    async (reader) => (await reader.getFirst(`SELECT ${columns.join()}`)) as RecordCounts,
  );
}
