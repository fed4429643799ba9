import { processSlices } from '@/shared/utils/processSlices';

import { createXmlReader, XML_SLICE_LENGTH } from '../xml/xmlReader';
import { createWorkoutVisitor, type Workout } from './healthWorkouts';
import type { Member } from './zipMembers';

const ROOT_NAME = 'HealthData';
const ROOT_TAG = `<${ROOT_NAME}`;
const WORKOUT_TAG = '<Workout ';
/** The root follows a DTD of about 10 kB. */
const MAX_PROLOG_BYTES = 64 * 1024;

/**
 * Returns the workouts of Apple Health's export, or null if `member` is other XML. It yields the
 * fraction that it has read.
 *
 * Gigabytes of measurements precede the first workout. A text search skips them many times faster
 * than the XML parser would, and skips the DTD too, which the parser cannot read.
 */
export async function* readHealthExport(member: Member): AsyncGenerator<number, Workout[] | null> {
  const reader = createXmlReader(new Map([[ROOT_NAME, createWorkoutVisitor]]));
  const decoder = new TextDecoder();
  let expectedTag: string | null = ROOT_TAG;
  let unparsedText = '';
  let byteCount = 0;
  for await (const chunk of member.readChunks()) {
    unparsedText += decoder.decode(chunk, { stream: true });
    byteCount += chunk.length;
    if (expectedTag === ROOT_TAG && unparsedText.includes(ROOT_TAG)) {
      expectedTag = WORKOUT_TAG;
    }
    if (expectedTag === ROOT_TAG && byteCount > MAX_PROLOG_BYTES) {
      return null;
    }
    if (expectedTag === WORKOUT_TAG && unparsedText.includes(WORKOUT_TAG)) {
      unparsedText = `${ROOT_TAG}>${unparsedText.slice(unparsedText.indexOf(WORKOUT_TAG))}`;
      expectedTag = null;
    }
    if (expectedTag === null) {
      await processSlices(unparsedText, XML_SLICE_LENGTH, (text) => reader.writeText(text));
    }
    // A tag can be split between two chunks.
    unparsedText = expectedTag === null ? '' : unparsedText.slice(-expectedTag.length);
    yield byteCount / member.sizeBytes;
  }
  if (expectedTag === ROOT_TAG) {
    return null;
  }
  return expectedTag === null ? reader.readResult() : [];
}
