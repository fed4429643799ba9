import type { RunRecording } from '@/shared/domain/runs/run';

import type { Reader, Transaction } from '../database';
import { insertRunPoints, selectRunPoints } from './runPoints';
import { selectSegments, updateRun, type StoredRun } from './runRows';
import { replaceRunSamples, selectRunSamples } from './runSamples';

/** Returns everything recorded, including a trimmed end. */
export async function selectRecording(reader: Reader, run: StoredRun): Promise<RunRecording> {
  const points = await selectRunPoints(reader, run.key);
  const samples = await selectRunSamples(reader, run.key);
  // Version 1 stored the reported distance of a run without points only as its total.
  const hasOnlyTotals = points.length + samples.length === 0 && run.distanceMeters > 0;
  return {
    segments: await selectSegments(reader, run.key),
    points,
    samples,
    reportedMeters: run.reportedMeters ?? (hasOnlyTotals ? run.distanceMeters : null),
    reportedGainMeters: run.reportedGainMeters,
    reportedHeartRateBpm: run.reportedHeartRateBpm,
  };
}

/** Stores `recording`, except for the arrays that it shares with the run's `storedRecording`. */
export async function storeRecording(
  transaction: Transaction,
  runKey: number,
  recording: RunRecording,
  storedRecording?: RunRecording,
): Promise<void> {
  const { segments, points, samples, ...reportedTotals } = recording;
  await updateRun(transaction, runKey, reportedTotals);
  if (segments !== storedRecording?.segments) {
    await transaction.run('DELETE FROM RunSegment WHERE runKey = ?', [runKey]);
    await transaction.run(
      `INSERT INTO RunSegment (runKey, segment, startedAt, endedAt)
       SELECT ?, value ->> 'segment', value ->> 'startedAt', value ->> 'endedAt' FROM json_each(?)`,
      [runKey, JSON.stringify(segments)],
    );
  }
  if (points !== storedRecording?.points) {
    await transaction.run('DELETE FROM RunPointBlock WHERE runKey = ?', [runKey]);
    await insertRunPoints(transaction, runKey, points);
  }
  if (samples !== storedRecording?.samples) {
    await replaceRunSamples(transaction, runKey, 0, samples);
  }
}
