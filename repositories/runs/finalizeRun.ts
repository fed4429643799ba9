import { computeEfforts } from '@/shared/domain/runs/efforts';
import type { RunRecording, RunTotals } from '@/shared/domain/runs/run';
import { createTrimmedTimeline, type RunTimeline } from '@/shared/domain/runs/runTimeline';
import { computeSensorTotals } from '@/shared/domain/runs/sensorTotals';
import { createThumbnailPath } from '@/shared/domain/runs/thumbnail';

import type { Transaction } from '../database';
import { selectRecording } from './runRecording';
import { selectRuns, updateRun, type StoredRun } from './runRows';

/** Stores the values that derive from a run's recording: totals, thumbnail and fastest efforts. */
export async function storeRunAnalysis(
  transaction: Transaction,
  { key, source, trimEndAt }: Pick<StoredRun, 'key' | 'source' | 'trimEndAt'>,
  recording: RunRecording,
  timeline: RunTimeline,
): Promise<void> {
  await updateRun(transaction, key, {
    distanceMeters: timeline.distanceMeters,
    movingSeconds: timeline.movingSeconds,
    thumbnailPath: createThumbnailPath(timeline.routeSamples),
    ...computeSensorTotals(recording, source, trimEndAt),
  });
  await transaction.run('DELETE FROM RunEffort WHERE runKey = ?', [key]);
  const efforts = computeEfforts(timeline);
  if (efforts.length > 0) {
    await transaction.run(
      `INSERT INTO RunEffort (runKey, distanceMeters, seconds)
       VALUES ${efforts.map(() => '(?, ?, ?)').join()}`,
      efforts.flatMap(({ distanceMeters, seconds }) => [key, distanceMeters, seconds]),
    );
  }
}

/**
 * Recomputes a run's totals, thumbnail and fastest efforts from its stored recording and trim.
 * Every segment must be closed. The state and `endedAt` are left to the caller.
 */
export async function finalizeRun(transaction: Transaction, runKey: number): Promise<RunTotals> {
  const [run] = await selectRuns(transaction, 'WHERE key = ?', [runKey]);
  if (!run) {
    throw new Error(`No run has runKey ${runKey}`);
  }
  const recording = await selectRecording(transaction, run);
  const timeline = createTrimmedTimeline(recording, run.trimEndAt);
  await storeRunAnalysis(transaction, run, recording, timeline);
  return { distanceMeters: timeline.distanceMeters, movingSeconds: timeline.movingSeconds };
}
