import * as v from 'valibot';

import { idSchema, instantSchema, localDateSchema } from '../fieldSchemas';
import { targetMetersSchema, targetSecondsSchema } from '../recording/target';
import { workoutSchema } from '../recording/workout';
import { intervalDaysSchema, weekdaysSchema } from './repeat';
import { focusTextSchema, taskTemplateSchema } from './task';

// The stored rows, column by column. The tables' CHECK constraints relate the columns.

const plainTemplateSchema = v.omit(taskTemplateSchema, ['activity']);

export const templateRecordSchema = v.object({
  ...v.required(plainTemplateSchema, ['priority', 'lifeAreaId']).entries,
  activityKind: v.nullable(v.picklist(['run', 'meditation', 'training'])),
  activityMeters: v.nullable(targetMetersSchema),
  activitySeconds: v.optional(v.nullable(targetSecondsSchema), null),
  activityWorkout: v.optional(v.nullable(workoutSchema), null),
  activityCategoryId: v.nullable(idSchema),
});

const sortIndexSchema = v.pipe(v.number(), v.safeInteger());

export const taskRecordSchema = v.object({
  id: idSchema,
  ...templateRecordSchema.entries,
  sortIndex: sortIndexSchema,
  dueDate: localDateSchema,
  seriesId: v.nullable(idSchema),
  occurrenceDate: v.nullable(localDateSchema),
  completedAt: v.nullable(instantSchema),
  createdAt: instantSchema,
  deletedAt: v.nullable(instantSchema),
});

/** The fields of a series besides its template. */
export const seriesEntries = {
  id: idSchema,
  sortIndex: sortIndexSchema,
  rule: v.picklist(['daily', 'weekdays', 'weekly', 'everyN']),
  weekdays: weekdaysSchema,
  intervalDays: v.nullable(intervalDaysSchema),
  startDate: localDateSchema,
  endDate: v.nullable(localDateSchema),
  generatedUntil: v.nullable(localDateSchema),
};

export const seriesRecordSchema = v.object({ ...seriesEntries, ...templateRecordSchema.entries });

export type TemplateRecord = v.InferOutput<typeof templateRecordSchema>;
export type SeriesRecord = v.InferOutput<typeof seriesRecordSchema>;

export const dayFocusRecordSchema = v.object({
  date: localDateSchema,
  text: v.pipe(focusTextSchema, v.nonEmpty()),
});
