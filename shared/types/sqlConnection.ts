export type SqlValue = string | number | Uint8Array | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlExecutor {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /**
   * Passes an empty database to `initialize`, and then makes the result the whole content of this
   * one, in one commit that reads none of the old content. After a rejection, nothing has changed.
   */
  replaceContentAsync(initialize: (database: SqlExecutor) => Promise<void>): Promise<void>;
}
