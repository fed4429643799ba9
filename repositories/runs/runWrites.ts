import { completeLinkedTask, type LinkedTask } from '@/repositories/planner/linkedTasks';
import type { Run } from '@/shared/domain/runs/run';
import { getUnsaveableReason, UNSAVEABLE_MESSAGE } from '@/shared/domain/runs/saveable';
import { UserError } from '@/shared/utils/errors';

import type { RepositoryContext, Transaction } from '../database';
import { moveToRecentlyDeleted } from '../recentlyDeleted/moveToRecentlyDeleted';
import { selectExistingRun } from './runRows';

export function completeRunTask(
  transaction: Transaction,
  { date, distanceMeters }: Run,
  completedAt: number,
): Promise<LinkedTask | null> {
  return completeLinkedTask(transaction, { kind: 'run', date, distanceMeters }, completedAt);
}

/** Saves a finished run and returns the task that it completed. A second call changes nothing. */
export function saveRun(
  { database, clock }: RepositoryContext,
  runId: string,
): Promise<LinkedTask | null> {
  return database.write(['runs', 'tasks'], async (transaction) => {
    const run = await selectExistingRun(transaction, runId);
    if (run.state === 'saved') {
      return null;
    }
    if (run.state !== 'finished') {
      throw new Error(
        `Run ${runId} must be finished before it is saved, its state is ${run.state}`,
      );
    }
    if (getUnsaveableReason(run)) {
      throw new UserError(UNSAVEABLE_MESSAGE);
    }
    await transaction.run(`UPDATE Run SET state = 'saved' WHERE key = ?`, [run.key]);
    return completeRunTask(transaction, run, clock.getTime());
  });
}

/**
 * Deletes a run in any state. A saved one moves to Recently deleted, and the result is then the id
 * for `restoreDeletedRecord`. A watch run's id is kept, because the watch can send it again.
 */
export function deleteRun(context: RepositoryContext, runId: string): Promise<string | null> {
  return context.database.write(['runs'], async (transaction) => {
    await transaction.run(
      `INSERT OR IGNORE INTO DeletedRun (id) SELECT id FROM Run WHERE id = ? AND source = 'watch'`,
      [runId],
    );
    await transaction.run(`DELETE FROM Run WHERE id = ? AND state <> 'saved'`, [runId]);
    return moveToRecentlyDeleted(context, transaction, 'Run', runId);
  });
}
