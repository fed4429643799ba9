import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  BackupDirectoryError,
  type DirectoryErrorCode,
} from '@/shared/domain/backup/backupDirectoryError';
import type { BackupDirectory } from '@/shared/types/backupStorage';

import { readBytes, type ByteStore } from './byteStore';

interface DirectoryState {
  /** The result of `pickDirectory`. Null acts as Cancel. */
  pickedName: string | null;
  /** Picking the directory clears every code except `diskFull`. */
  errorCode: DirectoryErrorCode | null;
}

export interface MemoryBackupDirectory extends BackupDirectory {
  state: StoreApi<DirectoryState>;
  files: ByteStore;
}

export function createMemoryBackupDirectory(
  files: ByteStore,
  snapshotFiles: ByteStore,
): MemoryBackupDirectory {
  const state = createStore<DirectoryState>(() => ({
    pickedName: 'Daystride',
    errorCode: 'accessDenied',
  }));

  function runWithAccess<Result>(operation: () => Promise<Result>): Promise<Result> {
    const { errorCode } = state.getState();
    const isAccessible = errorCode === null || errorCode === 'diskFull';
    return isAccessible ? operation() : Promise.reject(new BackupDirectoryError(errorCode));
  }

  async function writeFile(name: string, snapshotName: string) {
    if (await files.findBytes(name)) {
      throw new Error(`File ${name} already exists`);
    }
    const bytes = await readBytes(snapshotFiles, snapshotName);
    if (state.getState().errorCode === 'diskFull') {
      await files.writeBytes(name, bytes.subarray(0, bytes.length / 2));
      throw new BackupDirectoryError('diskFull');
    }
    await files.writeBytes(name, bytes);
  }

  return {
    state,
    files,
    pickDirectory() {
      const { pickedName, errorCode } = state.getState();
      if (pickedName !== null && errorCode !== 'diskFull') {
        state.setState({ errorCode: null });
      }
      return Promise.resolve(pickedName);
    },
    releaseDirectory() {
      state.setState({ errorCode: 'accessDenied' });
      return Promise.resolve();
    },
    listFiles: () => runWithAccess(() => files.listFiles()),
    writeFile: (name, snapshotName) => runWithAccess(() => writeFile(name, snapshotName)),
    readFile: (name, snapshotName) =>
      runWithAccess(async () =>
        snapshotFiles.writeBytes(snapshotName, await readBytes(files, name)),
      ),
    deleteFile: (name) => runWithAccess(() => files.deleteFile(name)),
  };
}
