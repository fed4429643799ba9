import { TABLE_GROUPS, type RepositoryContext } from '../database';
import { deleteAllRows } from './tables';

export function eraseRecords({ database }: RepositoryContext): Promise<void> {
  return database.write(TABLE_GROUPS, deleteAllRows);
}

/** Removes the content of deleted rows, which remains in free pages and the write-ahead log. */
export function purgeDeletedContent({ database }: RepositoryContext): Promise<void> {
  return database.runMaintenance('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
