import type { SqlExecutor, SqlValue } from '@/shared/types/sqlConnection';

/** Exceeds the number of statements that one screen and its writes use. */
export const MAX_CACHED_STATEMENT_COUNT = 100;
/** A multi-row INSERT rarely repeats, and its statement would keep every bound value in memory. */
export const MAX_CACHED_PARAMETER_COUNT = 100;

export interface PreparedStatement {
  /** Steps the statement to its end, so that it holds no lock afterwards. */
  execute<Row>(
    params: SqlValue[],
  ): Promise<{ rows: Row[]; changes: number; lastInsertRowId: number }>;
  finalize(): Promise<void>;
}

/**
 * Keeps the most recently used statements, because compiling is about a third of an everyday
 * read. SQLite recompiles a statement after a schema change.
 */
export function createStatementCache(
  prepareStatement: (sql: string) => Promise<PreparedStatement>,
): Pick<SqlExecutor, 'runAsync' | 'getAllAsync'> {
  // Least recently used first. A statement has one cursor, so it is absent while it runs.
  const idleStatements = new Map<string, PreparedStatement>();

  function takeStatement(sql: string) {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: PreparedStatement) {
    // A concurrent call prepared its own statement, and has released it first.
    if (idleStatements.has(sql)) {
      await statement.finalize();
      return;
    }
    idleStatements.set(sql, statement);
    const [oldestSql] = idleStatements.keys();
    if (oldestSql !== undefined && idleStatements.size > MAX_CACHED_STATEMENT_COUNT) {
      await takeStatement(oldestSql)?.finalize();
    }
  }

  async function execute<Row>(sql: string, params: SqlValue[]) {
    const statement = takeStatement(sql) ?? (await prepareStatement(sql));
    const result = await statement.execute<Row>(params).catch(async (error: unknown) => {
      // Finalizing reports the last error again, so an eviction would fail an unrelated statement.
      await statement.finalize();
      throw error;
    });
    const isCached = params.length <= MAX_CACHED_PARAMETER_COUNT;
    await (isCached ? releaseStatement(sql, statement) : statement.finalize());
    return result;
  }

  return {
    runAsync: execute,
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      (await execute<Row>(sql, params)).rows,
  };
}
