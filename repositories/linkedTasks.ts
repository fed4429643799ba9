import type { LocalDate } from '@/shared/domain/localDate';

import type { RepositoryContext, Transaction } from './database';

export type SavedActivity = { date: LocalDate } & (
  | { kind: 'run'; distanceMeters: number }
  | { kind: 'meditation' }
  | { kind: 'training'; categoryId: string }
);

export interface LinkedTask {
  id: string;
  title: string;
}

// Distances display with two decimals, so a run that displays as 5.00 km meets a 5 km task.
const DISTANCE_TOLERANCE_METERS = 5;

/**
 * Completes one open task that is due on the activity's date and linked to it, and returns that
 * task. The most demanding distance that the run meets wins; ties follow the order on Today.
 * The enclosing write must include the `tasks` group.
 */
export async function completeLinkedTask(
  transaction: Transaction,
  activity: SavedActivity,
  completedAt: number,
): Promise<LinkedTask | null> {
  const task = await transaction.getFirst<LinkedTask>(
    `SELECT id, title FROM Task
     WHERE dueDate = ? AND completedAt IS NULL AND deletedAt IS NULL
       AND activityKind = ? AND +activityCategoryId IS ? AND ifnull(activityMeters, 0) <= ?
     ORDER BY activityMeters DESC NULLS LAST,
       CASE priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 WHEN 'low' THEN 2 ELSE 3 END, sortIndex
     LIMIT 1`,
    [
      activity.date,
      activity.kind,
      activity.kind === 'training' ? activity.categoryId : null,
      activity.kind === 'run' ? activity.distanceMeters + DISTANCE_TOLERANCE_METERS : 0,
    ],
  );
  if (task) {
    await transaction.run('UPDATE Task SET completedAt = ? WHERE id = ?', [completedAt, task.id]);
  }
  return task;
}

/** Reverts `completeLinkedTask` for each of `tasks`. */
export function reopenLinkedTasks(
  { database }: RepositoryContext,
  tasks: readonly LinkedTask[],
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run(
      'UPDATE Task SET completedAt = NULL WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(tasks.map((task) => task.id))],
    );
  });
}
