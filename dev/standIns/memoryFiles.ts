import type { CachedFile, FilePicker, FileSharing } from '@/shared/types/files';

export interface SharedFile {
  name: string;
  mimeType: string;
  blob: Blob;
}

export interface MemoryFileSharing extends FileSharing {
  sharedFiles: SharedFile[];
}

export interface MemoryFilePicker extends FilePicker {
  /** Sets the result of the next `pickFiles` call. */
  setNextFiles(files: CachedFile[]): void;
}

export function createInputFile(name: string, content: Blob | Uint8Array | string): CachedFile {
  const blob = new Blob([content as BlobPart]);
  return {
    sizeBytes: blob.size,
    readName: () => Promise.resolve(name),
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
    deleteCopy: () => undefined,
  };
}

export function createMemoryFileSharing(onShare?: (file: SharedFile) => void): MemoryFileSharing {
  const sharedFiles: SharedFile[] = [];

  function addFile(name: string, mimeType: string, chunks: BlobPart[]) {
    const file = { name, mimeType, blob: new Blob(chunks, { type: mimeType }) };
    sharedFiles.push(file);
    onShare?.(file);
  }

  return {
    sharedFiles,
    shareText(text) {
      addFile('message.txt', 'text/plain', [text]);
      return Promise.resolve();
    },
    async shareFile(output) {
      const chunks: Blob[] = [];
      await output.writeContent((chunk) => {
        chunks.push(new Blob([chunk as BlobPart]));
        return Promise.resolve();
      });
      addFile(output.name, output.mimeType, chunks);
    },
    deleteCachedFiles() {
      sharedFiles.length = 0;
      return Promise.resolve();
    },
  };
}

export function createMemoryFilePicker(): MemoryFilePicker {
  let nextFiles: CachedFile[] = [];
  return {
    setNextFiles(files) {
      nextFiles = files;
    },
    pickFiles: () => Promise.resolve(nextFiles.splice(0)),
  };
}
