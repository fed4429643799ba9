import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { backupDatabaseAsync, defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SnapshotStore } from '@/shared/types/backupStorage';
import type { InputFile } from '@/shared/types/files';
import { copyFileContent } from '@/shared/utils/copyFileContent';
import { logError } from '@/shared/utils/errors';

import type { LiveDatabase } from './deviceDatabase';
import { readFileBytes } from './readFileBytes';

/** expo-sqlite's `defaultDatabaseDirectory`, relative to `Paths.document`. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

/** The files of one database. The log and the journal can hold part of its content. */
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

const NEW_CONNECTION = { useNewConnection: true };

export function getSnapshotDirectory({ fileName }: LiveDatabase): Directory {
  return new Directory(Paths.document, DATABASE_DIRECTORY_NAME, `${fileName}-snapshots`);
}

async function moveDatabaseFiles(source: File, destination: File): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    const file = new File(source.uri + suffix);
    if (file.exists) {
      await file.move(new File(destination.uri + suffix));
    }
  }
}

function deleteDatabaseFiles({ uri }: File): void {
  const files = FILE_SUFFIXES.map((suffix) => new File(uri + suffix));
  files.filter((file) => file.exists).forEach((file) => file.delete());
}

async function writeInputFile(input: InputFile, file: File): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await copyFileContent(input, (chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

export function createDeviceSnapshotStore(liveDatabase: LiveDatabase): SnapshotStore {
  const directory = getSnapshotDirectory(liveDatabase);
  // expo-file-system takes URIs, and SQLite takes paths.
  const directoryPath = `${String(defaultDatabaseDirectory)}/${directory.name}`;
  const liveFile = new File(directory.parentDirectory, liveDatabase.fileName);
  const getFile = (name: string) => new File(directory, name);
  const openDatabase = (name: string) => openDatabaseAsync(name, NEW_CONNECTION, directoryPath);

  return {
    openDatabase,
    createDirectory: () =>
      Promise.resolve().then(() => directory.create({ intermediates: true, idempotent: true })),
    listFiles: () =>
      Promise.resolve().then(() =>
        directory.list().map(({ name, size }) => ({ name, sizeBytes: size ?? 0 })),
      ),
    async copyLiveDatabase(name) {
      // In WAL mode a second connection reads one commit while the first keeps writing.
      const database = await openDatabaseAsync(liveDatabase.fileName, NEW_CONNECTION);
      try {
        await database.runAsync('VACUUM INTO ?', [`${directoryPath}/${name}`]);
      } finally {
        await database.closeAsync();
      }
    },
    async overwriteLiveDatabase(name) {
      // Opening a missing file creates an empty database, which would then replace the data.
      if (!getFile(name).exists) {
        throw new Error(`Snapshot ${name} does not exist`);
      }
      const sourceDatabase = await openDatabase(name);
      try {
        await backupDatabaseAsync({ sourceDatabase, destDatabase: await liveDatabase.open() });
      } finally {
        // A rejection tells the caller that nothing was replaced.
        await sourceDatabase.closeAsync().catch(logError);
      }
    },
    async replaceLiveFile(name, displacedName) {
      await liveDatabase.close();
      await moveDatabaseFiles(liveFile, getFile(displacedName));
      await moveDatabaseFiles(getFile(name), liveFile);
    },
    async readLiveFile() {
      await liveDatabase.close();
      return { readBytes: (offset, byteCount) => readFileBytes(liveFile, offset, byteCount) };
    },
    importFile: (file, name) => writeInputFile(file, getFile(name)),
    copyFile: (name, newName) => getFile(name).copy(getFile(newName)),
    renameFile: (name, newName) => moveDatabaseFiles(getFile(name), getFile(newName)),
    computeDigest: (name) => getFile(name).digest('SHA-256'),
    deleteFile: (name) => Promise.resolve().then(() => deleteDatabaseFiles(getFile(name))),
  };
}
