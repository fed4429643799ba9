import {
  dayFocusRecordSchema,
  seriesRecordSchema,
  taskMoveRecordSchema,
  taskRecordSchema,
  templateRecordSchema,
} from '@/shared/domain/planner/records';

import { defineTable } from '../defineTable';

export const TASK_TABLE = defineTable({ name: 'Task', schema: taskRecordSchema });

export const SERIES_TABLE = defineTable({ name: 'RepeatSeries', schema: seriesRecordSchema });

export const TASK_MOVE_TABLE = defineTable({
  name: 'TaskMove',
  schema: taskMoveRecordSchema,
  keyColumns: ['date', 'taskId'],
  hasRowid: false,
});

export const DAY_FOCUS_TABLE = defineTable({
  name: 'DayFocus',
  schema: dayFocusRecordSchema,
  keyColumns: ['date'],
  hasRowid: false,
});

/** The columns that a series copies to each of its occurrences. */
export const TEMPLATE_FIELDS = Object.keys(templateRecordSchema.entries);
