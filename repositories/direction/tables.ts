import * as v from 'valibot';

import { lifeAreaSchema } from '@/shared/domain/direction/lifeArea';
import { missionSchema } from '@/shared/domain/direction/mission';
import { singletonIdSchema, storableTextSchema } from '@/shared/domain/fieldSchemas';
import { toNameKey } from '@/shared/utils/text';

import { defineTable } from '../defineTable';

export const MISSION_TABLE = defineTable({
  name: 'Mission',
  schema: v.object({ id: singletonIdSchema, ...missionSchema.entries }),
});

export const MISSION_DRAFT_TABLE = defineTable({
  name: 'MissionDraft',
  schema: v.object({ id: singletonIdSchema, text: storableTextSchema }),
});

export const LIFE_AREA_TABLE = defineTable({
  name: 'LifeArea',
  schema: lifeAreaSchema,
  deriveColumns: ({ name }) => ({ nameKey: toNameKey(name) }),
});
