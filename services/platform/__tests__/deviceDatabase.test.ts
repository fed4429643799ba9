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
