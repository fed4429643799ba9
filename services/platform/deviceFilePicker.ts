import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, InputFile } from '@/shared/types/files';
import { logError } from '@/shared/utils/errors';

import { getCacheDirectory } from './cacheDirectories';

/** A larger file takes too long to copy for its name alone. */
const MAX_NAME_COPY_BYTES = 50 * 1024 * 1024;

/** Picked files can share a name, so each gets its own directory. */
function createPickedFileDirectory(): Directory {
  const directory = new Directory(getCacheDirectory('pickedFiles'), randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/**
 * `File.name` is the end of the URI, which on Android can be a document id such as `msf:123`.
 * expo-file-system reveals the display name only by giving it to a copy in a directory.
 */
async function readDisplayName(file: File): Promise<string> {
  if (file.extension !== '' || file.size > MAX_NAME_COPY_BYTES) {
    return file.name;
  }
  const directory = createPickedFileDirectory();
  try {
    await file.copy(directory);
    return directory.list()[0]?.name ?? file.name;
  } finally {
    directory.delete();
  }
}

function toInputFile(file: File): InputFile {
  return {
    sizeBytes: file.size,
    readName: () =>
      readDisplayName(file).catch((error: unknown) => {
        logError(error);
        return file.name;
      }),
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

export const deviceFilePicker: FilePicker = {
  async pickFiles({ isMultiple }) {
    const { result } = isMultiple
      ? await File.pickFileAsync({ multipleFiles: true })
      : await File.pickFileAsync({ multipleFiles: false });
    const files = [result ?? []].flat();
    // iOS returns copies in the temporary directory, which `deleteCachedFiles` does not cover.
    // Android returns the user's own documents, which must not move.
    if (Platform.OS === 'ios') {
      await Promise.all(files.map((file) => file.move(createPickedFileDirectory())));
    }
    return files.map(toInputFile);
  },
};
