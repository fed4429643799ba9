import type { StoredFile } from '@/shared/types/backupStorage';

/** Stands in for one directory of files. A caller must not modify bytes that it passes or gets. */
export interface ByteStore {
  listFiles(): Promise<StoredFile[]>;
  findBytes(name: string): Promise<Uint8Array | undefined>;
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

export async function readBytes(store: ByteStore, name: string): Promise<Uint8Array> {
  const bytes = await store.findBytes(name);
  if (!bytes) {
    throw new Error(`File ${name} does not exist`);
  }
  return bytes;
}

export function createMemoryByteStore(): ByteStore {
  const files = new Map<string, Uint8Array>();
  return {
    listFiles: () =>
      Promise.resolve([...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length }))),
    findBytes: (name) => Promise.resolve(files.get(name)),
    writeBytes: (name, bytes) => Promise.resolve(void files.set(name, bytes)),
    deleteFile: (name) => Promise.resolve(void files.delete(name)),
  };
}

/** Keeps its files across reloads, in the browser's Cache Storage. */
export function createBrowserByteStore(cacheName: string): ByteStore {
  const openCache = () => caches.open(cacheName);
  const findBlob = async (name: string) => (await (await openCache()).match(`/${name}`))?.blob();
  return {
    async listFiles() {
      const requests = await (await openCache()).keys();
      const names = requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
      return Promise.all(
        names.map(async (name) => ({ name, sizeBytes: (await findBlob(name))?.size ?? 0 })),
      );
    },
    async findBytes(name) {
      const blob = await findBlob(name);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    writeBytes: async (name, bytes) =>
      (await openCache()).put(`/${name}`, new Response(new Blob([bytes as BlobPart]))),
    async deleteFile(name) {
      await (await openCache()).delete(`/${name}`);
    },
  };
}
