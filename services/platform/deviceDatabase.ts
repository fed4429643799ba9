import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/shared/types/sqlConnection';
import { createStatementCache, type PreparedStatement } from '@/shared/utils/statementCache';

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

/** `closeAsync` finalizes the statements that are still open. */
async function prepareStatement(database: SQLiteDatabase, sql: string): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(sql);
  return {
    async execute<Row>(params: SqlValue[]) {
      const result = await statement.executeAsync<Row>(params);
      const { changes, lastInsertRowId } = result;
      return { changes, lastInsertRowId, rows: await result.getAllAsync() };
    },
    finalize: () => statement.finalizeAsync(),
  };
}

export async function openDeviceConnection(liveDatabase: LiveDatabase): Promise<SqlConnection> {
  const database = await liveDatabase.open();
  return {
    ...createStatementCache((sql) => prepareStatement(database, sql)),
    execAsync: (sql) => database.execAsync(sql),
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
