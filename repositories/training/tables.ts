import { toNameKey } from '@/shared/utils/text';
import {
  exerciseRecordSchema,
  getBestKilograms,
  getBestSet,
} from '@/shared/domain/training/exercise';
import { exerciseCategorySchema } from '@/shared/domain/training/exerciseCategory';
import { entryDraftSchema, exerciseEntrySchema } from '@/shared/domain/training/exerciseEntry';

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

export const ENTRY_EXERCISE_TABLE = defineTable({
  name: 'EntryExercise',
  schema: exerciseRecordSchema,
  keyColumns: ['entryId', 'sortIndex'],
  deriveColumns: (exercise) => ({
    nameKey: toNameKey(exercise.name),
    bestKilograms: getBestKilograms(exercise),
    bestReps: getBestSet(exercise.sets).reps,
  }),
});

export const ENTRY_DRAFT_TABLE = defineTable({ name: 'EntryDraft', schema: entryDraftSchema });
