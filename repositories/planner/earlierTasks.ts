import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext } from '../database';
import { selectTaskListItems, TASK_ORDER } from './taskListItems';
import { selectNextSortIndex } from './taskOrder';

/** A task's position before a move, for undo. */
export interface TaskPosition {
  id: string;
  dueDate: LocalDate;
  sortIndex: number;
}

/** The most tasks that one move takes. Years of open tasks would make today's list unusable. */
export const MAX_MOVED_TASK_COUNT = 100;

// In these statements ?1 is today and ?2 is a row limit.

// Without the hint SQLite takes "seriesId IS NULL" as selective, and reads every single task.
const SINGLE_TASKS = `FROM Task INDEXED BY SingleTaskByCompletion
  WHERE seriesId IS NULL AND deletedAt IS NULL AND dueDate < ?1`;

const EARLIER_ORDER = `ORDER BY Task.dueDate DESC, ${TASK_ORDER}`;

// SQLite compiles a statement a second time if its LIMIT is a bare parameter. The + prevents that.
const NEWEST_FIRST_TO_LIMIT = `${EARLIER_ORDER} LIMIT +?2`;

const OPEN_SINGLE_ROWIDS = `SELECT * FROM (
  SELECT rowid ${SINGLE_TASKS} AND completedAt IS NULL ${NEWEST_FIRST_TO_LIMIT})`;

/**
 * The latest past occurrence of each running series that does not occur today. An occurrence that
 * was completed, deleted or moved since supersedes the misses before it, which stay in History.
 */
const LATEST_OCCURRENCES = `FROM RepeatSeries CROSS JOIN Task AS Latest
  WHERE (endDate IS NULL OR endDate >= ?1)
    AND Latest.rowid = (
      SELECT rowid FROM Task WHERE seriesId = RepeatSeries.id AND dueDate <= ?1
        AND deletedAt IS NULL ORDER BY dueDate DESC LIMIT 1)
    AND Latest.dueDate < ?1
    AND NOT EXISTS (
      SELECT 1 FROM Task WHERE seriesId = RepeatSeries.id
        AND occurrenceDate > Latest.dueDate AND occurrenceDate <= ?1 AND rowid <> Latest.rowid)`;

/** An occurrence that the user moved past the end of its series is a single task in effect. */
const AFTER_END_DATE_ROWIDS = `SELECT Task.rowid FROM RepeatSeries CROSS JOIN Task
  WHERE endDate < ?1 AND seriesId = RepeatSeries.id AND dueDate > endDate AND dueDate < ?1
    AND completedAt IS NULL AND deletedAt IS NULL`;

const NEWEST_OPEN_TASKS = `FROM Task WHERE rowid IN (
    ${OPEN_SINGLE_ROWIDS}
    UNION ALL ${AFTER_END_DATE_ROWIDS}
    UNION ALL SELECT Latest.rowid ${LATEST_OCCURRENCES} AND Latest.completedAt IS NULL)
  ${NEWEST_FIRST_TO_LIMIT}`;

/**
 * Returns the newest `limit` tasks from before `today` that are open, or were completed since
 * `dayStartTime` and so keep their row.
 */
export function selectEarlierTasks(
  reader: Reader,
  today: LocalDate,
  dayStartTime: number,
  limit: number,
): Promise<TaskListItem[]> {
  return selectTaskListItems(
    reader,
    `WHERE Task.rowid IN (
       ${OPEN_SINGLE_ROWIDS}
       UNION ALL SELECT rowid ${SINGLE_TASKS} AND completedAt >= ?3
       UNION ALL ${AFTER_END_DATE_ROWIDS}
       UNION ALL SELECT Latest.rowid ${LATEST_OCCURRENCES} AND ifnull(Latest.completedAt, ?3) >= ?3)
     ${NEWEST_FIRST_TO_LIMIT}`,
    [today, limit, dayStartTime],
  );
}

/** Counts the open tasks of the Earlier section, and stops at one more than a move takes. */
export async function countEarlierTasks({ database, clock }: RepositoryContext): Promise<number> {
  const row = await database.read((reader) =>
    reader.getFirst<{ taskCount: number }>(
      `SELECT count(*) AS taskCount FROM (SELECT 1 ${NEWEST_OPEN_TASKS})`,
      [getToday(clock), MAX_MOVED_TASK_COUNT + 1],
    ),
  );
  return row?.taskCount ?? 0;
}

const UPDATE_POSITIONS = `UPDATE Task SET dueDate = value ->> 'dueDate', sortIndex = value ->> 'sortIndex'
  FROM json_each(?) WHERE Task.id = value ->> 'id'`;

/**
 * Moves one task, or with a null `taskId` the open tasks of the Earlier section up to the newest
 * `MAX_MOVED_TASK_COUNT`, to the end of today's list. Returns their previous positions.
 */
export function moveTasksToToday(
  { database, clock }: RepositoryContext,
  taskId: string | null,
): Promise<TaskPosition[]> {
  return database.write(['tasks'], async (transaction) => {
    const today = getToday(clock);
    const positions = await transaction.getAll<TaskPosition>(
      `SELECT id, dueDate, sortIndex ${taskId ? 'FROM Task WHERE id = ?' : NEWEST_OPEN_TASKS}`,
      taskId ? [taskId] : [today, MAX_MOVED_TASK_COUNT],
    );
    const firstSortIndex = await selectNextSortIndex(transaction, today);
    const newPositions = positions.map(({ id }, index) => ({
      id,
      dueDate: today,
      sortIndex: firstSortIndex + index,
    }));
    await transaction.run(UPDATE_POSITIONS, [JSON.stringify(newPositions)]);
    return positions;
  });
}

/** Reverts `moveTasksToToday`. */
export function restoreTaskPositions(
  { database }: RepositoryContext,
  positions: readonly TaskPosition[],
): Promise<void> {
  return database.write(['tasks'], async (transaction) => {
    await transaction.run(UPDATE_POSITIONS, [JSON.stringify(positions)]);
  });
}
