import { ImportError, type ImportErrorCode } from '../importError';

// The largest real exports have about 25,000 files, nest once, and expand about 30 times.
const MAX_ARCHIVE_BYTES = 64 * 1024 ** 3;
const MAX_MEMBER_COUNT = 200_000;
const MAX_EXPANSION_FACTOR = 200;
/** A small archive may expand to this size, whatever the factor. */
const MIN_EXPANSION_BYTES = 200 * 1024 ** 2;
export const MAX_NESTING_DEPTH = 2;

const LIMIT_ERROR_CODES: readonly ImportErrorCode[] = ['tooManyMembers', 'expandsTooMuch'];

/** Returns true for an error that ends the whole archive, not only one member. */
export function isLimitError(error: unknown): boolean {
  return error instanceof ImportError && LIMIT_ERROR_CODES.includes(error.code);
}

/** Counts for an archive of `sizeBytes` together with the archives inside it. */
export function createArchiveLimits(sizeBytes: number) {
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new ImportError('archiveTooLarge');
  }
  let remainingMemberCount = MAX_MEMBER_COUNT;
  let remainingBytes = Math.max(MIN_EXPANSION_BYTES, MAX_EXPANSION_FACTOR * sizeBytes);

  function addExpandedBytes(byteCount: number): void {
    remainingBytes -= byteCount;
    if (remainingBytes < 0) {
      throw new ImportError('expandsTooMuch');
    }
  }

  /** Counts the content of a gzip member, whose size the archive does not state. */
  async function* countChunks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      addExpandedBytes(chunk.length);
      yield chunk;
    }
  }

  return {
    addExpandedBytes,
    countChunks,
    addMembers(memberCount: number): void {
      remainingMemberCount -= memberCount;
      if (remainingMemberCount < 0) {
        throw new ImportError('tooManyMembers');
      }
    },
  };
}

export type ArchiveLimits = ReturnType<typeof createArchiveLimits>;
