import * as v from 'valibot';

import { idSchema, localDateSchema } from '../fieldSchemas';

export const notificationTargetSchema = v.variant('kind', [
  v.object({ kind: v.literal('task'), taskId: idSchema, dueDate: localDateSchema }),
  v.object({ kind: v.literal('review'), date: localDateSchema }),
  v.object({ kind: v.picklist(['summary', 'mantra', 'meditation']) }),
]);

/** What a notification is about, and opens. The system stores it with the notification. */
export type NotificationTarget = v.InferOutput<typeof notificationTargetSchema>;
