// The default build of zip.js needs WebAssembly, which Hermes lacks.
import { Reader, ZipReader, type FileEntry } from '@zip.js/zip.js/index-native.js';
import { Inflate } from 'fflate';

import type { InputFile } from '@/shared/types/files';
import { yieldToEventLoop } from '@/shared/utils/processSlices';

import { decompressChunks } from '../byteChunks';
import { ImportError } from '../importError';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
/** zip.js reads the directory in one piece. This holds 200,000 entries with long names. */
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;

export interface Member {
  /** The name inside the archive. It is only compared and displayed, never used as a path. */
  name: string;
  compressedBytes: number;
  sizeBytes: number;
  isEncrypted: boolean;
  /** Yields the content, and throws if it is not of `sizeBytes`. */
  readChunks(): AsyncGenerator<Uint8Array>;
}

class InputFileReader extends Reader<InputFile> {
  private readonly file: InputFile;

  constructor(file: InputFile) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override async readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    const availableCount = Math.min(byteCount, this.size - offset);
    if (availableCount > MAX_DIRECTORY_BYTES) {
      throw new ImportError('tooManyMembers');
    }
    return availableCount > 0 ? this.file.readBytes(offset, availableCount) : new Uint8Array();
  }
}

function toImportError(cause: unknown): ImportError {
  return cause instanceof ImportError ? cause : new ImportError('corrupt', { cause });
}

async function* readCompressedChunks(entry: FileEntry): AsyncGenerator<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const reader = readable.getReader();
  const pendingError = entry.getData(writable, { passThrough: true, useWebWorkers: false }).then(
    () => null,
    // zip.js leaves the stream open if it fails before the first chunk.
    (cause: unknown) => reader.cancel().then(() => toImportError(cause)),
  );
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      yield result.value;
    }
    const error = await pendingError;
    if (error) {
      throw error;
    }
  } finally {
    await reader.cancel();
  }
}

/** fflate inflates here, because zip.js would block for a whole chunk of 64 kB without a JIT. */
async function* readContentChunks(entry: FileEntry): AsyncGenerator<Uint8Array> {
  if (![STORE_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
    throw new ImportError('unknownCompression');
  }
  const compressedChunks = readCompressedChunks(entry);
  const isStored = entry.compressionMethod === STORE_METHOD;
  let byteCount = 0;
  for await (const chunk of isStored
    ? compressedChunks
    : decompressChunks(compressedChunks, Inflate)) {
    byteCount += chunk.length;
    if (byteCount > entry.uncompressedSize) {
      break;
    }
    yield chunk;
  }
  if (byteCount !== entry.uncompressedSize) {
    throw new ImportError('corrupt');
  }
}

/**
 * Yields the files of a ZIP archive, and keeps none of them in memory.
 *
 * @param checkEntryCount Receives the number of entries before the first is yielded.
 */
export async function* listMembers(
  file: InputFile,
  checkEntryCount?: (entryCount: number) => void,
): AsyncGenerator<Member> {
  let entryCount = 0;
  let isFirstEntry = true;
  const entries = new ZipReader(new InputFileReader(file)).getEntriesGenerator({
    onprogress(_, total) {
      entryCount = total;
      return undefined;
    },
  });
  try {
    for await (const entry of entries) {
      if (isFirstEntry) {
        checkEntryCount?.(entryCount);
        isFirstEntry = false;
      }
      await yieldToEventLoop();
      if (!entry.directory) {
        yield {
          name: entry.filename.replaceAll('\\', '/'),
          compressedBytes: entry.compressedSize,
          sizeBytes: entry.uncompressedSize,
          isEncrypted: entry.encrypted,
          readChunks: () => readContentChunks(entry),
        };
      }
    }
  } catch (cause) {
    throw toImportError(cause);
  }
}
