import * as v from 'valibot';

import { idSchema, instantSchema } from '@/shared/domain/fieldSchemas';
import { runPointSchema } from '@/shared/domain/runs/runSchemas';

import { RUN_TABLE } from '../runs/tables';
import { createEntity, type Entity, type RowEntity } from './entity';

const runRecordSchema = v.object({
  ...RUN_TABLE.schema.entries,
  // Export is unavailable during a run, so every run in a backup has ended.
  endedAt: instantSchema,
  avgPaceSecPerKm: v.nullable(v.number()),
});

export const RUN_ENTITY: RowEntity<typeof runRecordSchema> = {
  ...createEntity(RUN_TABLE),
  schema: runRecordSchema,
  toRecord: (row) => ({ ...RUN_TABLE.toRecord(row), avgPaceSecPerKm: row.avgPaceSecPerKm }),
  toRow: (run, getRunKey) => ({ key: getRunKey(run.id), ...RUN_TABLE.toRow(run) }),
};

const runPointRecordSchema = v.object({ runId: idSchema, ...runPointSchema.entries });

export const RUN_POINT_ENTITY: Entity<typeof runPointRecordSchema> = {
  tableName: 'RunPointBlock',
  schema: runPointRecordSchema,
};
