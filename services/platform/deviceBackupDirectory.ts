import { Directory, File } from 'expo-file-system';

import { getBackupDirectoryModule } from '@/modules/backup-directory';
import {
  BackupDirectoryError,
  type DirectoryErrorCode,
} from '@/shared/domain/backup/backupDirectoryError';
import type { BackupDirectory } from '@/shared/types/backupStorage';

const CODES_BY_NATIVE_CODE: Partial<Record<string, DirectoryErrorCode>> = {
  ERR_DIRECTORY_MISSING: 'directoryMissing',
  ERR_ACCESS_DENIED: 'accessDenied',
  ERR_DISK_FULL: 'diskFull',
};

/** The codes of iOS and Android with which `pickDirectoryAsync` rejects when the user cancels. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function getNativeCode(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}

function rethrowError(error: unknown): never {
  const code = CODES_BY_NATIVE_CODE[getNativeCode(error)];
  throw code ? new BackupDirectoryError(code, { cause: error }) : error;
}

async function pickDirectory(): Promise<string | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return await getBackupDirectoryModule().setDirectory(uri);
  } catch (error) {
    return CANCELLATION_CODES.includes(getNativeCode(error)) ? null : rethrowError(error);
  }
}

export function createDeviceBackupDirectory(snapshotDirectory: Directory): BackupDirectory {
  const getSnapshotUri = (name: string) => new File(snapshotDirectory, name).uri;
  return {
    pickDirectory,
    releaseDirectory: () => getBackupDirectoryModule().releaseDirectory(),
    listFiles: () => getBackupDirectoryModule().listFiles().catch(rethrowError),
    writeFile: (name, snapshotName) =>
      getBackupDirectoryModule().writeFile(name, getSnapshotUri(snapshotName)).catch(rethrowError),
    readFile: (name, snapshotName) =>
      getBackupDirectoryModule().readFile(name, getSnapshotUri(snapshotName)).catch(rethrowError),
    deleteFile: (name) => getBackupDirectoryModule().deleteFile(name).catch(rethrowError),
  };
}
