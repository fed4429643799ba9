import type { InputFile } from '@/shared/types/files';

const CHUNK_BYTES = 1024 * 1024;

/** Passes all bytes of `file` to `append`, in chunks. */
export async function copyFileContent(
  file: Pick<InputFile, 'readBytes'>,
  append: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  let offset = 0;
  let chunk = await file.readBytes(offset, CHUNK_BYTES);
  while (chunk.length > 0) {
    await append(chunk);
    offset += chunk.length;
    chunk = await file.readBytes(offset, CHUNK_BYTES);
  }
}
