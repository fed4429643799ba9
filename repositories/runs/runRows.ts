import { UserError } from '@/shared/domain/errors';
import type { RunListItem, RunPoint, RunSegment, RunTrack } from '@/shared/domain/runs/run';
import { trimTrack } from '@/shared/domain/runs/trim';
import type { SqlValue } from '@/shared/types/sqlConnection';

import type { Reader, RepositoryContext, Transaction } from '../database';

/** The columns of a `RunListItem`. */
export const RUN_LIST_COLUMNS = `id, source, mode, targetMeters, targetReachedAt, startedAt, endedAt,
  utcOffsetMinutes, date, movingSeconds, distanceMeters, state, thumbnailPath`;

const POINTS_PER_STATEMENT = 250;

export interface StoredRun extends RunListItem {
  key: number;
  trimEndAt: number | null;
}

export function selectRun(reader: Reader, runId: string): Promise<StoredRun | null> {
  return reader.getFirst(`SELECT key, trimEndAt, ${RUN_LIST_COLUMNS} FROM Run WHERE id = ?`, [
    runId,
  ]);
}

/** Like `selectRun`, but throws a `UserError` if the run does not exist. */
export async function selectExistingRun(reader: Reader, runId: string): Promise<StoredRun> {
  const run = await selectRun(reader, runId);
  if (!run) {
    throw new UserError('This run has been deleted.');
  }
  return run;
}

/** An open segment is returned with no duration. */
export function selectSegments(reader: Reader, runKey: number): Promise<RunSegment[]> {
  return reader.getAll(
    `SELECT segment, startedAt, ifnull(endedAt, startedAt) AS endedAt
     FROM RunSegment WHERE runKey = ? ORDER BY segment`,
    [runKey],
  );
}

/** Returns everything recorded, including a trimmed end. */
export async function selectFullTrack(reader: Reader, runKey: number): Promise<RunTrack> {
  return {
    segments: await selectSegments(reader, runKey),
    points: await reader.getAll<RunPoint>(
      'SELECT t, lat, lon, accuracyM, segment FROM RunPoint WHERE runKey = ? ORDER BY t',
      [runKey],
    ),
  };
}

/** Returns a run with its segments and points, without a trimmed end. */
export function loadRunTrack(
  { database }: RepositoryContext,
  runId: string,
): Promise<RunTrack & { run: StoredRun }> {
  return database.read(async (reader) => {
    const run = await selectExistingRun(reader, runId);
    return { run, ...trimTrack(await selectFullTrack(reader, run.key), run.trimEndAt) };
  });
}

export async function insertRunPoints(
  transaction: Transaction,
  runKey: number,
  points: readonly RunPoint[],
): Promise<void> {
  // Bound values take half the time of json_each, which prints and parses every coordinate.
  for (let index = 0; index < points.length; index += POINTS_PER_STATEMENT) {
    const batch = points.slice(index, index + POINTS_PER_STATEMENT);
    const params: SqlValue[] = [runKey];
    for (const { t, lat, lon, accuracyM, segment } of batch) {
      params.push(t, lat, lon, accuracyM, segment);
    }
    await transaction.run(
      `INSERT INTO RunPoint (runKey, t, lat, lon, accuracyM, segment)
       SELECT ?, * FROM (VALUES ${batch.map(() => '(?, ?, ?, ?, ?)').join()})`,
      params,
    );
  }
}
