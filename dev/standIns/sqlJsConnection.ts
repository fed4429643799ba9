import initSqlJs, { type Database, type Statement } from 'sql.js';

import type { SqlConnection, SqlExecutor, SqlValue } from '@/shared/types/sqlConnection';
import { createStatementCache, type PreparedStatement } from '@/shared/utils/statementCache';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database to do this, which resets pragmas. */
  exportBytes(): Uint8Array;
  /** Waits for an open transaction to end, and returns the file that VACUUM INTO writes. */
  vacuumToBytes(): Promise<Uint8Array>;
  /** Replaces the database file, and keeps `foreign_keys` on. */
  importBytes(fileBytes: Uint8Array): void;
  close(): void;
}

/** Turns the result or exception of a synchronous sql.js call into a promise. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function readRows<Row>(statement: Statement, params: SqlValue[]): Row[] {
  statement.bind(params);
  const rows: Row[] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    // The first step recompiles a statement after a schema change, which can change its columns.
    columnNames ??= statement.getColumnNames();
    const values = statement.get();
    const row: Record<string, unknown> = {};
    columnNames.forEach((name, index) => (row[name] = values[index]));
    rows.push(row as Row);
  }
  return rows;
}

function createExecutor(database: Database): SqlExecutor {
  let rowIdStatement: Statement | undefined;

  function getLastInsertRowId() {
    rowIdStatement ??= database.prepare('SELECT last_insert_rowid() AS rowId');
    return readRows<{ rowId: number }>(rowIdStatement, [])[0]?.rowId ?? 0;
  }

  function prepareStatement(sql: string): PreparedStatement {
    const statement = database.prepare(sql);
    return {
      execute: <Row>(params: SqlValue[]) =>
        runAsPromise(() => ({
          rows: readRows<Row>(statement, params),
          changes: database.getRowsModified(),
          lastInsertRowId: getLastInsertRowId(),
        })),
      finalize: () => runAsPromise(() => void statement.free()),
    };
  }

  return {
    ...createStatementCache((sql) => runAsPromise(() => prepareStatement(sql))),
    execAsync: (sql) => runAsPromise(() => void database.run(sql)),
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

function isReadable(database: Database): boolean {
  try {
    database.run('SELECT 1 FROM sqlite_schema');
    return true;
  } catch {
    return false;
  }
}

/** Opens real SQLite in memory, for Jest, benchmarks and command-line tools. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs();
  // sql.js writes into the array that it is given, so it receives a copy.
  let database = new sqlJs.Database(fileBytes?.slice());
  let executor = createExecutor(database);
  let loadedBytes = fileBytes ?? new Uint8Array();

  function exportBytes() {
    // sql.js cannot export a file whose schema is unreadable, and nothing can have changed such a file.
    const bytes = isReadable(database) ? database.export() : loadedBytes;
    // An export frees every statement.
    executor = createExecutor(database);
    return bytes;
  }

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
    exportBytes,
    async vacuumToBytes() {
      while (isInTransaction(database)) {
        await new Promise((resolve) => setTimeout(resolve));
      }
      // sql.js reads a file of its file system only through the database that owns it.
      const copy = new sqlJs.Database();
      try {
        const path = copy.exec('SELECT file FROM pragma_database_list')[0]?.values[0]?.[0];
        database.run('VACUUM INTO ?', [String(path)]);
        return copy.export();
      } finally {
        copy.close();
      }
    },
    importBytes(bytes) {
      database.close();
      loadedBytes = bytes;
      database = new sqlJs.Database(bytes.slice());
      executor = createExecutor(database);
      database.run('PRAGMA foreign_keys = ON');
    },
    close: () => database.close(),
  };
}
