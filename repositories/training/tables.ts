import { toNameKey } from '@/shared/utils/text';
import { exerciseCategorySchema } from '@/shared/domain/training/exerciseCategory';
import { exerciseEntrySchema } from '@/shared/domain/training/exerciseEntry';

import { defineTable } from '../defineTable';

export const EXERCISE_CATEGORY_TABLE = defineTable({
  name: 'ExerciseCategory',
  schema: exerciseCategorySchema,
  deriveColumns: ({ name }) => ({ nameKey: toNameKey(name) }),
});

export const EXERCISE_ENTRY_TABLE = defineTable({
  name: 'ExerciseEntry',
  schema: exerciseEntrySchema,
});
