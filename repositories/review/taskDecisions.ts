import { moveTask, restoreTaskPositions } from '@/repositories/planner/taskMoves';
import { deleteTask, setTaskCompleted } from '@/repositories/planner/tasks';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import type { LocalDate } from '@/shared/domain/localDate';

import type { RepositoryContext } from '../database';

/** A null `dueDate` is Someday. */
export type TaskDecision =
  { kind: 'move'; dueDate: LocalDate | null } | { kind: 'complete' } | { kind: 'delete' };

function restoreOccurrence({ database }: RepositoryContext, taskId: string): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run('UPDATE Task SET deletedAt = NULL WHERE id = ?', [taskId]);
  });
}

/** Applies `decision` to a task, and resolves to the function that reverts it. */
export async function applyTaskDecision(
  context: RepositoryContext,
  taskId: string,
  decision: TaskDecision,
): Promise<() => Promise<void>> {
  switch (decision.kind) {
    case 'move': {
      const positions = await moveTask(context, taskId, decision.dueDate);
      return () => restoreTaskPositions(context, positions);
    }
    case 'complete':
      await setTaskCompleted(context, taskId, true);
      return () => setTaskCompleted(context, taskId, false);
    case 'delete': {
      const deletionId = await deleteTask(context, taskId);
      return () =>
        deletionId === null
          ? restoreOccurrence(context, taskId)
          : restoreDeletedRecord(context, deletionId);
    }
  }
}
