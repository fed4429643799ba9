import { mergeRecordings } from '@/shared/domain/runs/duplicates';
import type { RunRecording } from '@/shared/domain/runs/run';
import { createTrimmedTimeline } from '@/shared/domain/runs/runTimeline';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';
import { SAMPLE_FIELDS } from '@/shared/domain/runs/series';

import type { Transaction } from '../database';
import { toRunTexts, type CompletedRun } from './completedRun';
import { storeRunAnalysis } from './finalizeRun';
import { selectRecording, storeRecording } from './runRecording';
import { updateRun, type StoredRun } from './runRows';

/** Equal for two recordings that were read from one file in the same way. */
function getFingerprint(recording: RunRecording): string {
  const { segments, points, samples } = recording;
  return JSON.stringify([
    segments.map(({ startedAt, endedAt }) => [startedAt, endedAt]),
    points.length,
    SAMPLE_FIELDS.map((field) => samples.filter((sample) => sample[field] !== null).length),
    [recording.reportedMeters, recording.reportedGainMeters, recording.reportedHeartRateBpm],
  ]);
}

/** Returns the timeline with the user's trim, or without it if it no longer fits `recording`. */
function applyTrim(recording: RunRecording, trimEndAt: number | null) {
  const timeline = createTrimmedTimeline(recording, trimEndAt);
  const endedAt = recording.segments.at(-1)?.endedAt ?? 0;
  return trimEndAt === null || (trimEndAt < endedAt && getUnsaveableReason(timeline) === null)
    ? { timeline, trimEndAt }
    : { timeline: createTrimmedTimeline(recording, null), trimEndAt: null };
}

/**
 * Adds to `run` what it lacks from a file of the same activity. Its type, feeling, local time and
 * trim stay, as do a name and a note that it has.
 */
export async function mergeImportedRun(
  transaction: Transaction,
  run: StoredRun,
  input: CompletedRun,
  importedRecording: RunRecording,
): Promise<'updated' | 'duplicate'> {
  const texts = toRunTexts(input);
  const [name, note] = [run.name ?? texts.name, run.note ?? texts.note];
  const hasNewText = name !== run.name || note !== run.note;
  if (hasNewText) {
    await updateRun(transaction, run.key, { name, note });
  }
  const storedRecording = await selectRecording(transaction, run);
  const recording = mergeRecordings(storedRecording, run.source, importedRecording);
  if (getFingerprint(recording) === getFingerprint(storedRecording)) {
    return hasNewText ? 'updated' : 'duplicate';
  }
  const { timeline, trimEndAt } = applyTrim(recording, run.trimEndAt);
  const { startedAt, endedAt } = recording.segments === storedRecording.segments ? run : input;
  await updateRun(transaction, run.key, { startedAt, endedAt, trimEndAt });
  await storeRecording(transaction, run.key, recording, storedRecording);
  await storeRunAnalysis(transaction, { ...run, trimEndAt }, recording, timeline);
  return 'updated';
}
