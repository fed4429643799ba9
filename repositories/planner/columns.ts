import type { LocalDate } from '@/shared/domain/localDate';
import {
  repeatRecordSchema,
  type RepeatRecord,
  type TemplateRecord,
} from '@/shared/domain/planner/records';
import type { Repeat, Schedule } from '@/shared/domain/planner/repeat';
import {
  taskTemplateSchema,
  type TaskActivity,
  type TaskTemplate,
} from '@/shared/domain/planner/task';
import type { TaskTime } from '@/shared/domain/planner/taskTime';

import { TEMPLATE_FIELDS } from './tables';

// Converts between the flat columns of Task and RepeatSeries and the nested domain types.

export const TEMPLATE_COLUMNS = TEMPLATE_FIELDS.join(', ');

export const REPEAT_COLUMNS = Object.keys(repeatRecordSchema.entries).join(', ');

/** `isDailyRepeat` as SQL. It is false, not NULL, for a task without a series. */
export const IS_DAILY_RULE = `(rule IS 'daily' OR intervalDays IS 1 OR weekdays IS '[1,2,3,4,5,6,7]')`;

export type ActivityRow = Pick<
  TemplateRecord,
  | 'activityKind'
  | 'activityMeters'
  | 'activitySeconds'
  | 'activityWorkout'
  | 'activityMinutes'
  | 'activityCategoryId'
>;

/** A `RepeatRecord` as SQLite returns it, with `weekdays` as JSON text. */
export type RepeatRow = Omit<RepeatRecord, 'weekdays'> & { weekdays: string };

export interface ScheduleRow extends RepeatRow {
  startDate: LocalDate;
  endDate: LocalDate | null;
  skipUntil: LocalDate | null;
}

export function toActivity(row: ActivityRow): TaskActivity | null {
  if (row.activityCategoryId !== null) {
    return { kind: 'training', categoryId: row.activityCategoryId };
  }
  if (row.activityKind === 'run') {
    return {
      kind: 'run',
      distanceMeters: row.activityMeters,
      ...(row.activitySeconds !== null && { durationSeconds: row.activitySeconds }),
      ...(row.activityWorkout !== null && { workout: row.activityWorkout }),
    };
  }
  return row.activityKind === 'meditation'
    ? { kind: 'meditation', ...(row.activityMinutes !== null && { minutes: row.activityMinutes }) }
    : null;
}

export function toTaskTime(json: string | null): TaskTime | null {
  return json === null ? null : (JSON.parse(json) as TaskTime);
}

/** Returns the template's fields of `source`, without its other properties. */
function pickTemplate(source: TaskTemplate): TaskTemplate {
  const fields = Object.entries(source).filter(([name]) => name in taskTemplateSchema.entries);
  return Object.fromEntries(fields) as TaskTemplate;
}

export function toTemplate(record: TemplateRecord): TaskTemplate {
  return pickTemplate({ ...record, activity: toActivity(record) });
}

export function toTemplateRecord(template: TaskTemplate): TemplateRecord {
  const { activity, ...fields } = pickTemplate(template);
  const run = activity?.kind === 'run' ? activity : null;
  return {
    ...fields,
    activityKind: activity?.kind ?? null,
    activityMeters: run?.distanceMeters ?? null,
    activitySeconds: run?.durationSeconds ?? null,
    activityWorkout: run?.workout ?? null,
    activityMinutes: activity?.kind === 'meditation' ? (activity.minutes ?? null) : null,
    activityCategoryId: activity?.kind === 'training' ? activity.categoryId : null,
  };
}

export function toRepeat(row: RepeatRow | RepeatRecord): Repeat {
  const { rule } = row;
  const weekdays = Array.isArray(row.weekdays)
    ? row.weekdays
    : (JSON.parse(row.weekdays) as number[]);
  // The table's CHECK constraints guarantee the columns that each rule needs.
  const intervalMonths = Number(row.intervalMonths);
  const dayOfMonth = Number(row.dayOfMonth);
  switch (rule) {
    case 'daily':
    case 'weekdays':
      return { rule };
    case 'weekly':
      return { rule, weekdays };
    case 'everyN':
      return { rule, intervalDays: Number(row.intervalDays) };
    case 'monthly':
      return { rule, intervalMonths, dayOfMonth };
    case 'monthlyWeekday':
      return {
        rule,
        intervalMonths,
        weekOfMonth: Number(row.weekOfMonth),
        weekday: Number(weekdays[0]),
      };
    case 'yearly':
      return { rule, month: Number(row.month), dayOfMonth };
  }
}

export function toSchedule(row: ScheduleRow): Schedule {
  const { startDate, endDate, skipUntil } = row;
  return { repeat: toRepeat(row), startDate, endDate, skipUntil };
}

/** Returns the columns of `repeat`. Those that its rule does not use are null or omitted. */
export function toRepeatFields(repeat: Repeat) {
  return { weekdays: 'weekday' in repeat ? [repeat.weekday] : [], intervalDays: null, ...repeat };
}
