import { addDays, type DateRange, type LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { toInstant } from '@/shared/domain/timeZone';

import type { Reader } from '../database';
import { selectTaskListItems, TASK_ORDER } from './taskListItems';

/** Returns the tasks that were left unfinished on `date` and have since moved to their `dueDate`. */
export function selectMovedTasks(reader: Reader, date: LocalDate): Promise<TaskListItem[]> {
  return selectTaskListItems(
    reader,
    `WHERE Task.id IN (SELECT taskId FROM TaskMove WHERE date = ?1)
       AND Task.dueDate IS NOT ?1 AND Task.deletedAt IS NULL
     ORDER BY ${TASK_ORDER}`,
    [date],
  );
}

/** Returns the tasks that were completed during `range`, and due before it or undated. */
export function selectTasksCompletedLate(
  reader: Reader,
  { startDate, endDate }: DateRange,
  timeZone: string,
): Promise<TaskListItem[]> {
  const getStartTime = (date: LocalDate) => toInstant({ date, minuteOfDay: 0 }, timeZone);
  return selectTaskListItems(
    reader,
    `WHERE Task.completedAt >= ? AND Task.completedAt < ?
       AND ifnull(Task.dueDate, '') < ? AND Task.deletedAt IS NULL
     ORDER BY Task.completedAt`,
    [getStartTime(startDate), getStartTime(addDays(endDate, 1)), startDate],
  );
}
