import * as v from 'valibot';

import { idSchema, instantSchema, localDateSchema } from '../fieldSchemas';
import { intervalDaysSchema, weekdaysSchema } from './repeat';
import { activityMetersSchema, focusTextSchema, PRIORITIES, taskInputSchema } from './task';

// The stored rows, column by column. The tables' CHECK constraints relate the columns.

const templateEntries = {
  id: idSchema,
  title: taskInputSchema.entries.title,
  notes: taskInputSchema.entries.notes,
  priority: v.picklist(PRIORITIES),
  lifeAreaId: v.nullable(idSchema),
  activityKind: v.nullable(v.picklist(['run', 'meditation', 'training'])),
  activityMeters: v.nullable(activityMetersSchema),
  activityCategoryId: v.nullable(idSchema),
  sortIndex: v.pipe(v.number(), v.safeInteger()),
};

export const taskRecordSchema = v.object({
  ...templateEntries,
  dueDate: localDateSchema,
  seriesId: v.nullable(idSchema),
  occurrenceDate: v.nullable(localDateSchema),
  completedAt: v.nullable(instantSchema),
  createdAt: instantSchema,
  deletedAt: v.nullable(instantSchema),
});

export const seriesRecordSchema = v.object({
  ...templateEntries,
  rule: v.picklist(['daily', 'weekdays', 'weekly', 'everyN']),
  /** Stored as JSON text. */
  weekdays: weekdaysSchema,
  intervalDays: v.nullable(intervalDaysSchema),
  startDate: localDateSchema,
  endDate: v.nullable(localDateSchema),
  generatedUntil: v.nullable(localDateSchema),
});

export const dayFocusRecordSchema = v.object({
  date: localDateSchema,
  text: v.pipe(focusTextSchema, v.nonEmpty()),
});
