import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext } from '../database';
import { selectTaskListItems, TASK_ORDER } from './taskListItems';
import { selectNextSortIndex } from './taskOrder';

/** A task's position before a move, for undo. */
interface TaskPosition {
  id: string;
  dueDate: LocalDate;
  sortIndex: number;
}

// In these statements ?1 is today.

// Without the hint SQLite takes "seriesId IS NULL" as selective, and reads every single task.
const SINGLE_TASKS = `FROM Task INDEXED BY SingleTaskByCompletion
  WHERE seriesId IS NULL AND deletedAt IS NULL AND dueDate < ?1`;

const OPEN_SINGLE_TASKS = `${SINGLE_TASKS} AND completedAt IS NULL`;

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

const OPEN_TASK_ROWIDS = `SELECT rowid ${OPEN_SINGLE_TASKS}
  UNION ALL ${AFTER_END_DATE_ROWIDS}
  UNION ALL SELECT Latest.rowid ${LATEST_OCCURRENCES} AND Latest.completedAt IS NULL`;

const EARLIER_ORDER = `ORDER BY Task.dueDate DESC, ${TASK_ORDER}`;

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
  // SQLite compiles a statement a second time if its LIMIT is a bare parameter. The + prevents that.
  return selectTaskListItems(
    reader,
    `WHERE Task.rowid IN (
       SELECT * FROM (SELECT rowid ${OPEN_SINGLE_TASKS} ${EARLIER_ORDER} LIMIT +?3)
       UNION ALL SELECT rowid ${SINGLE_TASKS} AND completedAt >= ?2
       UNION ALL ${AFTER_END_DATE_ROWIDS}
       UNION ALL SELECT Latest.rowid ${LATEST_OCCURRENCES} AND ifnull(Latest.completedAt, ?2) >= ?2)
     ${EARLIER_ORDER} LIMIT +?3`,
    [today, dayStartTime, limit],
  );
}

export async function countEarlierTasks({ database, clock }: RepositoryContext): Promise<number> {
  const row = await database.read((reader) =>
    reader.getFirst<{ taskCount: number }>(
      `SELECT count(*) AS taskCount FROM (${OPEN_TASK_ROWIDS})`,
      [getToday(clock)],
    ),
  );
  return row?.taskCount ?? 0;
}

const UPDATE_POSITIONS = `UPDATE Task SET dueDate = value ->> 'dueDate', sortIndex = value ->> 'sortIndex'
  FROM json_each(?) WHERE Task.id = value ->> 'id'`;

/**
 * Moves one task, or with a null `taskId` every open task of the Earlier section, to the end of
 * today's list. Returns their previous positions.
 */
export function moveTasksToToday(
  { database, clock }: RepositoryContext,
  taskId: string | null,
): Promise<TaskPosition[]> {
  return database.write(['tasks'], async (transaction) => {
    const today = getToday(clock);
    const positions = await transaction.getAll<TaskPosition>(
      `SELECT id, dueDate, sortIndex FROM Task WHERE ${taskId ? 'id = ?1' : `rowid IN (${OPEN_TASK_ROWIDS})`}
       ${EARLIER_ORDER}`,
      [taskId ?? today],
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
