import { MS_PER_MINUTE, type LocalDate } from '@/shared/domain/localDate';
import { SNOOZE_MINUTES } from '@/shared/domain/reminders/reminderData';

import type { RepositoryContext } from '../database';
import { ensureOccurrences } from '../planner/occurrences';

/** The task of a notification, with the due date that it had when that was scheduled. */
interface RemindedTaskKey {
  taskId: string;
  dueDate: LocalDate;
}

/** Resolves to null if the task has been deleted. */
export async function loadRemindedTask(
  context: RepositoryContext,
  { taskId, dueDate }: RemindedTaskKey,
): Promise<{ id: string; title: string } | null> {
  // An occurrence has its reminder before it has a row.
  await ensureOccurrences(context, dueDate);
  return context.database.read((reader) =>
    reader.getFirst('SELECT id, title FROM Task WHERE id = ? AND deletedAt IS NULL', [taskId]),
  );
}

/** Resolves to false, and changes nothing, if the task is snoozed, completed, moved or deleted. */
export function snoozeTask(
  { database, clock }: RepositoryContext,
  { taskId, dueDate }: RemindedTaskKey,
): Promise<boolean> {
  const now = clock.getTime();
  return database.write(['tasks'], async (transaction) => {
    const { changes } = await transaction.run(
      `UPDATE Task SET snoozedUntil = ?
       WHERE id = ? AND dueDate = ? AND completedAt IS NULL AND deletedAt IS NULL
         AND ifnull(snoozedUntil, 0) <= ?`,
      [now + SNOOZE_MINUTES * MS_PER_MINUTE, taskId, dueDate, now],
    );
    return changes > 0;
  });
}
