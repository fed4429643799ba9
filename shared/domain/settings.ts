import * as v from 'valibot';

import { instantSchema, minuteOfDaySchema } from './fieldSchemas';
import { meditationMinutesSchema } from './meditation/meditationTimer';
import { runSetupSchema } from './recording/runGoal';

/** Null for a reminder that is off. */
const reminderMinuteSchema = v.optional(v.nullable(minuteOfDaySchema), null);

export const settingsSchema = v.object({
  units: v.picklist(['km', 'mi']),
  voiceCues: v.boolean(),
  spokenSplits: v.boolean(),
  appearance: v.picklist(['system', 'light', 'dark']),
  lastExportAt: v.nullable(instantSchema),
  morningSummaryMinute: reminderMinuteSchema,
  mantraReminderMinute: reminderMinuteSchema,
  reviewReminderMinute: reminderMinuteSchema,
  hideTaskTitles: v.optional(v.boolean(), false),
  /** Null for an open session. */
  meditationMinutes: v.optional(v.nullable(meditationMinutesSchema), null),
  bellIntervalMinutes: v.optional(v.nullable(meditationMinutesSchema), null),
  ambientSound: v.optional(v.boolean(), false),
  autoPause: v.optional(v.boolean(), false),
  runSetup: v.optional(v.nullable(runSetupSchema), null),
  weeklyGoalMeters: v.optional(v.nullable(v.pipe(v.number(), v.finite(), v.gtValue(0))), null),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Units = Settings['units'];

export const DEFAULT_SETTINGS: Settings = {
  units: 'km',
  voiceCues: true,
  spokenSplits: false,
  appearance: 'system',
  lastExportAt: null,
  morningSummaryMinute: null,
  mantraReminderMinute: null,
  reviewReminderMinute: null,
  hideTaskTitles: false,
  meditationMinutes: null,
  bellIntervalMinutes: null,
  ambientSound: false,
  autoPause: false,
  runSetup: null,
  weeklyGoalMeters: null,
};
