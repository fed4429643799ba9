import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';

import {
  createStatementCache,
  MAX_CACHED_PARAMETER_COUNT,
  MAX_CACHED_STATEMENT_COUNT,
} from '../statementCache';

describe('with recorded statements', () => {
  let preparedSql;
  let finalizedSql;
  let cache;
  beforeEach(() => {
    preparedSql = [];
    finalizedSql = [];
    cache = createStatementCache(async (sql) => {
      preparedSql.push(sql);
      return {
        execute: async (params) =>
          sql === 'invalid' ? Promise.reject(new Error('constraint failed')) : { rows: params },
        finalize: async () => finalizedSql.push(sql),
      };
    });
  });

  it('prepares a repeated statement once', async () => {
    await cache.getAllAsync('first', []);
    await cache.runAsync('first', []);

    expect(preparedSql).toEqual(['first']);
  });

  it('finalizes the least recently used statement beyond its limit', async () => {
    for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1) {
      await cache.getAllAsync(`statement ${index}`, []);
    }
    await cache.getAllAsync('statement 0', []);

    await cache.getAllAsync('last', []);

    expect(finalizedSql).toEqual(['statement 1']);
  });

  it('finalizes a statement with too many parameters', async () => {
    await cache.runAsync('bulk', Array(MAX_CACHED_PARAMETER_COUNT + 1).fill(0));

    expect(finalizedSql).toEqual(['bulk']);
  });

  it('finalizes a statement that fails', async () => {
    await expect(cache.runAsync('invalid', [])).rejects.toThrow('constraint failed');

    expect(finalizedSql).toEqual(['invalid']);
  });

  it('gives each of two concurrent calls its own statement, and keeps one', async () => {
    await cache.getAllAsync('first', []);

    await Promise.all([cache.getAllAsync('first', []), cache.getAllAsync('first', [])]);

    expect([preparedSql, finalizedSql]).toEqual([['first', 'first'], ['first']]);
  });
});

describe('on SQLite', () => {
  let connection;
  beforeEach(async () => {
    connection = await openSqlJsConnection();
    await connection.execAsync('CREATE TABLE Item (id INTEGER PRIMARY KEY)');
    await connection.runAsync('INSERT INTO Item VALUES (?)', [1]);
  });

  it('reads the new columns after a schema change', async () => {
    await connection.getAllAsync('SELECT * FROM Item', []);

    await connection.execAsync(`ALTER TABLE Item ADD COLUMN name TEXT DEFAULT 'Oats'`);

    expect(await connection.getAllAsync('SELECT * FROM Item', [])).toEqual([
      { id: 1, name: 'Oats' },
    ]);
  });

  it('runs a statement again after it has failed', async () => {
    await expect(connection.runAsync('INSERT INTO Item VALUES (?)', [1])).rejects.toThrow('UNIQUE');

    expect(await connection.runAsync('INSERT INTO Item VALUES (?)', [2])).toMatchObject({
      changes: 1,
      lastInsertRowId: 2,
    });
  });

  it('applies a pragma again, although SQLite applies it while compiling', async () => {
    await connection.runAsync('PRAGMA foreign_keys = ON', []);
    await connection.execAsync('PRAGMA foreign_keys = OFF');

    await connection.runAsync('PRAGMA foreign_keys = ON', []);

    expect(await connection.getAllAsync('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
  });

  it('reads the present value of a pragma', async () => {
    await connection.getAllAsync('PRAGMA user_version', []);

    await connection.execAsync('PRAGMA user_version = 7');

    expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 7 }]);
  });
});
