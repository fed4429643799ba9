import { createInputFile } from '@/dev/standIns/memoryFiles';
import { exportBackup } from '@/services/backup/exportBackup';
import type { InputFile } from '@/shared/types/files';

import type { TestServices } from './createTestServices';

/** Exports all data, and takes the file from the stand-in share sheet. */
export async function exportBlob(services: TestServices): Promise<Blob> {
  await exportBackup(services);
  const sharedFile = services.adapters.fileSharing.sharedFiles.pop();
  if (!sharedFile) {
    throw new Error('exportBackup shared no file');
  }
  return sharedFile.blob;
}

export function createBackupFile(content: Blob | Uint8Array | string): InputFile {
  return createInputFile('backup.json', content);
}
