import { openSqlJsConnection } from '@/dev/standIns/sqlJsConnection';

import { migrateDatabase } from '../migrateDatabase';

const CREATE_TABLE = "CREATE TABLE Item (name TEXT); INSERT INTO Item VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE Item ADD COLUMN size INTEGER DEFAULT 7';

async function openFirstVersion() {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, { migrations: [[CREATE_TABLE]] });
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    const connection = await openFirstVersion();

    await migrateDatabase(connection, { migrations: [[CREATE_TABLE], [ADD_COLUMN]] });

    expect(await connection.getAllAsync('SELECT * FROM Item', [])).toEqual([
      { name: 'kept', size: 7 },
    ]);
  });

  it('leaves the database unchanged when a migration fails', async () => {
    const connection = await openFirstVersion();

    await expect(
      migrateDatabase(connection, {
        migrations: [[CREATE_TABLE], ['DELETE FROM Item', 'DROP TABLE Missing']],
      }),
    ).rejects.toThrow('no such table');

    expect(await connection.getAllAsync('SELECT * FROM Item', [])).toEqual([{ name: 'kept' }]);
  });

  it('runs a TypeScript step', async () => {
    const connection = await openFirstVersion();
    const renameItem = (transaction) => transaction.run('UPDATE Item SET name = ?', ['renamed']);

    await migrateDatabase(connection, { migrations: [[CREATE_TABLE], [renameItem]] });

    expect(await connection.getAllAsync('SELECT * FROM Item', [])).toEqual([{ name: 'renamed' }]);
  });

  it('rejects a migration that breaks a foreign key', async () => {
    const connection = await openFirstVersion();
    const steps = [
      'CREATE TABLE Parent (id INTEGER PRIMARY KEY)',
      'CREATE TABLE Child (parentId INTEGER REFERENCES Parent (id))',
      'INSERT INTO Child VALUES (7)',
    ];

    await expect(
      migrateDatabase(connection, { migrations: [[CREATE_TABLE], steps] }),
    ).rejects.toThrow('Migration 2 left a row of Child without its Parent');
  });

  it('enforces foreign keys afterwards', async () => {
    const connection = await openFirstVersion();

    expect(await connection.getAllAsync('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
  });

  it('reports the progress of an upgrade', async () => {
    const connection = await openFirstVersion();
    const onProgress = jest.fn();
    const migrations = [[CREATE_TABLE], [ADD_COLUMN, 'DELETE FROM Item']];

    await migrateDatabase(connection, { migrations, onProgress });

    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });

  it('reports no progress for a new database', async () => {
    const onProgress = jest.fn();

    await migrateDatabase(await openSqlJsConnection(), { onProgress });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('rejects a database with a newer user_version', async () => {
    const connection = await openFirstVersion();

    await expect(migrateDatabase(connection, { migrations: [] })).rejects.toThrow(
      'newer version of Daystride',
    );
  });

  it('creates only STRICT tables', async () => {
    const connection = await openSqlJsConnection();

    await migrateDatabase(connection);

    const sql = "SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'";
    expect(await connection.getAllAsync(sql, [])).toEqual([]);
  });
});
