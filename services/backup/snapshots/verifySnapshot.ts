import { selectRecordCounts } from '@/repositories/backup/recordCounts';
import { checkSnapshot } from '@/repositories/backup/checkSnapshot';
import { createTransaction } from '@/repositories/database';
import { migrateDatabase } from '@/repositories/migrations/migrateDatabase';
import type { RecordCounts } from '@/shared/domain/backup/backupFormat';

import { withConnection, withTemporaryFile, type SnapshotAdapters } from './temporaryFiles';

/**
 * Checks the file `name`, migrates it if it is older, and returns its record counts. Throws a
 * `UserError` for a foreign, newer or corrupt database.
 */
export function verifySnapshot(adapters: SnapshotAdapters, name: string): Promise<RecordCounts> {
  const { snapshots } = adapters;
  return withConnection(snapshots, name, async (connection) => {
    await withTemporaryFile(adapters, (emptyName) =>
      withConnection(snapshots, emptyName, (emptyConnection) =>
        checkSnapshot(connection, emptyConnection),
      ),
    );
    await migrateDatabase(connection);
    // In WAL mode, merely opening the file creates two more beside it.
    await connection.execAsync('PRAGMA journal_mode = DELETE');
    return selectRecordCounts(createTransaction(connection));
  });
}
