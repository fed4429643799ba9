import type { SqlConnection, SqlExecutor, SqlValue } from '@/shared/types/sqlConnection';

export const DISK_FULL_MESSAGE = 'database or disk is full';

type FaultPredicate = (sql: string, params: SqlValue[]) => boolean;

export interface FaultInjector {
  wrapConnection(connection: SqlConnection): SqlConnection;
  /** Calls `shouldFail` before each statement except ROLLBACK, and fails it if that is true. */
  failWhen(shouldFail: FaultPredicate): void;
  /** Fails every COMMIT, as a full disk does. Reads keep working. */
  failCommits(): void;
  /** Leaves each statement for which `shouldBlock` is true pending forever. */
  blockWhen(shouldBlock: FaultPredicate): void;
  clearFaults(): void;
}

export function createFaultInjector(): FaultInjector {
  let shouldFail: FaultPredicate | null = null;
  let shouldBlock: FaultPredicate | null = null;

  function guardStatement<Result>(sql: string, params: SqlValue[], run: () => Promise<Result>) {
    if (shouldBlock?.(sql, params)) {
      return new Promise<Result>(() => undefined);
    }
    const isFailing = sql !== 'ROLLBACK' && shouldFail?.(sql, params);
    return isFailing ? Promise.reject(new Error(DISK_FULL_MESSAGE)) : run();
  }

  function wrapExecutor(connection: SqlExecutor): SqlExecutor {
    return {
      execAsync: (sql) => guardStatement(sql, [], () => connection.execAsync(sql)),
      runAsync: (sql, params) =>
        guardStatement(sql, params, () => connection.runAsync(sql, params)),
      getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
        guardStatement(sql, params, () => connection.getAllAsync<Row>(sql, params)),
    };
  }

  return {
    wrapConnection: (connection) => ({
      ...wrapExecutor(connection),
      replaceContentAsync: (initialize) =>
        connection.replaceContentAsync(async (database) => {
          await initialize(wrapExecutor(database));
          // The replacement that follows is a commit of `connection`.
          await guardStatement('COMMIT', [], () => Promise.resolve());
        }),
    }),
    failWhen(predicate) {
      shouldFail = predicate;
    },
    failCommits() {
      shouldFail = (sql) => sql === 'COMMIT';
    },
    blockWhen(predicate) {
      shouldBlock = predicate;
    },
    clearFaults() {
      shouldFail = null;
      shouldBlock = null;
    },
  };
}
