import type { LocalDate } from '@/shared/domain/localDate';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { getToday } from '@/shared/domain/timeZone';

import type { Reader, RepositoryContext } from '../database';
import { IS_PLAN_RUN } from '../racePlan/planTasks';
import { selectTaskListItems, TASK_ORDER } from './taskListItems';
import { appendTasks, SELECT_POSITIONS, type TaskPosition } from './taskMoves';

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
        -- The race plan handles its own missed runs.
        AND NOT ${IS_PLAN_RUN}
      ORDER BY dueDate DESC, ${TASK_ORDER} LIMIT +?2
    )
    UNION ALL
    -- Single tasks that were just completed.
    SELECT rowid FROM Task INDEXED BY SingleTaskByCompletion
    WHERE seriesId IS NULL AND deletedAt IS NULL AND dueDate < ?1 AND completedAt >= ?3
    UNION ALL
    -- Occurrences moved past the end of their series, which are single tasks in effect.
    SELECT Task.rowid FROM RepeatSeries AS Own CROSS JOIN Task
    WHERE endDate < ?1 AND seriesId = Own.id AND dueDate > endDate AND dueDate < ?1
      AND completedAt IS NULL AND deletedAt IS NULL
      AND NOT EXISTS (
        SELECT 1 FROM RepeatSeries WHERE originId = Own.originId
          AND (endDate IS NULL OR endDate >= max(startDate, dueDate)))
    UNION ALL
    -- The latest past occurrence of each series that does not occur today. One that was
    -- completed, deleted or moved since supersedes the misses before it, which stay in History.
    SELECT Latest.rowid FROM RepeatSeries AS Own CROSS JOIN Task AS Latest
    WHERE (endDate IS NULL OR endDate >= ?1 OR keepsLastMiss)
      AND Latest.rowid = (
        SELECT rowid FROM Task WHERE seriesId = Own.id AND dueDate <= ?1
          AND deletedAt IS NULL ORDER BY dueDate DESC LIMIT 1)
      AND Latest.dueDate < ?1
      AND (Latest.completedAt IS NULL OR Latest.completedAt >= ?3)
      AND NOT EXISTS (
        SELECT 1 FROM RepeatSeries AS Version CROSS JOIN Task
        WHERE originId = Own.originId AND seriesId = Version.id AND Task.rowid <> Latest.rowid
          AND occurrenceDate > Latest.dueDate AND occurrenceDate <= ?1)
  )
  ORDER BY Task.dueDate DESC, ${TASK_ORDER} LIMIT +?2`;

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
    await appendTasks(transaction, positions, today, today);
    return positions;
  });
}
