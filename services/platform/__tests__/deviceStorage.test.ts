import { Directory, mockFiles } from 'expo-file-system';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createInputFile } from '@/dev/standIns/memoryFiles';
import { getBackupDirectoryModule } from '@/modules/backup-directory';

import { createDeviceStorage } from '../createDeviceStorage';

jest.mock('@/modules/backup-directory');
jest.mock('expo-sqlite/kv-store', () => ({ Storage: {} }));
jest.mock('expo-sqlite', () => ({
  backupDatabaseAsync: jest.fn(),
  defaultDatabaseDirectory: '/documents/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  const mockFiles = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get parentDirectory() {
      return new Entry(this.uri.slice(0, -this.name.length - 1));
    }
  }
  class File extends Entry {
    get exists() {
      return mockFiles.has(this.uri);
    }
    create = () => mockFiles.set(this.uri, []);
    open = () => ({
      writeBytes: async (bytes) => mockFiles.get(this.uri).push(...bytes),
      close() {},
    });
    delete = () => mockFiles.delete(this.uri);
    async move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      this.delete();
    }
  }
  return {
    mockFiles,
    File,
    Directory: Entry,
    FileMode: {},
    Paths: { document: 'file:///documents' },
  };
});

const LIVE_URI = 'file:///documents/SQLite/app.db';
const STORE_URI = 'file:///documents/SQLite/app.db-snapshots';

let storage;
let databases;
let nativeModule;

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  databases = [];
  openDatabaseAsync.mockImplementation(async (name, options, directory) => {
    databases.push({
      name,
      options,
      directory,
      runAsync: jest.fn(),
      closeAsync: jest.fn().mockResolvedValue(),
    });
    return databases.at(-1);
  });
  nativeModule = { setDirectory: jest.fn(), listFiles: jest.fn(), writeFile: jest.fn() };
  getBackupDirectoryModule.mockReturnValue(nativeModule);
  storage = createDeviceStorage('app.db');
});

describe('the snapshot store', () => {
  it('copies the live database on a second connection, and closes that', async () => {
    await storage.openConnection();

    await storage.snapshots.copyLiveDatabase('copy');

    expect(databases[1]).toMatchObject({ name: 'app.db', options: { useNewConnection: true } });
    expect(databases[1].runAsync).toHaveBeenCalledWith('VACUUM INTO ?', [
      '/documents/SQLite/app.db-snapshots/copy',
    ]);
    expect(databases[1].closeAsync).toHaveBeenCalled();
  });

  it('overwrites the live database through its own connection', async () => {
    await storage.openConnection();
    mockFiles.set(`${STORE_URI}/copy`, 'snapshot');

    await storage.snapshots.overwriteLiveDatabase('copy');

    expect(databases[1].directory).toBe('/documents/SQLite/app.db-snapshots');
    expect(backupDatabaseAsync).toHaveBeenCalledWith({
      sourceDatabase: databases[1],
      destDatabase: databases[0],
    });
  });

  it('does not overwrite the live database from a missing file', async () => {
    await expect(storage.snapshots.overwriteLiveDatabase('copy')).rejects.toThrow('does not exist');

    expect(backupDatabaseAsync).not.toHaveBeenCalled();
  });

  it('moves the log along with a displaced live file', async () => {
    mockFiles.set(LIVE_URI, 'old').set(`${LIVE_URI}-wal`, 'log').set(`${STORE_URI}/copy`, 'new');

    await storage.snapshots.replaceLiveFile('copy', 'displaced');

    expect(Object.fromEntries(mockFiles)).toEqual({
      [LIVE_URI]: 'new',
      [`${STORE_URI}/displaced`]: 'old',
      [`${STORE_URI}/displaced-wal`]: 'log',
    });
  });

  it('closes the one connection of repeated attempts before it replaces the file', async () => {
    await storage.openConnection();
    await storage.openConnection();

    await storage.snapshots.replaceLiveFile('copy', 'displaced');

    expect(databases.map(({ closeAsync }) => closeAsync.mock.calls.length)).toEqual([1]);
  });

  it('imports the bytes of a picked file', async () => {
    await storage.snapshots.importFile(createInputFile('picked', Uint8Array.of(1, 2)), 'copy');

    expect(mockFiles.get(`${STORE_URI}/copy`)).toEqual([1, 2]);
  });
});

describe('the backup directory', () => {
  it('hands the picked directory to the native module', async () => {
    Directory.pickDirectoryAsync = async () => ({ uri: 'content://drive/tree/7/' });
    nativeModule.setDirectory.mockResolvedValue('Daystride');

    expect(await storage.backupDirectory.pickDirectory()).toBe('Daystride');
    expect(nativeModule.setDirectory).toHaveBeenCalledWith('content://drive/tree/7/');
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'takes %s as Cancel',
    async (code) => {
      Directory.pickDirectoryAsync = () => Promise.reject(Object.assign(new Error(), { code }));

      expect(await storage.backupDirectory.pickDirectory()).toBeNull();
    },
  );

  it.each([
    ['ERR_DIRECTORY_MISSING', 'directoryMissing'],
    ['ERR_ACCESS_DENIED', 'accessDenied'],
    ['ERR_DISK_FULL', 'diskFull'],
  ])('reports %s as %s', async (nativeCode, code) => {
    nativeModule.listFiles.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));

    await expect(storage.backupDirectory.listFiles()).rejects.toMatchObject({ code });
  });

  it('writes from the snapshot store', async () => {
    nativeModule.writeFile.mockResolvedValue(undefined);

    await storage.backupDirectory.writeFile('backup.sqlite', 'copy');

    expect(nativeModule.writeFile).toHaveBeenCalledWith('backup.sqlite', `${STORE_URI}/copy`);
  });
});
