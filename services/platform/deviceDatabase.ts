import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/shared/types/sqlConnection';

export async function openDeviceConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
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
