import { BLOCK_COLUMNS } from '@/repositories/runs/runPoints';
import type { SqlExecutor, SqlValue } from '@/shared/types/sqlConnection';

const SELECT_BLOCKS = `SELECT ${BLOCK_COLUMNS}`;
const SELECT_HEX_BLOCKS = SELECT_BLOCKS.replace('pointBytes', 'hex(pointBytes) AS pointHex');

/** Returns the value of the upper-case hexadecimal digit at `index`. */
function parseDigit(hex: string, index: number): number {
  const code = hex.charCodeAt(index);
  return code < 0x41 ? code - 0x30 : code - 0x41 + 10;
}

function parseHex(hex: string): Uint8Array {
  const bytes = new Uint8Array(hex.length / 2);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = 16 * parseDigit(hex, 2 * index) + parseDigit(hex, 2 * index + 1);
  }
  return bytes;
}

/**
 * expo-sqlite's web build returns a BLOB as a view of memory that SQLite reuses for the next row;
 * its native builds return a copy. This executor reads the app's one BLOB column as text.
 */
export function wrapBrowserExecutor(connection: SqlExecutor): SqlExecutor {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: (sql, params) => connection.runAsync(sql, params),
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      if (!sql.startsWith(SELECT_BLOCKS)) {
        return connection.getAllAsync<Row>(sql, params);
      }
      const hexSql = sql.replace(SELECT_BLOCKS, SELECT_HEX_BLOCKS);
      const rows = await connection.getAllAsync<{ pointHex: string }>(hexSql, params);
      return rows.map(
        ({ pointHex, ...row }) => ({ ...row, pointBytes: parseHex(pointHex) }) as Row,
      );
    },
  };
}
