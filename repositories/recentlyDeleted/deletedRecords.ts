import {
  getExpiryCutoff,
  type DeletedRecordListItem,
} from '@/shared/domain/recentlyDeleted/deletedRecord';

import type { RepositoryContext, TableGroup } from '../database';
import { defineQuery } from '../defineQuery';

/** A deletion is a write to its record's own group. */
export const DELETED_RECORD_GROUPS: readonly TableGroup[] = [
  'recentlyDeleted',
  'notes',
  'tasks',
  'runs',
  'training',
  'meditation',
];

/** Returns what can still be restored, latest deletion first. */
export const loadDeletedRecords = defineQuery(
  DELETED_RECORD_GROUPS,
  ({ database, clock }): Promise<DeletedRecordListItem[]> =>
    database.read((reader) =>
      reader.getAll(
        `SELECT id, entityName, deletedAt, title, date, distanceMeters, minutes FROM DeletedRecord
         WHERE deletedAt > ? ORDER BY deletedAt DESC, rowid DESC`,
        [getExpiryCutoff(clock.getTime())],
      ),
    ),
);

export function deleteRecordsPermanently(
  { database }: RepositoryContext,
  deletionIds: readonly string[],
): Promise<void> {
  return database.write(['recentlyDeleted'], async (transaction) => {
    await transaction.run(
      'DELETE FROM DeletedRecord WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(deletionIds)],
    );
  });
}

/** Reads first, so that most launches write nothing. */
export async function deleteExpiredRecords(context: RepositoryContext): Promise<void> {
  const rows = await context.database.read((reader) =>
    reader.getAll<{ id: string }>('SELECT id FROM DeletedRecord WHERE deletedAt <= ?', [
      getExpiryCutoff(context.clock.getTime()),
    ]),
  );
  if (rows.length > 0) {
    await deleteRecordsPermanently(
      context,
      rows.map(({ id }) => id),
    );
  }
}
