import { toGoalFields, toRunGoal, type RunGoal } from '@/shared/domain/recording/runGoal';
import type { TrackSegment } from '@/shared/domain/recording/track';
import type { RunPoint, RunSegment } from '@/shared/domain/runs/run';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { insertRecord } from '../records';
import { finalizeRun } from '../runs/finalizeRun';
import { appendRecordedPoints, deletePointsAfter } from '../runs/recordedPoints';
import { selectRunPoints } from '../runs/runPoints';
import { selectActiveRun, updateRun } from '../runs/runRows';
import { RUN_TABLE } from '../runs/tables';

export interface StoredTrack {
  endedSegments: RunSegment[];
  currentSegment: TrackSegment;
  points: RunPoint[];
  /** Stored as a run that is still `recording`, although its last segment has ended. */
  isAutoPaused: boolean;
}

export interface StoredActiveRun {
  key: number;
  id: string;
  goal: RunGoal;
  stepEndSeconds: number[] | null;
  targetReachedAt: number | null;
  track: StoredTrack;
}

export type RunChange =
  | { type: 'addPoints'; points: RunPoint[] }
  | { type: 'removePointsAfter'; time: number }
  | { type: 'putSegment'; segment: TrackSegment; isAutoPaused: boolean }
  | { type: 'endStep'; stepEndSeconds: number[]; targetReachedAt: number | null }
  | { type: 'finish'; time: number };

async function putSegment(transaction: Transaction, runKey: number, segment: TrackSegment) {
  await transaction.run(
    'INSERT OR REPLACE INTO RunSegment (runKey, segment, startedAt, endedAt) VALUES (?, ?, ?, ?)',
    [runKey, segment.segment, segment.startedAt, segment.endedAt],
  );
}

async function applyChange(transaction: Transaction, runKey: number, change: RunChange) {
  switch (change.type) {
    case 'addPoints':
      return appendRecordedPoints(transaction, runKey, change.points);
    case 'removePointsAfter':
      return deletePointsAfter(transaction, runKey, change.time);
    case 'putSegment': {
      await putSegment(transaction, runKey, change.segment);
      const isPaused = change.segment.endedAt !== null && !change.isAutoPaused;
      return updateRun(transaction, runKey, { state: isPaused ? 'paused' : 'recording' });
    }
    case 'endStep': {
      const { stepEndSeconds, targetReachedAt } = change;
      return updateRun(transaction, runKey, { stepEndSeconds, targetReachedAt });
    }
    case 'finish':
      await updateRun(transaction, runKey, { state: 'finished', endedAt: change.time });
      return finalizeRun(transaction, runKey);
  }
}

/** Applies `changes` in order, in one transaction. */
export function storeRunChanges(
  { database }: RepositoryContext,
  runKey: number,
  changes: readonly RunChange[],
): Promise<void> {
  // Points have their own group, so that a fix does not make the run screens read again.
  const hasOnlyPoints = changes.every(({ type }) => type === 'addPoints');
  return database.write(hasOnlyPoints ? ['gps'] : ['gps', 'runs'], async (transaction) => {
    for (const change of changes) {
      await applyChange(transaction, runKey, change);
    }
  });
}

/** Inserts a recording run with its first segment. */
export function insertActiveRun(
  { database, clock, generateId }: RepositoryContext,
  { startedAt, goal, taskId }: { startedAt: number; goal: RunGoal; taskId: string | null },
): Promise<StoredActiveRun> {
  return database.write(['runs'], async (transaction) => {
    const id = generateId();
    const goalFields = toGoalFields(goal);
    const key = await insertRecord(transaction, RUN_TABLE, {
      ...goalFields,
      id,
      taskId,
      startedAt,
      source: 'phone',
      mode: goal.mode === 'target' ? 'target' : 'open',
      state: 'recording',
      utcOffsetMinutes: getUtcOffsetMinutes(startedAt, clock.getTimeZone()),
      targetReachedAt: null,
      endedAt: null,
      trimEndAt: null,
      thumbnailPath: null,
      movingSeconds: 0,
      distanceMeters: 0,
    });
    const currentSegment = { segment: 0, startedAt, endedAt: null };
    await putSegment(transaction, key, currentSegment);
    return {
      key,
      id,
      goal: toRunGoal(goalFields),
      stepEndSeconds: null,
      targetReachedAt: null,
      track: { endedSegments: [], currentSegment, points: [], isAutoPaused: false },
    };
  });
}

/** Returns the recording or paused run with everything that it stored, or null. */
export function loadActiveRun({ database }: RepositoryContext): Promise<StoredActiveRun | null> {
  return database.read(async (reader) => {
    const run = await selectActiveRun(reader);
    if (!run) {
      return null;
    }
    const segments = await reader.getAll<TrackSegment>(
      'SELECT segment, startedAt, endedAt FROM RunSegment WHERE runKey = ? ORDER BY segment',
      [run.key],
    );
    const currentSegment = segments.pop();
    if (!currentSegment) {
      throw new Error(`The active run with key ${run.key} has no segment`);
    }
    const track = {
      // Only a run's last segment can be open.
      endedSegments: segments as RunSegment[],
      currentSegment,
      points: await selectRunPoints(reader, run.key),
      isAutoPaused: run.state === 'recording' && currentSegment.endedAt !== null,
    };
    return { ...run, goal: toRunGoal(run), track };
  });
}
