import * as v from 'valibot';

import { singletonIdSchema } from '@/shared/domain/fieldSchemas';
import { mantraReadSchema, mantraSchema } from '@/shared/domain/mantra/mantra';

import { defineTable } from '../defineTable';

export const MANTRA_TABLE = defineTable({
  name: 'Mantra',
  schema: v.object({ id: singletonIdSchema, ...mantraSchema.entries }),
});

export const MANTRA_READ_TABLE = defineTable({
  name: 'MantraRead',
  schema: mantraReadSchema,
  keyColumns: ['date'],
  hasRowid: false,
});
