import type { RunListItem, RunSegment, RunTrack } from '@/shared/domain/runs/run';
import { trimTrack } from '@/shared/domain/runs/trim';
import { UserError } from '@/shared/utils/errors';

import type { Reader, RepositoryContext } from '../database';
import { selectRunPoints } from './runPoints';
import { RUN_TABLE } from './tables';

/** The columns of a `RunListItem`. */
export const RUN_LIST_COLUMNS = `${RUN_TABLE.columns}, date`;

export interface StoredRun extends RunListItem {
  key: number;
  trimEndAt: number | null;
}

export function selectRun(reader: Reader, runId: string): Promise<StoredRun | null> {
  return reader.getFirst(`SELECT key, ${RUN_LIST_COLUMNS} FROM Run WHERE id = ?`, [runId]);
}

/** Returns the recording or paused run, or null. */
export function selectActiveRun(reader: Reader): Promise<StoredRun | null> {
  return reader.getFirst(
    `SELECT key, ${RUN_LIST_COLUMNS} FROM Run WHERE state IN ('recording', 'paused')`,
  );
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
    points: await selectRunPoints(reader, runKey),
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
