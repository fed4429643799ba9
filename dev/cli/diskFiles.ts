import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { appendFile, open } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import type { Services } from '@/services/createServices';
import type { CachedFile } from '@/shared/types/files';
import type { TemporaryFiles } from '@/shared/types/importFiles';

/** Reads the file at `path` in ranges, as the phone does. `deleteCopy` leaves it in place. */
export function openDiskFile(path: string): CachedFile {
  return {
    sizeBytes: statSync(path).size,
    readName: () => Promise.resolve(basename(path)),
    async readBytes(offset, byteCount) {
      const handle = await open(path);
      const { buffer, bytesRead } = await handle
        .read(new Uint8Array(byteCount), 0, byteCount, offset)
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
    deleteCopy: () => undefined,
  };
}

const diskTemporaryFiles: TemporaryFiles = {
  createFile() {
    const directory = mkdtempSync(join(tmpdir(), 'daystride-'));
    const path = join(directory, 'temporary');
    writeFileSync(path, '');
    return {
      ...openDiskFile(path),
      get sizeBytes() {
        return statSync(path).size;
      },
      append: (chunk) => appendFile(path, chunk),
      deleteCopy: () => rmSync(directory, { recursive: true }),
    };
  },
};

/** Returns `services` that extract a nested archive to the disk, not into memory. */
export function withDiskTemporaryFiles(services: Services): Services {
  return { ...services, adapters: { ...services.adapters, temporaryFiles: diskTemporaryFiles } };
}
