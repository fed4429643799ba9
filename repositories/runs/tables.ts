import * as v from 'valibot';

import { idSchema } from '@/shared/domain/fieldSchemas';
import { BEST_DISTANCES } from '@/shared/domain/runs/efforts';
import { runSchema, runSegmentSchema } from '@/shared/domain/runs/runSchemas';
import { sampleBlockSchema } from '@/shared/domain/runs/sampleBlock';

import { defineTable } from '../defineTable';

// The native SVG renderer throws on path data that it cannot parse, so restore drops such data.
const pathDataSchema = v.pipe(v.string(), v.regex(/^([ML]-?\d+(\.\d+)? -?\d+(\.\d+)?)+$/));

export const RUN_TABLE = defineTable({
  name: 'Run',
  schema: v.object({
    ...runSchema.entries,
    thumbnailPath: v.fallback(v.nullable(pathDataSchema), null),
  }),
});

export const RUN_EFFORT_TABLE = defineTable({
  name: 'RunEffort',
  schema: v.object({
    distanceMeters: v.picklist(BEST_DISTANCES.map(({ meters }) => meters)),
    seconds: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  }),
  keyColumns: ['runKey', 'distanceMeters'],
  hasRowid: false,
});

export const RUN_SEGMENT_TABLE = defineTable({
  name: 'RunSegment',
  schema: runSegmentSchema,
  keyColumns: ['runKey', 'segment'],
  hasRowid: false,
});

export const RUN_SAMPLE_BLOCK_TABLE = defineTable({
  name: 'RunSampleBlock',
  schema: sampleBlockSchema,
  keyColumns: ['runKey', 'windowStart'],
});

export const DELETED_RUN_TABLE = defineTable({
  name: 'DeletedRun',
  schema: v.object({ id: idSchema }),
  hasRowid: false,
});
