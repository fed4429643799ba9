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

/**
 * Follows `FROM Task`, and gives the tasks of the Earlier section, newest first. `?1` is today and
 * `?2` the row limit. A task completed since the instant `?3` keeps its row; null excludes them.
 */
const EARLIER_CLAUSES = `
  WHERE Task.rowid IN (
    -- Open single tasks. Without the index hint SQLite reads every single task, and without
    -- the + before a parameter in LIMIT it compiles the statement twice.
    SELECT * FROM (
      SELECT rowid FROM Task INDEXED BY SingleTaskByCompletion
      WHERE seriesId IS NULL AND deletedAt IS NULL AND dueDate < ?1 AND completedAt IS NULL
      ORDER BY dueDate DESC, ${TASK_ORDER} LIMIT +?2
    )
    UNION ALL
    -- Single tasks that were just completed.
    SELECT rowid FROM Task INDEXED BY SingleTaskByCompletion
    WHERE seriesId IS NULL AND deletedAt IS NULL AND dueDate < ?1 AND completedAt >= ?3
    UNION ALL
    -- Occurrences moved past the end of their series, which are single tasks in effect.
    SELECT Task.rowid FROM RepeatSeries CROSS JOIN Task
    WHERE endDate < ?1 AND seriesId = RepeatSeries.id AND dueDate > endDate AND dueDate < ?1
      AND completedAt IS NULL AND deletedAt IS NULL
    UNION ALL
    -- The latest past occurrence of each running series that does not occur today. One that was
    -- completed, deleted or moved since supersedes the misses before it, which stay in History.
    SELECT Latest.rowid FROM RepeatSeries CROSS JOIN Task AS Latest
    WHERE (endDate IS NULL OR endDate >= ?1)
      AND Latest.rowid = (
        SELECT rowid FROM Task WHERE seriesId = RepeatSeries.id AND dueDate <= ?1
          AND deletedAt IS NULL ORDER BY dueDate DESC LIMIT 1)
      AND Latest.dueDate < ?1
      AND (Latest.completedAt IS NULL OR Latest.completedAt >= ?3)
      AND NOT EXISTS (
        SELECT 1 FROM Task WHERE seriesId = RepeatSeries.id
          AND occurrenceDate > Latest.dueDate AND occurrenceDate <= ?1 AND rowid <> Latest.rowid)
  )
  ORDER BY Task.dueDate DESC, ${TASK_ORDER} LIMIT +?2`;

const SELECT_POSITIONS = 'SELECT id, dueDate, sortIndex FROM Task';

function selectOpenPositions(reader: Reader, today: LocalDate, limit: number) {
  return reader.getAll<TaskPosition>(`${SELECT_POSITIONS} ${EARLIER_CLAUSES}`, [
    today,
    limit,
    null,
  ]);
}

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
  return selectTaskListItems(reader, EARLIER_CLAUSES, [today, limit, dayStartTime]);
}

/** Counts the open tasks of the Earlier section, and stops at one more than a move takes. */
export async function countEarlierTasks({ database, clock }: RepositoryContext): Promise<number> {
  const positions = await database.read((reader) =>
    selectOpenPositions(reader, getToday(clock), MAX_MOVED_TASK_COUNT + 1),
  );
  return positions.length;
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
    const positions = taskId
      ? await transaction.getAll<TaskPosition>(`${SELECT_POSITIONS} WHERE id = ?`, [taskId])
      : await selectOpenPositions(transaction, today, MAX_MOVED_TASK_COUNT);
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
