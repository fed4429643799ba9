import type { LocalDate } from '@/shared/domain/localDate';
import type { SeriesRecord, TemplateRecord } from '@/shared/domain/planner/records';
import type { Repeat, Schedule } from '@/shared/domain/planner/repeat';
import {
  taskTemplateSchema,
  type TaskActivity,
  type TaskTemplate,
} from '@/shared/domain/planner/task';

import { TEMPLATE_FIELDS } from './tables';

// Converts between the flat columns of Task and RepeatSeries and the nested domain types.

export const TEMPLATE_COLUMNS = TEMPLATE_FIELDS.join(', ');

export const REPEAT_COLUMNS = 'rule, weekdays, intervalDays';

export type ActivityRow = Pick<
  TemplateRecord,
  'activityKind' | 'activityMeters' | 'activitySeconds' | 'activityWorkout' | 'activityCategoryId'
>;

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
    return {
      kind: 'run',
      distanceMeters: row.activityMeters,
      ...(row.activitySeconds !== null && { durationSeconds: row.activitySeconds }),
      ...(row.activityWorkout !== null && { workout: row.activityWorkout }),
    };
  }
  return row.activityKind === 'meditation' ? { kind: 'meditation' } : null;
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
    activityCategoryId: activity?.kind === 'training' ? activity.categoryId : null,
  };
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

export function toRepeatFields(repeat: Repeat): Pick<SeriesRecord, keyof RepeatRow> {
  return {
    rule: repeat.rule,
    weekdays: repeat.rule === 'weekly' ? repeat.weekdays : [],
    intervalDays: repeat.rule === 'everyN' ? repeat.intervalDays : null,
  };
}
