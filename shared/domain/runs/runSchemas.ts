import * as v from 'valibot';

import {
  createOptionalTextSchema,
  idSchema,
  instantSchema,
  utcOffsetMinutesSchema,
} from '@/shared/domain/fieldSchemas';
import { targetSecondsSchema } from '@/shared/domain/recording/target';
import { workoutSchema } from '@/shared/domain/recording/workout';

import { MAX_ACCURACY_METERS } from './gpsFilter';
import { MAX_LATITUDE, MAX_LONGITUDE } from './pointBounds';
import { RUN_FEELINGS, RUN_MODES, RUN_SOURCES, RUN_STATES, RUN_TYPES } from './run';

export const MAX_RUN_NAME_LENGTH = 100;
export const MAX_RUN_NOTE_LENGTH = 5000;

const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const optionalMetersSchema = v.optional(v.nullable(nonNegativeSchema), null);
const optionalBpmSchema = v.optional(v.nullable(v.pipe(nonNegativeSchema, v.gtValue(0))), null);
const segmentIndexSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The stored columns of a run that cannot be derived from the others. */
export const runSchema = v.object({
  id: idSchema,
  source: v.picklist(RUN_SOURCES),
  mode: v.picklist(RUN_MODES),
  targetMeters: v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(1))),
  targetSeconds: v.optional(v.nullable(targetSecondsSchema), null),
  workout: v.optional(v.nullable(workoutSchema), null),
  /** The moving time at which each step of the target or workout ended. */
  stepEndSeconds: v.optional(v.nullable(v.array(nonNegativeSchema)), null),
  targetReachedAt: v.nullable(instantSchema),
  /** The task that the run was started from. */
  taskId: v.optional(v.nullable(idSchema), null),
  startedAt: instantSchema,
  endedAt: v.nullable(instantSchema),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  trimEndAt: v.nullable(instantSchema),
  movingSeconds: v.pipe(nonNegativeSchema, v.safeInteger()),
  distanceMeters: nonNegativeSchema,
  state: v.picklist(RUN_STATES),
  name: v.optional(createOptionalTextSchema(MAX_RUN_NAME_LENGTH), null),
  note: v.optional(createOptionalTextSchema(MAX_RUN_NOTE_LENGTH), null),
  feeling: v.optional(v.nullable(v.picklist(RUN_FEELINGS)), null),
  runType: v.optional(v.picklist(RUN_TYPES), 'run'),
  isExcludedFromBests: v.optional(v.boolean(), false),
  /** True once the user has chosen to keep this run beside one that overlaps it. */
  isOverlapKept: v.optional(v.boolean(), false),
  elevationGainMeters: optionalMetersSchema,
  averageHeartRateBpm: optionalBpmSchema,
  reportedMeters: optionalMetersSchema,
  reportedGainMeters: optionalMetersSchema,
  reportedHeartRateBpm: optionalBpmSchema,
});

export const runSegmentSchema = v.object({
  segment: segmentIndexSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
});

/** A point as a device reports it, before the GPS filter. */
export const unfilteredPointSchema = v.object({
  t: instantSchema,
  lat: v.pipe(v.number(), v.minValue(-MAX_LATITUDE), v.maxValue(MAX_LATITUDE)),
  lon: v.pipe(v.number(), v.minValue(-MAX_LONGITUDE), v.maxValue(MAX_LONGITUDE)),
  accuracyM: v.nullable(nonNegativeSchema),
  segment: segmentIndexSchema,
});

export const runPointSchema = v.object({
  ...unfilteredPointSchema.entries,
  accuracyM: v.nullable(v.pipe(nonNegativeSchema, v.maxValue(MAX_ACCURACY_METERS))),
});
