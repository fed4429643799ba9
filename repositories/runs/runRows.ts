import type * as v from 'valibot';

import type { RunListItem, RunSample, RunSegment, RunTrack } from '@/shared/domain/runs/run';
import { trimTrack } from '@/shared/domain/runs/trim';
import type { SqlValue } from '@/shared/types/sqlConnection';
import { UserError } from '@/shared/utils/errors';

import type { Reader, RepositoryContext, Transaction } from '../database';
import type { Row } from '../defineTable';
import { updateRecords } from '../records';
import { selectRunPoints } from './runPoints';
import { selectRunSamples } from './runSamples';
import { RUN_TABLE } from './tables';

/** The columns of a `RunListItem`. */
export const RUN_LIST_COLUMNS = `${RUN_TABLE.columns}, date`;

type RunRecord = v.InferOutput<typeof RUN_TABLE.schema>;

export interface StoredRun extends RunRecord, Pick<RunListItem, 'date'> {
  key: number;
}

/** `row` has `key` and `RUN_LIST_COLUMNS`. */
export function toStoredRun(row: Row): StoredRun {
  return { ...RUN_TABLE.toRecord(row), key: row.key as number, date: row.date as string };
}

/** `clauses` follows the table's name, as in `WHERE date = ?`. */
export async function selectRuns(
  reader: Reader,
  clauses: string,
  params?: SqlValue[],
): Promise<StoredRun[]> {
  const sql = `SELECT key, ${RUN_LIST_COLUMNS} FROM Run ${clauses}`;
  return (await reader.getAll<Row>(sql, params)).map(toStoredRun);
}

export async function selectRun(reader: Reader, runId: string): Promise<StoredRun | null> {
  return (await selectRuns(reader, 'WHERE id = ?', [runId]))[0] ?? null;
}

/** Returns the recording or paused run, or null. */
export async function selectActiveRun(reader: Reader): Promise<StoredRun | null> {
  return (await selectRuns(reader, `WHERE state IN ('recording', 'paused')`))[0] ?? null;
}

export function updateRun(
  transaction: Transaction,
  runKey: number,
  changes: Partial<RunRecord>,
): Promise<void> {
  return updateRecords(transaction, RUN_TABLE, changes, 'key = ?', [runKey]);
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

/** Returns a run with its segments, points and samples, without a trimmed end. */
export function loadRunTrack(
  { database }: RepositoryContext,
  runId: string,
): Promise<RunTrack & { run: StoredRun; samples: RunSample[] }> {
  return database.read(async (reader) => {
    const run = await selectExistingRun(reader, runId);
    const segments = await selectSegments(reader, run.key);
    const points = await selectRunPoints(reader, run.key);
    const samples = await selectRunSamples(reader, run.key);
    return {
      run,
      ...trimTrack({ segments, points }, run.trimEndAt),
      samples: samples.filter(({ t }) => t <= (run.trimEndAt ?? Infinity)),
    };
  });
}
