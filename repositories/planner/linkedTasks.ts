import type { RepositoryContext, Transaction } from '@/repositories/database';
import { addDays, type LocalDate } from '@/shared/domain/localDate';
import { applyUtcOffset } from '@/shared/domain/timeZone';

import { createOccurrences } from './occurrences';
import { TASK_ORDER } from './taskListItems';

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
const TASK_TARGET_TOLERANCE_METERS = 5;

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
  // In the background no screen has created the date's occurrences. No local date is later than
  // the day after the UTC date, so a misdated file cannot create occurrences far ahead.
  if (activity.date <= addDays(applyUtcOffset(completedAt, 0).date, 1)) {
    await createOccurrences(transaction, activity.date, completedAt);
  }
  const task = await transaction.getFirst<LinkedTask>(
    `SELECT id, title FROM Task
     WHERE dueDate = ? AND completedAt IS NULL AND deletedAt IS NULL
       AND activityKind = ? AND activityCategoryId IS ?
       AND ifnull(activityMeters, 0) <= ?
     ORDER BY activityMeters DESC NULLS LAST, ${TASK_ORDER}
     LIMIT 1`,
    [
      activity.date,
      activity.kind,
      activity.kind === 'training' ? activity.categoryId : null,
      activity.kind === 'run' ? activity.distanceMeters + TASK_TARGET_TOLERANCE_METERS : 0,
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
