import { MS_PER_DAY, MS_PER_SECOND } from '@/shared/domain/localDate';
import { coversSameTime } from '@/shared/domain/runs/duplicates';

import type { Reader, RepositoryContext } from '../database';
import { selectRuns, type StoredRun } from './runRows';

/** Bounds the search for an overlapping run to the longest activity that a file may hold. */
const LOOKBACK_MS = 7 * MS_PER_DAY;
/** Consecutive runs on two devices can share a few seconds, because their clocks differ. */
const MIN_OVERLAP_MS = 30 * MS_PER_SECOND;

/**
 * For a row of `Run`, selects the id of a saved run that overlaps it, unless the user has chosen to
 * keep both. A typed-in run has no real start time, so it overlaps none.
 */
export const OVERLAPPING_RUN_ID = `(
  SELECT other.id FROM Run AS other
  WHERE other.state = 'saved' AND other.key <> Run.key
    AND other.startedAt BETWEEN Run.startedAt - ${LOOKBACK_MS}
      AND ifnull(Run.trimEndAt, Run.endedAt) - ${MIN_OVERLAP_MS}
    AND ifnull(other.trimEndAt, other.endedAt) >= Run.startedAt + ${MIN_OVERLAP_MS}
    AND 'manual' NOT IN (Run.source, other.source)
    AND NOT (Run.isOverlapKept AND other.isOverlapKept)
  LIMIT 1)`;

export async function selectOverlappingRun(
  reader: Reader,
  runKey: number,
): Promise<StoredRun | null> {
  const clause = `WHERE id = (SELECT ${OVERLAPPING_RUN_ID} FROM Run WHERE key = ?)`;
  return (await selectRuns(reader, clause, [runKey]))[0] ?? null;
}

/** Returns the stored run that covers mostly the same time as `interval`, preferring a file's. */
export async function selectDuplicateRun(
  reader: Reader,
  interval: { startedAt: number; endedAt: number },
): Promise<StoredRun | null> {
  const candidates = await selectRuns(
    reader,
    `WHERE state IN ('finished', 'saved') AND startedAt BETWEEN ? AND ? AND endedAt >= ?
     AND source <> 'manual'`,
    [interval.startedAt - LOOKBACK_MS, interval.endedAt, interval.startedAt],
  );
  const duplicates = candidates.filter(({ startedAt, endedAt, trimEndAt }) =>
    [endedAt, trimEndAt].some(
      (end) => end !== null && coversSameTime({ startedAt, endedAt: end }, interval),
    ),
  );
  return duplicates.find((run) => run.source === 'file') ?? duplicates[0] ?? null;
}

/** Ends the offer to remove one of two overlapping runs. */
export function keepOverlappingRuns(
  { database }: RepositoryContext,
  runId: string,
  otherRunId: string,
): Promise<void> {
  return database.write(['runs'], async (transaction) => {
    await transaction.run('UPDATE Run SET isOverlapKept = 1 WHERE id IN (?, ?)', [
      runId,
      otherRunId,
    ]);
  });
}
