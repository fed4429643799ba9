import { createHash } from 'node:crypto';

import type { StorageAdapters } from '@/shared/types/backupStorage';

import { createMemoryByteStore } from './byteStore';
import { createMemoryBackupDirectory } from './memoryBackupDirectory';
import { createMemorySnapshotStore, type SqliteEngine } from './memorySnapshotStore';
import { openSqlJsConnection, type SqlJsConnection } from './sqlJsConnection';

function createEngine(liveConnection: SqlJsConnection): SqliteEngine {
  return {
    async openBytes(fileBytes) {
      const connection = await openSqlJsConnection(fileBytes);
      function closeToBytes() {
        const bytes = connection.exportBytes();
        connection.close();
        return Promise.resolve(bytes);
      }
      return { ...connection, closeToBytes };
    },
    vacuumLiveDatabase: () => liveConnection.vacuumToBytes(),
    readLiveBytes: () => Promise.resolve(liveConnection.exportBytes()),
    writeLiveBytes: (fileBytes) =>
      Promise.resolve().then(() => liveConnection.importBytes(fileBytes)),
    computeDigest: (bytes) => Promise.resolve(createHash('sha256').update(bytes).digest('hex')),
  };
}

/** Returns the stand-ins for snapshots and backups of `liveConnection`, for Node. */
export function createSqlJsStorage(liveConnection: SqlJsConnection) {
  const snapshotFiles = createMemoryByteStore();
  let stateText: string | null = null;
  return {
    snapshots: createMemorySnapshotStore(createEngine(liveConnection), snapshotFiles),
    backupDirectory: createMemoryBackupDirectory(createMemoryByteStore(), snapshotFiles),
    backupStateStorage: {
      readText: () => Promise.resolve(stateText),
      writeText(text) {
        stateText = text;
        return Promise.resolve();
      },
    },
  } satisfies Partial<StorageAdapters>;
}
