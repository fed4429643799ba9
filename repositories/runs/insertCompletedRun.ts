import { updateTaskLink, type LinkedTask } from '@/repositories/planner/linkedTasks';
import { MS_PER_DAY } from '@/shared/domain/localDate';
import { filterPoints } from '@/shared/domain/runs/gpsFilter';
import type { RunListItem, RunSource, RunTrack } from '@/shared/domain/runs/run';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { createRunTimeline, storeRunAnalysis } from './finalizeRun';
import { insertRunPoints } from './runPoints';
import { selectExistingRun, selectRun } from './runRows';

/** `points` may be unfiltered. Each one belongs to one of `segments`. */
export interface CompletedRun extends RunTrack {
  /** Generated if omitted. */
  id?: string;
  source: RunSource;
  startedAt: number;
  endedAt: number;
  utcOffsetMinutes: number;
  /** The distance of a run that has no points. */
  distanceMeters?: number;
}

export type InsertRunResult =
  | { status: 'inserted'; run: RunListItem; linkedTask: LinkedTask | null }
  | { status: 'duplicate' | 'deleted' | 'tooShort' };

/** Bounds the search for an overlapping run to the longest activity that a file may hold. */
const OVERLAP_LOOKBACK_MS = 7 * MS_PER_DAY;

/** Returns true if a recorded run shares over half of the shorter of its duration and `input`'s. */
async function hasOverlappingRun(reader: Reader, { startedAt, endedAt }: CompletedRun) {
  const candidates = await reader.getAll<{ startedAt: number; endedAt: number }>(
    `SELECT startedAt, ifnull(trimEndAt, endedAt) AS endedAt FROM Run
     WHERE state IN ('finished', 'saved') AND startedAt BETWEEN ? AND ? AND source <> 'manual'`,
    [startedAt - OVERLAP_LOOKBACK_MS, endedAt],
  );
  return candidates.some((run) => {
    const overlapMs = Math.min(run.endedAt, endedAt) - Math.max(run.startedAt, startedAt);
    return 2 * overlapMs > Math.min(run.endedAt - run.startedAt, endedAt - startedAt);
  });
}

async function selectConflict(reader: Reader, runId: string, input: CompletedRun) {
  if (await reader.getFirst('SELECT 1 FROM DeletedRun WHERE id = ?', [runId])) {
    return 'deleted';
  }
  const isDuplicate =
    (await selectRun(reader, runId)) !== null ||
    (input.source === 'file' && (await hasOverlappingRun(reader, input)));
  return isDuplicate ? 'duplicate' : null;
}

async function insertTrack(transaction: Transaction, runKey: number, track: RunTrack) {
  await transaction.run(
    `INSERT INTO RunSegment (runKey, segment, startedAt, endedAt)
     SELECT ?, value ->> 'segment', value ->> 'startedAt', value ->> 'endedAt' FROM json_each(?)`,
    [runKey, JSON.stringify(track.segments)],
  );
  await insertRunPoints(transaction, runKey, track.points);
}

/**
 * Filters, analyses and saves a run that was not recorded by this phone's recorder. A watch run
 * below the saveable limits is stored as finished, so that the user decides; any other is rejected.
 * A file is also a duplicate if it overlaps a recorded run, as two exports of one activity do.
 */
export function insertCompletedRun(
  context: RepositoryContext,
  input: CompletedRun,
): Promise<InsertRunResult> {
  return context.database.write(['runs', 'tasks'], async (transaction) => {
    const runId = input.id ?? context.generateId();
    const conflict = await selectConflict(transaction, runId, input);
    if (conflict) {
      return { status: conflict };
    }
    const points = filterPoints(input.points);
    const track = { segments: input.segments, points };
    const timeline = createRunTimeline(track, input.distanceMeters ?? 0);
    const isSaveable = getUnsaveableReason(timeline) === null;
    if (!isSaveable && input.source !== 'watch') {
      return { status: 'tooShort' };
    }
    const { lastInsertRowId: runKey } = await transaction.run(
      `INSERT INTO Run (id, source, mode, startedAt, endedAt, utcOffsetMinutes, state)
       VALUES (?, ?, 'open', ?, ?, ?, ?)`,
      [
        runId,
        input.source,
        input.startedAt,
        input.endedAt,
        input.utcOffsetMinutes,
        isSaveable ? 'saved' : 'finished',
      ],
    );
    await insertTrack(transaction, runKey, track);
    await storeRunAnalysis(transaction, runKey, timeline);
    const run = await selectExistingRun(transaction, runId);
    const linkedTask = await updateTaskLink(context, transaction, { kind: 'run', id: runId });
    return { status: 'inserted', run, linkedTask };
  });
}
