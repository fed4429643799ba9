import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/shared/types/clock';
import type { SqlConnection, SqlExecutor, SqlValue } from '@/shared/types/sqlConnection';
import { createSerialQueue } from '@/shared/utils/serialQueue';

/** Tables that change together. A live query re-reads when one of its groups changes. */
export const TABLE_GROUPS = [
  'tasks',
  'focus',
  'lifeAreas',
  'mission',
  'runs',
  'gps',
  'training',
  'meditation',
  'mantra',
  'notes',
  'review',
  'drafts',
  'settings',
  'recentlyDeleted',
] as const;

export type TableGroup = (typeof TABLE_GROUPS)[number];

export interface Reader {
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Reader {
  run(sql: string, params?: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
}

/**
 * Serializes all access to one connection. A callback must use the `Reader` or `Transaction` that
 * it receives: a nested `read` or `write` waits for the outer one and deadlocks.
 */
export interface Database {
  /** Runs `query` on a consistent snapshot. */
  read<Result>(query: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Runs `mutation` in a transaction. If it changed a row, increments the revision of `groups`. */
  write<Result>(
    groups: readonly TableGroup[],
    mutation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Runs `replace`, which overwrites the whole database, and increments every revision. */
  replaceContent(replace: (connection: SqlConnection) => Promise<void>): Promise<void>;
  /** Runs statements that SQLite rejects inside a transaction, such as a checkpoint. */
  runMaintenance(sql: string): Promise<void>;
  revisions: StoreApi<Partial<Record<TableGroup, number>>>;
}

/** The first parameter of every repository function. */
export interface RepositoryContext {
  database: Database;
  clock: Clock;
  generateId: () => string;
}

/** Commits `body`, or rolls it back and rethrows its error. */
export async function runTransaction<Result>(
  connection: SqlExecutor,
  body: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await body();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it can after SQLITE_FULL.
    await connection.execAsync('ROLLBACK').catch((rollbackError: unknown) => {
      throw new AggregateError([error, rollbackError], `Transaction failed: ${String(error)}`);
    });
    throw error;
  }
}

export function createTransaction(connection: SqlExecutor): Transaction {
  return {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: async <Row>(sql: string, params: SqlValue[] = []) =>
      (await connection.getAllAsync<Row>(sql, params))[0] ?? null,
    run: (sql, params = []) => connection.runAsync(sql, params),
  };
}

/** Returns the tables of one row whose foreign key matches no row, or null if there is none. */
export function selectBrokenReference(reader: Reader) {
  return reader.getFirst<{ childTable: string; parentTable: string }>(
    'SELECT "table" AS childTable, parent AS parentTable FROM pragma_foreign_key_check LIMIT 1',
  );
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createSerialQueue();
  const revisions: Database['revisions'] = createStore(() => ({}));
  const reader: Reader = createTransaction(connection);

  function incrementRevisions(groups: readonly TableGroup[]) {
    revisions.setState((state) =>
      Object.fromEntries(groups.map((group) => [group, (state[group] ?? 0) + 1])),
    );
  }

  return {
    revisions,
    read: (query) => enqueue(() => query(reader)),
    runMaintenance: (sql) => enqueue(() => connection.execAsync(sql)),
    replaceContent: (replace) =>
      enqueue(async () => {
        await replace(connection);
        incrementRevisions(TABLE_GROUPS);
      }),
    write: (groups, mutation) =>
      enqueue(async () => {
        let changeCount = 0;
        const transaction: Transaction = {
          ...reader,
          async run(sql, params = []) {
            const outcome = await connection.runAsync(sql, params);
            changeCount += outcome.changes;
            return outcome;
          },
        };
        const result = await runTransaction(connection, () => mutation(transaction));
        if (changeCount > 0) {
          incrementRevisions(groups);
        }
        return result;
      }),
  };
}
