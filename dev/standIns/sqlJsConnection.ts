import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlExecutor, SqlValue } from '@/shared/types/sqlConnection';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database to do this, which resets pragmas. */
  exportBytes(): Uint8Array;
  /** Like `exportBytes`, but waits for an open transaction to end, and keeps `foreign_keys` on. */
  exportCommittedBytes(): Promise<Uint8Array>;
  /** Replaces the database file, and keeps `foreign_keys` on. */
  importBytes(fileBytes: Uint8Array): void;
  close(): void;
}

/** Turns the result or exception of a synchronous sql.js call into a promise. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function createExecutor(database: Database): SqlExecutor {
  function selectRows<Row>(sql: string, params: SqlValue[]): Row[] {
    const statement = database.prepare(sql, params);
    try {
      const columnNames = statement.getColumnNames();
      const rows: Row[] = [];
      while (statement.step()) {
        const values = statement.get();
        const row: Record<string, unknown> = {};
        columnNames.forEach((name, index) => (row[name] = values[index]));
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: (sql) =>
      runAsPromise(() => {
        database.run(sql);
      }),
    runAsync: (sql, params) =>
      runAsPromise(() => {
        database.run(sql, params);
        const changes = database.getRowsModified();
        const [row] = selectRows<{ rowId: number }>('SELECT last_insert_rowid() AS rowId', []);
        return { changes, lastInsertRowId: row?.rowId ?? 0 };
      }),
    getAllAsync: (sql, params) => runAsPromise(() => selectRows(sql, params)),
  };
}

/** sql.js does not expose `sqlite3_get_autocommit`, and BEGIN fails only inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; COMMIT');
    return false;
  } catch (error) {
    return String(error).includes('within a transaction');
  }
}

/** Opens real SQLite in memory, for Jest, benchmarks and command-line tools. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs();
  // sql.js writes into the array that it is given, so it receives a copy.
  let database = new sqlJs.Database(fileBytes?.slice());
  let executor = createExecutor(database);

  return {
    execAsync: (sql) => executor.execAsync(sql),
    runAsync: (sql, params) => executor.runAsync(sql, params),
    getAllAsync: (sql, params) => executor.getAllAsync(sql, params),
    // sql.js lacks SQLite's backup API, so the new database takes the place of the old one.
    async replaceContentAsync(initialize) {
      const newDatabase = new sqlJs.Database();
      const newExecutor = createExecutor(newDatabase);
      await initialize(newExecutor).catch((error: unknown) => {
        newDatabase.close();
        throw error;
      });
      database.close();
      database = newDatabase;
      executor = newExecutor;
    },
    exportBytes: () => database.export(),
    async exportCommittedBytes() {
      while (isInTransaction(database)) {
        await new Promise((resolve) => setTimeout(resolve));
      }
      const bytes = database.export();
      database.run('PRAGMA foreign_keys = ON');
      return bytes;
    },
    importBytes(bytes) {
      database.close();
      database = new sqlJs.Database(bytes);
      executor = createExecutor(database);
      database.run('PRAGMA foreign_keys = ON');
    },
    close: () => database.close(),
  };
}
