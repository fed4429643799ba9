import { computeEfforts } from '@/shared/domain/runs/efforts';
import type { RunTotals, RunTrack } from '@/shared/domain/runs/run';
import { createThumbnailPath } from '@/shared/domain/runs/thumbnail';
import { createTimeline, type Timeline, type TimelineSample } from '@/shared/domain/runs/timeline';
import { trimTrack } from '@/shared/domain/runs/trim';

import type { Transaction } from '../database';

import { selectFullTrack } from './runRows';

/** Stores the values that derive from `timeline`: totals, thumbnail and fastest efforts. */
export async function storeRunAnalysis(
  transaction: Transaction,
  runKey: number,
  timeline: Timeline<TimelineSample>,
): Promise<void> {
  await transaction.run(
    'UPDATE Run SET distanceMeters = ?, movingSeconds = ?, thumbnailPath = ? WHERE key = ?',
    [
      timeline.distanceMeters,
      timeline.movingSeconds,
      createThumbnailPath(timeline.samples),
      runKey,
    ],
  );
  await transaction.run('DELETE FROM RunEffort WHERE runKey = ?', [runKey]);
  const efforts = computeEfforts(timeline);
  if (efforts.length > 0) {
    await transaction.run(
      `INSERT INTO RunEffort (runKey, distanceMeters, seconds)
       VALUES ${efforts.map(() => '(?, ?, ?)').join()}`,
      efforts.flatMap(({ distanceMeters, seconds }) => [runKey, distanceMeters, seconds]),
    );
  }
}

/** A run without points, such as a treadmill run, has only the distance that was reported. */
export function createRunTimeline(track: RunTrack, reportedMeters: number): Timeline<TimelineSample> {
  const timeline = createTimeline(track);
  return track.points.length > 0 ? timeline : { ...timeline, distanceMeters: reportedMeters };
}

/**
 * Recomputes a run's totals, thumbnail and fastest efforts from its stored segments, points and
 * trim. Every segment must be closed. The state and `endedAt` are left to the caller.
 */
export async function finalizeRun(transaction: Transaction, runKey: number): Promise<RunTotals> {
  const run = await transaction.getFirst<{ trimEndAt: number | null; distanceMeters: number }>(
    'SELECT trimEndAt, distanceMeters FROM Run WHERE key = ?',
    [runKey],
  );
  if (!run) {
    throw new Error(`No run has runKey ${runKey}`);
  }
  const fullTrack = await selectFullTrack(transaction, runKey);
  // A trim that removes every point leaves no distance.
  const reportedMeters = fullTrack.points.length === 0 ? run.distanceMeters : 0;
  const timeline = createRunTimeline(trimTrack(fullTrack, run.trimEndAt), reportedMeters);
  await storeRunAnalysis(transaction, runKey, timeline);
  return { distanceMeters: timeline.distanceMeters, movingSeconds: timeline.movingSeconds };
}
