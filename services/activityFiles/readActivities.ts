import { Gunzip } from 'fflate';

import { processSlices } from '@/shared/utils/processSlices';

import type { Activity } from './activity';
import { decompressChunks, hasSignature, joinChunks } from './byteChunks';
import { readFitActivities } from './fit/readFitActivities';
import { ImportError } from './importError';
import { createGpxVisitor } from './xml/gpxVisitor';
import { createTcxVisitor } from './xml/tcxVisitor';
import { createXmlReader, XML_SLICE_LENGTH } from './xml/xmlReader';

const XML_VISITOR_FACTORIES = new Map([
  ['gpx', createGpxVisitor],
  ['TrainingCenterDatabase', createTcxVisitor],
]);

async function readXmlActivities(bytes: Uint8Array): Promise<Activity[]> {
  const reader = createXmlReader(XML_VISITOR_FACTORIES);
  const decoder = new TextDecoder();
  await processSlices(bytes, XML_SLICE_LENGTH, (chunk) =>
    reader.writeText(decoder.decode(chunk, { stream: true })),
  );
  return reader.readResult();
}

/**
 * Returns the activities of a GPX, TCX or FIT file, which may be compressed with gzip. The content
 * decides the format. Throws an `ImportError` if there are none.
 *
 * @param countChunks Passes the decompressed chunks through, so that an archive can limit them.
 */
export async function readActivities(
  fileBytes: Uint8Array,
  countChunks = (chunks: AsyncIterable<Uint8Array>) => chunks,
): Promise<Activity[]> {
  const bytes = hasSignature(fileBytes, 0, '\x1f\x8b')
    ? await joinChunks(countChunks(decompressChunks([fileBytes], Gunzip)))
    : fileBytes;
  if (bytes.length === 0) {
    throw new ImportError('empty');
  }
  const isFit = hasSignature(bytes, 8, '.FIT');
  const activities = await (isFit ? readFitActivities(bytes) : readXmlActivities(bytes));
  if (activities.length === 0) {
    throw new ImportError('noActivity');
  }
  return activities;
}
