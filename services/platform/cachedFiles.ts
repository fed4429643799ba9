import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import type { CachedFile } from '@/shared/types/files';
import type { TemporaryFiles } from '@/shared/types/importFiles';
import { logError } from '@/shared/utils/errors';

import { getCacheDirectory } from './cacheDirectories';
import { readFileBytes } from './readFileBytes';

let hasDeletedLeftovers = false;

/** Files can share a name, so each copy gets its own directory. */
function createCopyDirectory(): Directory {
  const parent = getCacheDirectory('pickedFiles');
  // A process that was killed during an import can leave gigabytes behind.
  if (!hasDeletedLeftovers && parent.exists) {
    parent.delete();
  }
  hasDeletedLeftovers = true;
  const directory = new Directory(parent, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) {
      directory.delete();
    }
  } catch (error) {
    logError(error);
  }
}

function toCachedFile(copy: File, name: string): CachedFile {
  return {
    sizeBytes: copy.size,
    readName: () => Promise.resolve(name),
    readBytes: (offset, byteCount) => readFileBytes(copy, offset, byteCount),
    deleteCopy: () => deleteDirectory(copy.parentDirectory),
  };
}

interface CopyOptions {
  /** True if `uri` is already a copy that the system made for the app, as on iOS. */
  isSystemCopy: boolean;
  /** Defaults to the name that the system gives to the copy. */
  name?: string;
}

/**
 * Brings the file at `uri` into the cache, because a `content://` file may be a pipe that cannot
 * seek. If that fails, the result rejects when it is read, so one file does not fail the others.
 */
export async function copyToCache(uri: string, options: CopyOptions): Promise<CachedFile> {
  const source = new File(uri);
  const directory = createCopyDirectory();
  try {
    await (options.isSystemCopy ? source.move(directory) : source.copy(directory));
    const [copy] = directory.list();
    if (!(copy instanceof File)) {
      throw new Error(`Expected a file as the copy of ${uri}`);
    }
    return toCachedFile(copy, options.name ?? copy.name);
  } catch (cause) {
    deleteDirectory(directory);
    return {
      sizeBytes: 0,
      readName: () => Promise.resolve(options.name ?? source.name),
      readBytes: () => Promise.reject(new Error(`Cannot copy ${uri}`, { cause })),
      deleteCopy: () => undefined,
    };
  }
}

export const deviceTemporaryFiles: TemporaryFiles = {
  createFile() {
    const file = new File(createCopyDirectory(), 'temporary');
    file.create();
    const temporaryFile = {
      ...toCachedFile(file, file.name),
      async append(chunk: Uint8Array) {
        await file.write(chunk, { append: true });
        temporaryFile.sizeBytes += chunk.length;
      },
    };
    return temporaryFile;
  },
};
