import type { CachedFile } from '@/shared/types/files';
import type { IncomingFiles, TemporaryFiles } from '@/shared/types/importFiles';

import { createInputFile } from './memoryFiles';

interface MemoryIncomingFiles extends IncomingFiles {
  /** Acts as another app that opens these files. Before a subscription, that is a cold start. */
  openFiles(contentsByName: Record<string, Blob | Uint8Array | string>): void;
}

export function createMemoryIncomingFiles(): MemoryIncomingFiles {
  let listener: ((files: CachedFile[]) => void) | null = null;
  const pendingFiles: CachedFile[] = [];

  function deliverFiles() {
    if (listener && pendingFiles.length > 0) {
      listener(pendingFiles.splice(0));
    }
  }

  return {
    openFiles(contentsByName) {
      pendingFiles.push(
        ...Object.entries(contentsByName).map((entry) => createInputFile(...entry)),
      );
      deliverFiles();
    },
    subscribe(newListener) {
      listener = newListener;
      deliverFiles();
      return () => (listener = null);
    },
  };
}

export function createMemoryTemporaryFiles(): TemporaryFiles & { countFiles(): number } {
  let fileCount = 0;
  return {
    countFiles: () => fileCount,
    createFile() {
      const chunks: Uint8Array[] = [];
      let sizeBytes = 0;
      let content: CachedFile | null = null;
      fileCount += 1;
      return {
        get sizeBytes() {
          return sizeBytes;
        },
        append(chunk) {
          chunks.push(chunk);
          sizeBytes += chunk.length;
          content = null;
          return Promise.resolve();
        },
        readName: () => Promise.resolve('temporary'),
        readBytes(offset, byteCount) {
          content ??= createInputFile('temporary', new Blob(chunks as BlobPart[]));
          return content.readBytes(offset, byteCount);
        },
        deleteCopy: () => (fileCount -= 1),
      };
    },
  };
}
