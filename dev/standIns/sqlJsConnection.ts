import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/shared/types/sqlConnection';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database to do this, which resets pragmas. */
  exportBytes(): Uint8Array;
  close(): void;
}

/** Turns the result or exception of a synchronous sql.js call into a promise. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/** Opens real SQLite in memory, for Jest, benchmarks and command-line tools. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  // sql.js writes into the array that it is given, so it receives a copy.
  const database = new (await initSqlJs()).Database(fileBytes?.slice());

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
    exportBytes: () => database.export(),
    close: () => database.close(),
  };
}
