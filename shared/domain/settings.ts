import * as v from 'valibot';

import { instantSchema } from './fieldSchemas';

export const settingsSchema = v.object({
  units: v.picklist(['km', 'mi']),
  voiceCues: v.boolean(),
  spokenSplits: v.boolean(),
  appearance: v.picklist(['system', 'light', 'dark']),
  lastExportAt: v.nullable(instantSchema),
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
  weeklyGoalMeters: null,
};
