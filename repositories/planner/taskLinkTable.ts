import * as v from 'valibot';

import { idSchema, localDateSchema } from '@/shared/domain/fieldSchemas';

import { defineTable } from '../defineTable';

const taskLinkSchema = v.object({
  taskId: idSchema,
  recordId: idSchema,
  /** The record's date and coverage when it was linked. The link holds while it keeps both. */
  recordDate: localDateSchema,
  coverage: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  /** True while the record is the reason that the task is completed. */
  isActive: v.boolean(),
});

export type TaskLink = v.InferOutput<typeof taskLinkSchema>;

export const TASK_LINK_TABLE = defineTable({
  name: 'TaskLink',
  schema: taskLinkSchema,
  keyColumns: ['recordId', 'taskId'],
  hasRowid: false,
});
