import { updateTaskLink, type LinkedTask } from '@/repositories/planner/linkedTasks';
import { getUnsaveableReason, UNSAVEABLE_MESSAGE } from '@/shared/domain/runs/saveable';
import { UserError } from '@/shared/utils/errors';

import type { RepositoryContext } from '../database';
import { moveToRecentlyDeleted } from '../recentlyDeleted/moveToRecentlyDeleted';
import { selectExistingRun } from './runRows';

/** Saves a finished run and returns the task that it completed. A second call changes nothing. */
export function saveRun(context: RepositoryContext, runId: string): Promise<LinkedTask | null> {
  return context.database.write(['runs', 'tasks'], async (transaction) => {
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
    return updateTaskLink(context, transaction, { kind: 'run', id: runId, taskId: run.taskId });
  });
}

/**
 * Deletes a run in any state. A saved one moves to Recently deleted, and the result is then the id
 * for `restoreDeletedRecord`. A watch run's id is kept, because the watch can send it again.
 */
export function deleteRun(context: RepositoryContext, runId: string): Promise<string | null> {
  return context.database.write(['runs', 'tasks'], async (transaction) => {
    await transaction.run(
      `INSERT OR IGNORE INTO DeletedRun (id) SELECT id FROM Run WHERE id = ? AND source = 'watch'`,
      [runId],
    );
    await transaction.run(`DELETE FROM Run WHERE id = ? AND state <> 'saved'`, [runId]);
    return moveToRecentlyDeleted(context, transaction, 'Run', runId);
  });
}
