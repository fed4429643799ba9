import type { LocalDate } from '@/shared/domain/localDate';
import type { Repeat, Schedule } from '@/shared/domain/planner/repeat';
import type { TaskActivity, TaskTemplate } from '@/shared/domain/planner/task';
import type { SqlValue } from '@/shared/types/sqlConnection';

import { getCategoryIdSql, getLifeAreaIdSql } from '../handles';

// Converts between the columns of Task and RepeatSeries and the domain types.

/** The stored columns, for writing and copying. */
export const TEMPLATE_COLUMNS =
  'title, notes, priority, lifeAreaHandle, activityKind, activityMeters, activityCategoryHandle';
export const TEMPLATE_PLACEHOLDERS = '?, ?, ?, ?, ?, ?, ?';

const ACTIVITY_CATEGORY_ID = getCategoryIdSql('activityCategoryHandle');

/** Selects a `TemplateRow`. A training activity whose category is gone reads as no activity. */
export const RESOLVED_TEMPLATE_COLUMNS = `title, notes, priority,
  ${getLifeAreaIdSql('lifeAreaHandle')} AS lifeAreaId,
  iif(${ACTIVITY_CATEGORY_ID} IS NULL, nullif(activityKind, 'training'), activityKind) AS activityKind,
  activityMeters, ${ACTIVITY_CATEGORY_ID} AS activityCategoryId`;

export const REPEAT_COLUMNS = 'rule, weekdays, intervalDays';

export interface ActivityRow {
  activityKind: TaskActivity['kind'] | null;
  activityMeters: number | null;
  activityCategoryId: string | null;
}

export type TemplateRow = Omit<TaskTemplate, 'activity'> & ActivityRow;

export interface RepeatRow {
  rule: Repeat['rule'];
  weekdays: string;
  intervalDays: number | null;
}

export interface ScheduleRow extends RepeatRow {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

export function toActivity(row: ActivityRow): TaskActivity | null {
  if (row.activityCategoryId !== null) {
    return { kind: 'training', categoryId: row.activityCategoryId };
  }
  if (row.activityKind === 'run') {
    return { kind: 'run', distanceMeters: row.activityMeters };
  }
  return row.activityKind === 'meditation' ? { kind: 'meditation' } : null;
}

export function toTemplate(row: TemplateRow): TaskTemplate {
  const { title, notes, priority, lifeAreaId } = row;
  return { title, notes, priority, lifeAreaId, activity: toActivity(row) };
}

/** Returns the values of `TEMPLATE_COLUMNS`. */
export function toTemplateParams(template: TaskTemplate): SqlValue[] {
  const { title, notes, priority, lifeAreaId, activity } = template;
  return [
    title,
    notes,
    priority,
    lifeAreaId,
    activity?.kind ?? null,
    activity?.kind === 'run' ? activity.distanceMeters : null,
    activity?.kind === 'training' ? activity.categoryId : null,
  ];
}

export function toRepeat({ rule, weekdays, intervalDays }: RepeatRow): Repeat {
  if (rule === 'weekly') {
    return { rule, weekdays: JSON.parse(weekdays) as number[] };
  }
  return rule === 'everyN' ? { rule, intervalDays: Number(intervalDays) } : { rule };
}

export function toSchedule(row: ScheduleRow): Schedule {
  return { repeat: toRepeat(row), startDate: row.startDate, endDate: row.endDate };
}

/** Returns the values of `REPEAT_COLUMNS`. */
export function toRepeatParams(repeat: Repeat): SqlValue[] {
  return [
    repeat.rule,
    JSON.stringify(repeat.rule === 'weekly' ? repeat.weekdays : []),
    repeat.rule === 'everyN' ? repeat.intervalDays : null,
  ];
}
