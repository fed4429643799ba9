import * as v from 'valibot';

import { lifeAreaSchema } from '../direction/lifeArea';
import { missionSchema } from '../direction/mission';
import { idSchema, instantSchema } from '../fieldSchemas';
import { mantraReadSchema, mantraSchema } from '../mantra/mantra';
import { meditationSessionSchema, meditationTimerSchema } from '../meditation/meditationSession';
import { noteSchema } from '../notes/note';
import { dayFocusRecordSchema, seriesRecordSchema, taskRecordSchema } from '../planner/records';
import { BEST_DISTANCES } from '../runs/efforts';
import { runPointSchema, runSchema, runSegmentSchema } from '../runs/runSchemas';
import { settingsSchema } from '../settings';
import { exerciseCategorySchema } from '../training/exerciseCategory';
import { exerciseEntrySchema } from '../training/exerciseEntry';

export const BACKUP_FORMAT = 'daystride-backup';

/** Increment this when an entity or a field is added, removed or changes its meaning. */
export const BACKUP_VERSION = 1;

/** The columns of `RepeatSeries` that the file nests under `template`. */
export const TEMPLATE_FIELDS = [
  'title',
  'notes',
  'priority',
  'lifeAreaId',
  'activityKind',
  'activityMeters',
  'activityCategoryId',
] as const;

const singletonIdSchema = v.literal(1);

// The native SVG renderer throws on path data that it cannot parse, so restore drops such data.
const pathDataSchema = v.pipe(v.string(), v.regex(/^([ML]-?\d+(\.\d+)? -?\d+(\.\d+)?)+$/));

/** One schema per table, in the order of the file: each follows the tables that it references. */
export const RECORD_SCHEMAS = {
  Settings: settingsSchema,
  Mission: v.object({ id: singletonIdSchema, ...missionSchema.entries }),
  LifeArea: lifeAreaSchema,
  ExerciseCategory: exerciseCategorySchema,
  ExerciseEntry: exerciseEntrySchema,
  RepeatSeries: v.object({
    ...v.omit(seriesRecordSchema, TEMPLATE_FIELDS).entries,
    template: v.pick(seriesRecordSchema, TEMPLATE_FIELDS),
  }),
  Task: taskRecordSchema,
  DayFocus: dayFocusRecordSchema,
  MeditationSession: meditationSessionSchema,
  MeditationTimer: meditationTimerSchema,
  Mantra: v.object({ id: singletonIdSchema, ...mantraSchema.entries }),
  MantraRead: mantraReadSchema,
  Note: noteSchema,
  DeletedRun: v.object({ id: idSchema }),
  Run: v.object({
    ...runSchema.entries,
    // Export is unavailable during a run, so every run in a backup has ended.
    endedAt: instantSchema,
    avgPaceSecPerKm: v.nullable(v.number()),
    thumbnailPath: v.fallback(v.nullable(pathDataSchema), null),
  }),
  RunEffort: v.object({
    runId: idSchema,
    distanceMeters: v.picklist(BEST_DISTANCES.map(({ meters }) => meters)),
    seconds: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  }),
  RunSegment: v.object({ runId: idSchema, ...runSegmentSchema.entries }),
  RunPoint: v.object({ runId: idSchema, ...runPointSchema.entries }),
};

export type EntityName = keyof typeof RECORD_SCHEMAS;

export type BackupRecord<Name extends EntityName = EntityName> = v.InferOutput<
  (typeof RECORD_SCHEMAS)[Name]
>;

export const ENTITY_NAMES = Object.keys(RECORD_SCHEMAS) as EntityName[];

export function isEntityName(key: string): key is EntityName {
  return (ENTITY_NAMES as string[]).includes(key);
}

/** The entities whose counts the user sees. */
export const COUNTED_ENTITY_NAMES = [
  'Task',
  'DayFocus',
  'LifeArea',
  'Run',
  'ExerciseEntry',
  'MeditationSession',
  'MantraRead',
  'Note',
] as const satisfies EntityName[];

/** `Task` excludes the rows that only mark a deleted occurrence. */
export type RecordCounts = Record<(typeof COUNTED_ENTITY_NAMES)[number], number>;

export interface BackupSummary {
  exportedAt: number;
  counts: RecordCounts;
}

/** Consecutive records of one entity. */
export interface RecordBatch<Name extends EntityName = EntityName> {
  entityName: Name;
  records: BackupRecord<Name>[];
}
