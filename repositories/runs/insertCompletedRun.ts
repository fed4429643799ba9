import { inferRunType } from '@/shared/domain/runs/inferRunType';
import type { RunListItem, RunRecording } from '@/shared/domain/runs/run';
import { createRunTimeline } from '@/shared/domain/runs/runTimeline';
import { getUnsaveableReason } from '@/shared/domain/runs/saveable';

import type { RepositoryContext, Transaction } from '../database';
import { editLinkedRecord, updateTaskLink, type LinkedTask } from '../planner/linkedTasks';
import { hasRecord } from '../records';
import { toRecording, toRunTexts, type CompletedRun } from './completedRun';
import { storeRunAnalysis } from './finalizeRun';
import { mergeImportedRun } from './mergeImportedRun';
import { selectDuplicateRun } from './runOverlaps';
import { storeRecording } from './runRecording';
import { selectExistingRun, selectRun, type StoredRun } from './runRows';
import { DELETED_RUN_TABLE } from './tables';

export type { CompletedRun };

export type InsertRunResult =
  | { status: 'inserted'; run: RunListItem; linkedTask: LinkedTask | null }
  /** The app already has the run. It is `updated` if the input added to it. */
  | { status: 'updated' | 'duplicate'; run: RunListItem; linkedTask: LinkedTask | null }
  | { status: 'deleted' | 'tooShort' | 'tooFast' };

async function insertRunRow(
  transaction: Transaction,
  runId: string,
  input: CompletedRun,
  state: 'saved' | 'finished',
): Promise<number> {
  const { source, startedAt, endedAt, utcOffsetMinutes, runType = 'run' } = input;
  const { name, note } = toRunTexts(input);
  const { lastInsertRowId } = await transaction.run(
    `INSERT INTO Run (id, source, mode, startedAt, endedAt, utcOffsetMinutes, state, runType, name, note)
     VALUES (?, ?, 'open', ?, ?, ?, ?, ?, ?, ?)`,
    [runId, source, startedAt, endedAt, utcOffsetMinutes, state, runType, name, note],
  );
  return lastInsertRowId;
}

async function mergeIntoDuplicate(
  context: RepositoryContext,
  transaction: Transaction,
  duplicate: StoredRun,
  input: CompletedRun,
  recording: RunRecording,
): Promise<InsertRunResult> {
  let status: 'updated' | 'duplicate' = 'duplicate';
  async function mergeRun() {
    status = await mergeImportedRun(transaction, duplicate, input, recording);
  }
  let linkedTask: LinkedTask | null = null;
  if (input.isBulkImport) {
    await mergeRun();
  } else {
    const key = { kind: 'run', id: duplicate.id } as const;
    linkedTask = await editLinkedRecord(context, transaction, key, mergeRun);
  }
  return { status, linkedTask, run: await selectExistingRun(transaction, duplicate.id) };
}

/**
 * Analyses and saves a run that was not recorded by this phone's recorder. A watch run below the
 * saveable limits is stored as finished, so that the user decides; any other is rejected. A file
 * that covers mostly the same time as a stored run is merged into that run.
 */
export function insertCompletedRun(
  context: RepositoryContext,
  input: CompletedRun,
): Promise<InsertRunResult> {
  return context.database.write(['runs', 'tasks'], async (transaction) => {
    const runId = input.id ?? context.generateId();
    if (await hasRecord(transaction, DELETED_RUN_TABLE, runId)) {
      return { status: 'deleted' };
    }
    const storedRun = await selectRun(transaction, runId);
    if (storedRun) {
      return { status: 'duplicate', run: storedRun, linkedTask: null };
    }
    const recording = toRecording(input);
    const timeline = createRunTimeline(recording);
    const isSaveable = getUnsaveableReason(timeline) === null;
    if (!isSaveable && input.source !== 'watch') {
      return { status: 'tooShort' };
    }
    const runType = input.runType === 'unknown' ? inferRunType(timeline) : input.runType;
    if (runType === null) {
      return { status: 'tooFast' };
    }
    const duplicate = input.source === 'file' && (await selectDuplicateRun(transaction, input));
    if (duplicate) {
      return mergeIntoDuplicate(context, transaction, duplicate, input, recording);
    }

    const state = isSaveable ? 'saved' : 'finished';
    const key = await insertRunRow(transaction, runId, { ...input, runType }, state);
    await storeRecording(transaction, key, recording);
    const analysedRun = { key, source: input.source, trimEndAt: null };
    await storeRunAnalysis(transaction, analysedRun, recording, timeline);
    const run = await selectExistingRun(transaction, runId);
    const linkedTask = input.isBulkImport
      ? null
      : await updateTaskLink(context, transaction, { kind: 'run', id: runId });
    return { status: 'inserted', run, linkedTask };
  });
}
