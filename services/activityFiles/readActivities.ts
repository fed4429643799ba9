import { Gunzip } from 'fflate';

import { UserError } from '@/shared/utils/errors';
import { processSlices } from '@/shared/utils/processSlices';

import type { Activity } from './activity';
import { readFitActivities } from './fit/readFitActivities';
import { IMPORT_ERROR_MESSAGES } from './importErrorMessages';
import { createGpxVisitor } from './xml/gpxVisitor';
import { createTcxVisitor } from './xml/tcxVisitor';
import { createXmlReader } from './xml/xmlReader';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;

// Without a JIT, one chunk of either kind takes about a frame.
const XML_CHUNK_BYTES = 32 * 1024;
const GZIP_CHUNK_BYTES = 4 * 1024;

const XML_VISITOR_FACTORIES = new Map([
  ['gpx', createGpxVisitor],
  ['TrainingCenterDatabase', createTcxVisitor],
]);

function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

async function decompressGzip(bytes: Uint8Array): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((chunk) => {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new UserError(IMPORT_ERROR_MESSAGES.tooLarge);
    }
    chunks.push(chunk);
  });
  try {
    await processSlices(bytes, GZIP_CHUNK_BYTES, (chunk) => gunzip.push(chunk));
    gunzip.push(new Uint8Array(), true);
  } catch (cause) {
    throw cause instanceof UserError
      ? cause
      : new UserError(IMPORT_ERROR_MESSAGES.corrupt, { cause });
  }
  const output = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}

async function readXmlActivities(bytes: Uint8Array): Promise<Activity[]> {
  const reader = createXmlReader(XML_VISITOR_FACTORIES);
  const decoder = new TextDecoder();
  await processSlices(bytes, XML_CHUNK_BYTES, (chunk) =>
    reader.writeText(decoder.decode(chunk, { stream: true })),
  );
  return reader.readActivities();
}

/**
 * Returns the activities of a GPX, TCX or FIT file, which may be compressed with gzip. The content
 * decides the format. Throws a `UserError` that names the cause if there are none.
 */
export async function readActivities(fileBytes: Uint8Array): Promise<Activity[]> {
  const bytes = hasSignature(fileBytes, 0, '\x1f\x8b')
    ? await decompressGzip(fileBytes)
    : fileBytes;
  if (bytes.length === 0) {
    throw new UserError(IMPORT_ERROR_MESSAGES.empty);
  }
  if (hasSignature(bytes, 0, 'PK\x03\x04')) {
    throw new UserError(IMPORT_ERROR_MESSAGES.zipArchive);
  }
  const isFit = hasSignature(bytes, 8, '.FIT');
  const activities = await (isFit ? readFitActivities(bytes) : readXmlActivities(bytes));
  if (activities.length === 0) {
    throw new UserError(IMPORT_ERROR_MESSAGES.noActivity);
  }
  return activities;
}
