import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';

import { migrateDatabase } from '../migrations';

const CREATE_TABLE = "CREATE TABLE Item (name TEXT); INSERT INTO Item VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE Item ADD COLUMN size INTEGER DEFAULT 7';

async function openFirstVersion() {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, [CREATE_TABLE]);
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    const connection = await openFirstVersion();

    await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

    expect(await connection.getAllAsync('SELECT * FROM Item', [])).toEqual([
      { name: 'kept', size: 7 },
    ]);
  });

  it('leaves the database unchanged when a migration fails', async () => {
    const connection = await openFirstVersion();

    await expect(
      migrateDatabase(connection, [CREATE_TABLE, 'DELETE FROM Item; DROP TABLE Missing']),
    ).rejects.toThrow('no such table');

    expect(await connection.getAllAsync('SELECT * FROM Item', [])).toEqual([{ name: 'kept' }]);
  });

  it('rejects a database with a newer user_version', async () => {
    const connection = await openFirstVersion();

    await expect(migrateDatabase(connection, [])).rejects.toThrow('newer version of Daystride');
  });

  it('creates only STRICT tables', async () => {
    const connection = await openSqlJsConnection();

    await migrateDatabase(connection);

    const sql = "SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'";
    expect(await connection.getAllAsync(sql, [])).toEqual([]);
  });
});
