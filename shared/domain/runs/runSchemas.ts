import * as v from 'valibot';

import { idSchema, instantSchema, utcOffsetMinutesSchema } from '@/shared/domain/fieldSchemas';

import { MAX_ACCURACY_METERS } from './gpsFilter';
import { MAX_LATITUDE, MAX_LONGITUDE } from './pointBounds';
import { RUN_MODES, RUN_SOURCES, RUN_STATES } from './run';

const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const segmentIndexSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The stored columns of a run that cannot be derived from the others. */
export const runSchema = v.object({
  id: idSchema,
  source: v.picklist(RUN_SOURCES),
  mode: v.picklist(RUN_MODES),
  targetMeters: v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(1))),
  targetReachedAt: v.nullable(instantSchema),
  startedAt: instantSchema,
  endedAt: v.nullable(instantSchema),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  trimEndAt: v.nullable(instantSchema),
  movingSeconds: v.pipe(nonNegativeSchema, v.safeInteger()),
  distanceMeters: nonNegativeSchema,
  state: v.picklist(RUN_STATES),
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
