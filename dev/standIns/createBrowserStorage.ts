import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import {
  createLiveDatabase,
  openDeviceConnection,
  type LiveDatabase,
} from '@/services/platform/deviceDatabase';
import type { StorageAdapters } from '@/shared/types/backupStorage';
import type { SqlValue } from '@/shared/types/sqlConnection';

import { wrapBrowserExecutor } from './browserConnection';
import { createBrowserByteStore } from './byteStore';
import { createMemoryBackupDirectory } from './memoryBackupDirectory';
import { createMemorySnapshotStore, type SqliteEngine } from './memorySnapshotStore';
import { persistStore } from './persistStore';

const STATE_KEY = 'daystride.backupState';

// Bytes 18 and 19 of the header are 2 in WAL mode, which a database in memory cannot open.
const JOURNAL_MODE_OFFSET = 18;

const NEW_CONNECTION = { useNewConnection: true };

async function openMemoryDatabase(fileBytes?: Uint8Array) {
  const destDatabase = await openDatabaseAsync(':memory:', NEW_CONNECTION);
  if (!fileBytes) {
    return destDatabase;
  }
  fileBytes.fill(1, JOURNAL_MODE_OFFSET, JOURNAL_MODE_OFFSET + 2);
  const sourceDatabase = await deserializeDatabaseAsync(fileBytes, NEW_CONNECTION);
  // The web build hangs when a deserialized database grows, so the caller gets a copy. A file that
  // cannot be copied is returned as it is, and its first query reports why.
  const [copy] = await Promise.allSettled([backupDatabaseAsync({ sourceDatabase, destDatabase })]);
  const isCopied = copy.status === 'fulfilled';
  await (isCopied ? sourceDatabase : destDatabase).closeAsync();
  return isCopied ? destDatabase : sourceDatabase;
}

async function readCommittedBytes(liveDatabase: LiveDatabase): Promise<Uint8Array> {
  const database = await liveDatabase.open();
  for (;;) {
    // The worker answers both requests before any later one.
    const [isInTransaction, bytes] = await Promise.all([
      database.isInTransactionAsync(),
      database.serializeAsync(),
    ]);
    if (!isInTransaction) {
      return bytes;
    }
  }
}

/** The web build of expo-sqlite holds six files at most, so snapshots are databases in memory. */
function createEngine(liveDatabase: LiveDatabase): SqliteEngine {
  return {
    async openBytes(fileBytes) {
      const database = await openMemoryDatabase(fileBytes);
      const executor = wrapBrowserExecutor(database);
      return {
        ...executor,
        // The web build hides a query's error behind "Error finalizing statement"; `exec` does not.
        getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
          executor.getAllAsync<Row>(sql, params).catch(async (error: unknown) => {
            await database.execAsync(sql);
            throw error;
          }),
        async closeToBytes() {
          // An unreadable file cannot be serialized, and nothing can have changed it.
          const [outcome] = await Promise.allSettled([database.serializeAsync()]);
          await database.closeAsync();
          return outcome.status === 'fulfilled' ? outcome.value : (fileBytes ?? new Uint8Array());
        },
      };
    },
    readLiveBytes: () => readCommittedBytes(liveDatabase),
    async vacuumLiveDatabase() {
      const database = await openMemoryDatabase(await readCommittedBytes(liveDatabase));
      try {
        await database.execAsync('VACUUM');
        return await database.serializeAsync();
      } finally {
        await database.closeAsync();
      }
    },
    async writeLiveBytes(fileBytes) {
      const sourceDatabase = await openMemoryDatabase(fileBytes);
      await backupDatabaseAsync({ sourceDatabase, destDatabase: await liveDatabase.open() });
      await sourceDatabase.closeAsync();
    },
    async computeDigest(bytes) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}

export function createBrowserStorage(databaseName: string): StorageAdapters {
  const liveDatabase = createLiveDatabase(databaseName);
  const snapshotFiles = createBrowserByteStore('daystride.snapshots');
  const directoryFiles = createBrowserByteStore('daystride.backupDirectory');
  const backupDirectory = createMemoryBackupDirectory(directoryFiles, snapshotFiles);
  persistStore('daystride.backupDirectory', backupDirectory.state);
  return {
    async openConnection() {
      const connection = await openDeviceConnection(liveDatabase);
      return { ...connection, ...wrapBrowserExecutor(connection) };
    },
    snapshots: createMemorySnapshotStore(createEngine(liveDatabase), snapshotFiles),
    backupDirectory,
    backupStateStorage: {
      readText: () => Promise.resolve(localStorage.getItem(STATE_KEY)),
      writeText: (text) => Promise.resolve().then(() => localStorage.setItem(STATE_KEY, text)),
    },
  };
}
