import type { RepositoryContext } from '../database';
import { migrateDatabase } from '../migrations/migrateDatabase';

/** Replaces the database by a new one, which takes the same time whatever it held. */
export function eraseRecords({ database }: RepositoryContext): Promise<void> {
  return database.replaceContent((connection) =>
    connection.replaceContentAsync(async (newDatabase) => {
      await migrateDatabase(newDatabase);
      // The tables that a migration drops leave free pages.
      await newDatabase.execAsync('VACUUM');
    }),
  );
}

/** Until a checkpoint, the erased pages remain in the database file and the write-ahead log. */
export function purgeDeletedContent({ database }: RepositoryContext): Promise<void> {
  return database.runMaintenance('PRAGMA wal_checkpoint(TRUNCATE)');
}
