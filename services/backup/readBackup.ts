import type { RecordBatch } from '@/repositories/backup/entities';
import {
  createCorruptBackupError,
  createTruncatedFileError,
  createUnsupportedFormatError,
  createUtf16Error,
} from '@/shared/domain/backup/backupErrors';
import type { BackupSummary } from '@/shared/domain/backup/backupFormat';
import type { InputFile } from '@/shared/types/files';
import type { ProgressOptions } from '@/shared/types/progress';
import { UserError } from '@/shared/utils/errors';

import { BackupValidator } from './backupValidator';
import { JsonSplitError, JsonSplitter, type JsonMember } from './jsonSplitter';

const CHUNK_BYTES = 256 * 1024;

/** The first two bytes of JSON in UTF-16: a byte-order mark or "{", in each byte order. */
const UTF_16_PREFIXES = ['255,254', '254,255', '123,0', '0,123'];

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch (error) {
    throw new JsonSplitError('malformed', { cause: error });
  }
}

async function readMembers(
  file: InputFile,
  { signal, onProgress }: ProgressOptions,
  handleMember: (member: JsonMember) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = new JsonSplitter();
  let offset = 0;
  let bytes = await file.readBytes(offset, CHUNK_BYTES);
  if (bytes.length === 0) {
    throw new UserError('This file is empty. Copy or download it again.');
  }
  if (UTF_16_PREFIXES.includes(bytes.subarray(0, 2).join())) {
    throw createUtf16Error();
  }
  while (bytes.length > 0) {
    for (const member of splitter.write(decodeChunk(decoder, bytes))) {
      await handleMember(member);
    }
    offset += bytes.length;
    onProgress?.(offset / Math.max(offset, file.sizeBytes));
    bytes = await file.readBytes(offset, CHUNK_BYTES);
    signal?.throwIfAborted();
  }
  await handleMember(splitter.end());
}

function toUserError({ reason }: JsonSplitError, isRecognized: boolean): UserError {
  if (reason === 'truncated') {
    return createTruncatedFileError();
  }
  if (!isRecognized) {
    return createUnsupportedFormatError();
  }
  return createCorruptBackupError(
    reason === 'oversized' ? 'one of its records is too large' : 'part of it can’t be read',
  );
}

/**
 * Streams and validates `file`, and passes its records to `handleBatch`. A later part of the file
 * can still be rejected, so whatever `handleBatch` writes must be in a transaction.
 */
export async function readBackup(
  file: InputFile,
  options: ProgressOptions = {},
  handleBatch?: (batch: RecordBatch) => Promise<void>,
): Promise<BackupSummary> {
  const validator = new BackupValidator();
  try {
    await readMembers(file, options, async (member) => {
      const batch = validator.addMember(member);
      if (batch) {
        await handleBatch?.(batch);
      }
    });
  } catch (error) {
    throw error instanceof JsonSplitError ? toUserError(error, validator.isRecognized) : error;
  }
  return validator.finish();
}
