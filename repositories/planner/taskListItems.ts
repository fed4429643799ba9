import type { DateRange, LocalDate } from '@/shared/domain/localDate';
import { getChecklistProgress, type ChecklistItem } from '@/shared/domain/planner/checklist';
import {
  PRIORITIES,
  type DayProgress,
  type Priority,
  type TaskListItem,
  type TaskSummary,
} from '@/shared/domain/planner/task';
import type { Workout } from '@/shared/domain/recording/workout';
import type { SqlValue } from '@/shared/types/sqlConnection';

import type { Reader } from '../database';
import {
  REPEAT_COLUMNS,
  toActivity,
  toRepeat,
  toTaskTime,
  type ActivityRow,
  type RepeatRow,
} from './columns';

const PRIORITY_RANKS = PRIORITIES.map((priority, rank) => `WHEN '${priority}' THEN ${rank}`);

/** The order of a day's tasks: priority, then manual order. The last key is equal across days. */
export const TASK_ORDER = `CASE Task.priority ${PRIORITY_RANKS.join(' ')} END,
  Task.sortIndex, ifnull(Task.seriesId, Task.id)`;

export type SummaryRow = Omit<ActivityRow, 'activityWorkout'> &
  (RepeatRow | { rule: null }) & {
    id: string;
    title: string;
    priority: Priority;
    hasNotes: number;
    checklist: string;
    checkedItemIds: string;
    activityWorkout: string | null;
    time: string | null;
    lifeAreaName: string | null;
    lifeAreaColor: string | null;
    categoryName: string | null;
  };

type TaskListRow = SummaryRow & {
  dueDate: LocalDate | null;
  seriesId: string | null;
  completedAt: number | null;
};

/** Returns the columns and joins that give a `SummaryRow` of `table`. */
export function getSummarySql(table: 'Task' | 'RepeatSeries') {
  return {
    columns: `${table}.id, ${table}.title, ${table}.priority, ${table}.notes IS NOT NULL AS hasNotes,
      ${table}.checklist, ${table === 'Task' ? 'Task.checkedItemIds' : `'[]'`} AS checkedItemIds,
      ${table}.activityKind, ${table}.activityMeters, ${table}.activityCategoryId,
      ${table}.activitySeconds, ${table}.activityWorkout, ${table}.activityMinutes, ${table}.time,
      ${REPEAT_COLUMNS}, LifeArea.name AS lifeAreaName, LifeArea.color AS lifeAreaColor,
      ExerciseCategory.name AS categoryName`,
    joins: `LEFT JOIN LifeArea ON LifeArea.id = ${table}.lifeAreaId
      LEFT JOIN ExerciseCategory ON ExerciseCategory.id = ${table}.activityCategoryId`,
  };
}

export function toTaskSummary(row: SummaryRow): TaskSummary {
  const { id, title, priority, categoryName, lifeAreaName: name, lifeAreaColor: color } = row;
  const activityWorkout =
    row.activityWorkout === null ? null : (JSON.parse(row.activityWorkout) as Workout);
  return {
    id,
    title,
    priority,
    categoryName,
    hasNotes: row.hasNotes === 1,
    checklistProgress: getChecklistProgress(
      JSON.parse(row.checklist) as ChecklistItem[],
      JSON.parse(row.checkedItemIds) as string[],
    ),
    repeat: row.rule === null ? null : toRepeat(row),
    lifeArea: name !== null && color !== null ? { name, color } : null,
    activity: row.activityKind && toActivity({ ...row, activityWorkout }),
    time: toTaskTime(row.time),
  };
}

/**
 * Reads the rows of a task list. `clauses` starts with WHERE, prefixes its columns with `Task.`,
 * and must exclude deleted tasks.
 */
export async function selectTaskListItems(
  reader: Reader,
  clauses: string,
  params: SqlValue[],
): Promise<TaskListItem[]> {
  const { columns, joins } = getSummarySql('Task');
  const rows = await reader.getAll<TaskListRow>(
    `SELECT ${columns}, Task.dueDate, Task.seriesId, Task.completedAt
     FROM Task LEFT JOIN RepeatSeries ON RepeatSeries.id = Task.seriesId ${joins} ${clauses}`,
    params,
  );
  return rows.map((row) => ({
    dueDate: row.dueDate,
    seriesId: row.seriesId,
    isCompleted: row.completedAt !== null,
    streakCount: null,
    ...toTaskSummary(row),
  }));
}

export function selectDayTasks(reader: Reader, date: LocalDate): Promise<TaskListItem[]> {
  return selectTaskListItems(
    reader,
    `WHERE Task.dueDate = ? AND Task.deletedAt IS NULL ORDER BY ${TASK_ORDER}`,
    [date],
  );
}

/** Returns the counts of each date in `range` that has a task. */
export function selectDayProgress(reader: Reader, range: DateRange): Promise<DayProgress[]> {
  return reader.getAll<DayProgress>(
    `SELECT dueDate AS date, count(completedAt) AS doneCount, count(*) AS totalCount,
       (SELECT count(*) FROM TaskMove CROSS JOIN Task AS Moved
        WHERE date = Task.dueDate AND Moved.id = taskId
          AND Moved.dueDate IS NOT date AND Moved.deletedAt IS NULL) AS movedCount
     FROM Task
     WHERE dueDate BETWEEN ? AND ? AND deletedAt IS NULL GROUP BY dueDate`,
    [range.startDate, range.endDate],
  );
}
