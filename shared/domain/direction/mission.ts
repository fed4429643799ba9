import * as v from 'valibot';

import { createTextSchema, instantSchema } from '@/shared/domain/fieldSchemas';

export const MAX_MISSION_LENGTH = 2000;

/** Empty text is valid input: it removes the mission. */
export const missionTextSchema = createTextSchema(MAX_MISSION_LENGTH);

export const missionSchema = v.object({
  text: v.pipe(missionTextSchema, v.nonEmpty()),
  updatedAt: instantSchema,
});
