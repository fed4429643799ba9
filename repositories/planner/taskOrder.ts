import type { LocalDate } from '@/shared/domain/localDate';
import type { Priority } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext, Transaction } from '../database';
import { requireValue } from './requireValue';
import { TASK_ORDER } from './taskListItems';

// Series and tasks share one scale of sortIndex values, so a series has one position on every day.

interface OrderRow {
  id: string;
  seriesId: string | null;
  dueDate: LocalDate;
  priority: Priority;
  sortIndex: number;
  tieBreaker: string;
}

const ORDER_COLUMNS =
  'id, seriesId, dueDate, priority, sortIndex, ifnull(seriesId, id) AS tieBreaker';

/** The versions of the series that has the version `?2`. */
const VERSION_IDS = `(SELECT id FROM RepeatSeries
  WHERE originId = (SELECT originId FROM RepeatSeries WHERE id = ?2))`;

/** Returns a `sortIndex` after every series and every task that is due on `date`. */
export async function selectNextSortIndex(reader: Reader, date: LocalDate | null): Promise<number> {
  const row = await reader.getFirst<{ sortIndex: number }>(
    `SELECT max(ifnull((SELECT max(sortIndex) FROM RepeatSeries), -1),
       ifnull((SELECT max(sortIndex) FROM Task WHERE dueDate IS ?), -1)) + 1 AS sortIndex`,
    [date],
  );
  return row?.sortIndex ?? 0;
}

/**
 * Shifts `successor` and all that follow it by 2, which keeps their relative order and frees the
 * value between them and the rest, even where values were equal. Returns the freed `sortIndex`.
 */
async function openGapBefore(transaction: Transaction, successor: OrderRow, isPast: boolean) {
  const params = [successor.priority, successor.sortIndex, successor.tieBreaker];
  await transaction.run(
    `UPDATE Task SET sortIndex = sortIndex + 2
     WHERE priority = ? AND (sortIndex, ifnull(seriesId, id)) >= (?, ?)
       AND dueDate ${isPast ? '=' : '>='} ?`,
    [...params, successor.dueDate],
  );
  if (!isPast) {
    await transaction.run(
      `UPDATE RepeatSeries SET sortIndex = sortIndex + 2
       WHERE priority = ? AND (sortIndex, id) >= (?, ?)`,
      params,
    );
  }
  return successor.sortIndex + 1;
}

/**
 * Moves a task to `toIndex` among the tasks of its day and priority. Unless that day is past,
 * its series takes the same position on later days.
 */
export function reorderTask(
  { database, clock }: RepositoryContext,
  taskId: string,
  toIndex: number,
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    const task = requireValue(
      await transaction.getFirst<OrderRow>(`SELECT ${ORDER_COLUMNS} FROM Task WHERE id = ?`, [
        taskId,
      ]),
    );
    const successor = await transaction.getFirst<OrderRow>(
      `SELECT ${ORDER_COLUMNS} FROM Task
       WHERE dueDate = ? AND priority = ? AND id <> ? AND deletedAt IS NULL
       ORDER BY ${TASK_ORDER} LIMIT 1 OFFSET ?`,
      [task.dueDate, task.priority, taskId, toIndex],
    );
    const isPast = task.dueDate < getToday(clock);
    const sortIndex = successor
      ? await openGapBefore(transaction, successor, isPast)
      : await selectNextSortIndex(transaction, task.dueDate);
    await transaction.run('UPDATE Task SET sortIndex = ? WHERE id = ?', [sortIndex, taskId]);
    if (task.seriesId !== null && !isPast) {
      const params = [sortIndex, task.seriesId];
      await transaction.run(
        `UPDATE RepeatSeries SET sortIndex = ?1 WHERE id IN ${VERSION_IDS}`,
        params,
      );
      await transaction.run(
        `UPDATE Task SET sortIndex = ?1 WHERE seriesId IN ${VERSION_IDS} AND dueDate > ?3`,
        [...params, task.dueDate],
      );
    }
  });
}
