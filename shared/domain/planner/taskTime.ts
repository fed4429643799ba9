import * as v from 'valibot';

import { createIntegerSchema, minuteOfDaySchema } from '../fieldSchemas';
import { MINUTES_PER_DAY } from '../localDate';

export const DEFAULT_REMINDER_LEAD_MINUTES = 0;

const reminderLeadMinutesSchema = createIntegerSchema(
  0,
  MINUTES_PER_DAY,
  'Choose a reminder up to one day before.',
);

export const taskTimeSchema = v.object({
  minuteOfDay: minuteOfDaySchema,
  /** Null for a time without a reminder. */
  reminderLeadMinutes: v.nullable(reminderLeadMinutesSchema),
});

/** A wall clock time on a task's due date, in whichever time zone the user is. */
export type TaskTime = v.InferOutput<typeof taskTimeSchema>;

/** Returns a time with the default reminder, which is at that time. */
export function createTaskTime(minuteOfDay: number): TaskTime {
  return { minuteOfDay, reminderLeadMinutes: DEFAULT_REMINDER_LEAD_MINUTES };
}

export function hasReminder(time: TaskTime | null | undefined): boolean {
  return typeof time?.reminderLeadMinutes === 'number';
}
