import type { Gunzip, Inflate } from 'fflate';

import { yieldToEventLoop } from '@/shared/utils/processSlices';

import { ImportError } from './importError';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;

/** XML expands 30 times, and without a JIT this much then takes about a frame. */
const COMPRESSED_SLICE_BYTES = 4 * 1024;

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

/** Yields the content of compressed `chunks`, and lets touches be handled in between. */
export async function* decompressChunks(
  chunks: Chunks,
  Decompressor: typeof Gunzip | typeof Inflate,
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const decompressor = new Decompressor((chunk) => output.push(chunk));

  function decompressSlice(slice: Uint8Array, isLast: boolean): Uint8Array[] {
    try {
      decompressor.push(slice, isLast);
    } catch (cause) {
      throw new ImportError('corrupt', { cause });
    }
    return output.splice(0);
  }

  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += COMPRESSED_SLICE_BYTES) {
      await yieldToEventLoop();
      yield* decompressSlice(chunk.subarray(offset, offset + COMPRESSED_SLICE_BYTES), false);
    }
  }
  yield* decompressSlice(new Uint8Array(), true);
}

/** Joins `chunks`, and throws as soon as they exceed `MAX_FILE_BYTES`. */
export async function joinChunks(chunks: Chunks): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new ImportError('tooLarge');
    }
    parts.push(chunk);
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
