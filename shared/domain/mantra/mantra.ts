import * as v from 'valibot';

import { createRequiredTextSchema, instantSchema, localDateSchema } from '../fieldSchemas';

export const MAX_MANTRA_LENGTH = 300;

export const mantraSchema = v.object({
  text: createRequiredTextSchema(MAX_MANTRA_LENGTH, 'Write a few words to read each day.'),
  updatedAt: instantSchema,
});

export const mantraInputSchema = v.pick(mantraSchema, ['text']);

export const mantraReadSchema = v.object({ date: localDateSchema, readAt: instantSchema });
