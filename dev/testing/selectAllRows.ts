import type { SqlConnection } from '@/shared/types/sqlConnection';

/** Returns every row of every table, keyed by table name. */
export async function selectAllRows(connection: SqlConnection): Promise<Record<string, unknown[]>> {
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name}`, []);
  }
  return rowsByTable;
}
