import { ENTITY_NAMES } from '@/shared/domain/backup/backupFormat';

import { TABLE_GROUPS, type RepositoryContext, type Transaction } from '../database';

export async function deleteAllRows(transaction: Transaction): Promise<void> {
  // In reverse, each table is emptied before the tables that it references.
  for (const entityName of [...ENTITY_NAMES].reverse()) {
    await transaction.run(`DELETE FROM ${entityName}`);
  }
}

export function eraseRecords({ database }: RepositoryContext): Promise<void> {
  return database.write(TABLE_GROUPS, deleteAllRows);
}

/** Removes the content of deleted rows, which remains in free pages and the write-ahead log. */
export function purgeDeletedContent({ database }: RepositoryContext): Promise<void> {
  return database.runMaintenance('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
