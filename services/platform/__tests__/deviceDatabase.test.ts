import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createLiveDatabase, openDeviceConnection } from '../deviceDatabase';

jest.mock('expo-sqlite', () => ({ backupDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

let databasesByName;
beforeEach(() => {
  databasesByName = {};
  backupDatabaseAsync.mockReset();
  openDatabaseAsync.mockImplementation(async (name) => {
    databasesByName[name] = { name, closeAsync: jest.fn() };
    return databasesByName[name];
  });
});

it('copies the initialized database over the file', async () => {
  const connection = await openDeviceConnection(createLiveDatabase('app.db'));
  const initialize = jest.fn();

  await connection.replaceContentAsync(initialize);

  expect(backupDatabaseAsync).toHaveBeenCalledWith({
    sourceDatabase: initialize.mock.calls[0][0],
    destDatabase: databasesByName['app.db'],
  });
});

it('copies nothing if the initialization fails', async () => {
  const connection = await openDeviceConnection(createLiveDatabase('app.db'));

  const result = connection.replaceContentAsync(() => Promise.reject(new Error('out of memory')));

  await expect(result).rejects.toThrow('out of memory');
  expect(backupDatabaseAsync).not.toHaveBeenCalled();
});

it('closes the temporary database after a failed copy', async () => {
  const connection = await openDeviceConnection(createLiveDatabase('app.db'));
  backupDatabaseAsync.mockRejectedValue(new Error('disk I/O error'));

  await expect(connection.replaceContentAsync(jest.fn())).rejects.toThrow('disk I/O error');

  expect(databasesByName[':memory:'].closeAsync).toHaveBeenCalledTimes(1);
});

describe('a statement', () => {
  let connection;
  let statement;
  beforeEach(async () => {
    connection = await openDeviceConnection(createLiveDatabase('app.db'));
    const result = { changes: 2, lastInsertRowId: 7, getAllAsync: async () => [{ id: 1 }] };
    statement = { executeAsync: jest.fn().mockResolvedValue(result), finalizeAsync: jest.fn() };
    databasesByName['app.db'].prepareAsync = jest.fn().mockResolvedValue(statement);
  });

  it('gives its rows', async () => {
    expect(await connection.getAllAsync('SELECT id FROM Item', [])).toEqual([{ id: 1 }]);
  });

  it('gives its changes and row id', async () => {
    expect(await connection.runAsync('INSERT INTO Item VALUES (6), (7)', [])).toMatchObject({
      changes: 2,
      lastInsertRowId: 7,
    });
  });

  it('is prepared once, and bound for each call', async () => {
    await connection.getAllAsync('SELECT ?', [1]);
    await connection.getAllAsync('SELECT ?', [2]);

    expect(databasesByName['app.db'].prepareAsync).toHaveBeenCalledTimes(1);
    expect(statement.executeAsync.mock.calls).toEqual([[[1]], [[2]]]);
  });

  it('is finalized after it fails', async () => {
    statement.executeAsync.mockRejectedValue(new Error('database or disk is full'));

    await expect(connection.runAsync('DELETE FROM Item', [])).rejects.toThrow('disk is full');

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
