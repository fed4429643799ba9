import * as v from 'valibot';

import { idSchema, instantSchema, localDateSchema } from '../fieldSchemas';
import { meditationMinutesSchema } from '../meditation/meditationTimer';
import { targetMetersSchema, targetSecondsSchema } from '../recording/target';
import { workoutSchema } from '../recording/workout';
import {
  dayOfMonthSchema,
  intervalDaysSchema,
  intervalMonthsSchema,
  monthSchema,
  weekdaysSchema,
  weekOfMonthSchema,
} from './repeat';
import { focusTextSchema, taskTemplateSchema } from './task';

// The stored rows, column by column. The tables' CHECK constraints relate the columns.

const plainTemplateSchema = v.omit(taskTemplateSchema, ['activity']);

export const templateRecordSchema = v.object({
  ...v.required(plainTemplateSchema, ['priority', 'lifeAreaId']).entries,
  activityKind: v.nullable(v.picklist(['run', 'meditation', 'training'])),
  activityMeters: v.nullable(targetMetersSchema),
  activitySeconds: v.optional(v.nullable(targetSecondsSchema), null),
  activityWorkout: v.optional(v.nullable(workoutSchema), null),
  activityMinutes: v.optional(v.nullable(meditationMinutesSchema), null),
  activityCategoryId: v.nullable(idSchema),
});

const sortIndexSchema = v.pipe(v.number(), v.safeInteger());

export const taskRecordSchema = v.object({
  id: idSchema,
  ...templateRecordSchema.entries,
  sortIndex: sortIndexSchema,
  dueDate: v.nullable(localDateSchema),
  seriesId: v.nullable(idSchema),
  occurrenceDate: v.nullable(localDateSchema),
  /** The ticked items of `checklist`. */
  checkedItemIds: v.optional(v.array(idSchema), []),
  completedAt: v.nullable(instantSchema),
  /** When a snoozed reminder fires again. */
  snoozedUntil: v.optional(v.nullable(instantSchema), null),
  createdAt: instantSchema,
  deletedAt: v.nullable(instantSchema),
});

export const repeatRecordSchema = v.object({
  rule: v.picklist([
    'daily',
    'weekdays',
    'weekly',
    'everyN',
    'monthly',
    'monthlyWeekday',
    'yearly',
  ]),
  weekdays: weekdaysSchema,
  intervalDays: v.nullable(intervalDaysSchema),
  intervalMonths: v.optional(v.nullable(intervalMonthsSchema), null),
  month: v.optional(v.nullable(monthSchema), null),
  dayOfMonth: v.optional(v.nullable(dayOfMonthSchema), null),
  weekOfMonth: v.optional(v.nullable(weekOfMonthSchema), null),
});

/** The fields of a series besides its template. */
export const seriesEntries = {
  id: idSchema,
  sortIndex: sortIndexSchema,
  firstVersionId: v.optional(v.nullable(idSchema), null),
  ...repeatRecordSchema.entries,
  startDate: localDateSchema,
  endDate: v.nullable(localDateSchema),
  generatedUntil: v.nullable(localDateSchema),
  skipUntil: v.optional(v.nullable(localDateSchema), null),
  keepsLastMiss: v.optional(v.boolean(), false),
};

export const seriesRecordSchema = v.object({ ...seriesEntries, ...templateRecordSchema.entries });

export type TemplateRecord = v.InferOutput<typeof templateRecordSchema>;
export type TaskRecord = v.InferOutput<typeof taskRecordSchema>;
export type RepeatRecord = v.InferOutput<typeof repeatRecordSchema>;
export type SeriesRecord = v.InferOutput<typeof seriesRecordSchema>;

/** A past day on which a task was left unfinished, and from which the user then moved it. */
export const taskMoveRecordSchema = v.object({ date: localDateSchema, taskId: idSchema });

export const dayFocusRecordSchema = v.object({
  date: localDateSchema,
  text: v.pipe(focusTextSchema, v.nonEmpty()),
});
