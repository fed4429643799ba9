import type { SqlValue } from '@/shared/types/sqlConnection';

import type { TestServices } from './createTestServices';

/** Returns the SQL statements that `run` executes, in order. */
export async function recordStatements({ adapters }: TestServices, run: () => Promise<unknown>) {
  const statements: { sql: string; params: SqlValue[] }[] = [];
  adapters.faults.failWhen((sql, params) => {
    statements.push({ sql, params });
    return false;
  });
  await run();
  adapters.faults.clearFaults();
  return statements;
}
