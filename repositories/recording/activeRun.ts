import type { TrackSegment } from '@/shared/domain/recording/track';
import type { Run, RunPoint } from '@/shared/domain/runs/run';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

import type { RepositoryContext, Transaction } from '../database';
import { finalizeRun } from '../runs/finalizeRun';
import { deleteSegmentPoints, insertRunPoints, selectRunPoints } from '../runs/runPoints';
import { selectActiveRun } from '../runs/runRows';

export interface ActiveRunRow extends Pick<
  Run,
  'id' | 'startedAt' | 'targetMeters' | 'targetReachedAt'
> {
  key: number;
}

interface StoredActiveRun {
  row: ActiveRunRow;
  segments: TrackSegment[];
  points: RunPoint[];
}

export type RunChange =
  | { type: 'addPoints'; points: RunPoint[] }
  | { type: 'clearSegment'; segment: TrackSegment }
  | { type: 'putSegment'; segment: TrackSegment }
  | { type: 'reachTarget'; time: number }
  | { type: 'finish'; time: number };

async function putSegment(transaction: Transaction, runKey: number, segment: TrackSegment) {
  await transaction.run(
    'INSERT OR REPLACE INTO RunSegment (runKey, segment, startedAt, endedAt) VALUES (?, ?, ?, ?)',
    [runKey, segment.segment, segment.startedAt, segment.endedAt],
  );
  await transaction.run('UPDATE Run SET state = ? WHERE key = ?', [
    segment.endedAt === null ? 'recording' : 'paused',
    runKey,
  ]);
}

async function applyChange(transaction: Transaction, runKey: number, change: RunChange) {
  switch (change.type) {
    case 'addPoints':
      return insertRunPoints(transaction, runKey, change.points);
    case 'clearSegment':
      return deleteSegmentPoints(transaction, runKey, change.segment.segment);
    case 'putSegment':
      return putSegment(transaction, runKey, change.segment);
    case 'reachTarget':
      return transaction.run('UPDATE Run SET targetReachedAt = ? WHERE key = ?', [
        change.time,
        runKey,
      ]);
    case 'finish':
      await transaction.run(`UPDATE Run SET state = 'finished', endedAt = ? WHERE key = ?`, [
        change.time,
        runKey,
      ]);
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

/** Inserts a recording run with its first segment. `targetMeters` is null for an open run. */
export function insertActiveRun(
  { database, clock, generateId }: RepositoryContext,
  startedAt: number,
  targetMeters: number | null,
): Promise<ActiveRunRow> {
  return database.write(['runs'], async (transaction) => {
    const id = generateId();
    const { lastInsertRowId: key } = await transaction.run(
      `INSERT INTO Run (id, source, mode, targetMeters, startedAt, utcOffsetMinutes, state)
       VALUES (?, 'phone', ?, ?, ?, ?, 'recording')`,
      [
        id,
        targetMeters === null ? 'open' : 'target',
        targetMeters,
        startedAt,
        getUtcOffsetMinutes(startedAt, clock.getTimeZone()),
      ],
    );
    await putSegment(transaction, key, { segment: 0, startedAt, endedAt: null });
    return { key, id, startedAt, targetMeters, targetReachedAt: null };
  });
}

/** Returns the recording or paused run with everything that it stored, or null. */
export function loadActiveRun({ database }: RepositoryContext): Promise<StoredActiveRun | null> {
  return database.read(async (reader) => {
    const row = await selectActiveRun(reader);
    if (!row) {
      return null;
    }
    const segments = await reader.getAll<TrackSegment>(
      'SELECT segment, startedAt, endedAt FROM RunSegment WHERE runKey = ? ORDER BY segment',
      [row.key],
    );
    return { row, segments, points: await selectRunPoints(reader, row.key) };
  });
}
