import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, InputFile } from '@/shared/types/files';

import { getCacheDirectory } from './cacheDirectories';

function toInputFile(file: File): InputFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    async readBytes(offset, byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

async function moveToCache(file: File): Promise<void> {
  // Picked files can share a name, so each gets its own directory.
  const directory = new Directory(getCacheDirectory('pickedFiles'), randomUUID());
  directory.create({ intermediates: true });
  await file.move(directory);
}

export const deviceFilePicker: FilePicker = {
  async pickFiles({ isMultiple }) {
    const { result } = isMultiple
      ? await File.pickFileAsync({ multipleFiles: true })
      : await File.pickFileAsync({ multipleFiles: false });
    const files = [result ?? []].flat();
    // iOS returns copies in the temporary directory, which `deleteCachedFiles` does not cover.
    // Android returns the user's own documents, which must not move.
    if (Platform.OS === 'ios') {
      await Promise.all(files.map(moveToCache));
    }
    return files.map(toInputFile);
  },
};
