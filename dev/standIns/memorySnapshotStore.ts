import type { SnapshotStore } from '@/shared/types/backupStorage';
import type { SqlExecutor } from '@/shared/types/sqlConnection';

import { readBytes, type ByteStore } from './byteStore';
import { createInputFile } from './memoryFiles';

interface MemoryDatabase extends SqlExecutor {
  /** Closes the database, and returns its file. */
  closeToBytes(): Promise<Uint8Array>;
}

/** A build of SQLite that has no shared file system, and so exchanges databases as bytes. */
export interface SqliteEngine {
  openBytes(fileBytes?: Uint8Array): Promise<MemoryDatabase>;
  /** Returns the result of VACUUM INTO on the last commit of the live database. */
  vacuumLiveDatabase(): Promise<Uint8Array>;
  readLiveBytes(): Promise<Uint8Array>;
  writeLiveBytes(fileBytes: Uint8Array): Promise<void>;
  computeDigest(bytes: Uint8Array): Promise<string>;
}

export function createMemorySnapshotStore(engine: SqliteEngine, files: ByteStore): SnapshotStore {
  const copyFile = async (name: string, newName: string) =>
    files.writeBytes(newName, await readBytes(files, name));
  const overwriteLiveDatabase = async (name: string) =>
    engine.writeLiveBytes(await readBytes(files, name));

  return {
    copyFile,
    overwriteLiveDatabase,
    createDirectory: () => Promise.resolve(),
    listFiles: () => files.listFiles(),
    deleteFile: (name) => files.deleteFile(name),
    computeDigest: async (name) => engine.computeDigest(await readBytes(files, name)),
    importFile: async (file, name) =>
      files.writeBytes(name, await file.readBytes(0, file.sizeBytes)),
    readLiveFile: async () => createInputFile('daystride.db', await engine.readLiveBytes()),
    copyLiveDatabase: async (name) => files.writeBytes(name, await engine.vacuumLiveDatabase()),
    async replaceLiveFile(name, displacedName) {
      await files.writeBytes(displacedName, await engine.readLiveBytes());
      await overwriteLiveDatabase(name);
      await files.deleteFile(name);
    },
    async openDatabase(name) {
      const database = await engine.openBytes(await files.findBytes(name));
      const closeAsync = async () => files.writeBytes(name, await database.closeToBytes());
      return { ...database, closeAsync };
    },
    async renameFile(name, newName) {
      await copyFile(name, newName);
      await files.deleteFile(name);
    },
  };
}
