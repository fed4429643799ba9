import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/shared/types/sqlConnection';

/** The app's one long-lived connection. */
export interface LiveDatabase {
  fileName: string;
  open(): Promise<SQLiteDatabase>;
  close(): Promise<void>;
}

export function createLiveDatabase(fileName: string): LiveDatabase {
  // expo-sqlite counts the opens of a file, so a second one would keep it open after `close`.
  let database: SQLiteDatabase | null = null;
  return {
    fileName,
    open: async () => (database ??= await openDatabaseAsync(fileName)),
    async close() {
      await database?.closeAsync();
      database = null;
    },
  };
}

export async function openDeviceConnection(liveDatabase: LiveDatabase): Promise<SqlConnection> {
  const database = await liveDatabase.open();
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, params) => database.runAsync(sql, params),
    getAllAsync: (sql, params) => database.getAllAsync(sql, params),
    async replaceContentAsync(initialize) {
      const sourceDatabase = await openDatabaseAsync(':memory:', { useNewConnection: true });
      try {
        await initialize(sourceDatabase);
        // SQLite's backup API overwrites and truncates its destination in one transaction.
        await backupDatabaseAsync({ sourceDatabase, destDatabase: database });
      } finally {
        await sourceDatabase.closeAsync();
      }
    },
  };
}
