import type { CachedFile } from './files';

export interface IncomingFiles {
  /** Calls `listener` with the files that another app opens with this one, also at a cold start. */
  subscribe(listener: (files: CachedFile[]) => void): () => void;
}

export interface TemporaryFiles {
  /** Returns an empty file in the cache, whose `sizeBytes` grows with each `append`. */
  createFile(): CachedFile & { append(chunk: Uint8Array): Promise<void> };
}
