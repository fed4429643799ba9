import * as v from 'valibot';

import { checkUniqueName, colorSchema, createRequiredTextSchema, idSchema } from '../fieldSchemas';
import { recordIconSchema } from '../recordIcon';

const MAX_NAME_LENGTH = 30;

export const exerciseCategorySchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
  color: colorSchema,
  icon: recordIconSchema,
});

export type ExerciseCategory = v.InferOutput<typeof exerciseCategorySchema>;

export type ExerciseCategoryInput = v.InferInput<typeof exerciseCategorySchema>;

/** Adds the rule that the name differs from those of `otherCategories`, ignoring case. */
export function createUniqueCategorySchema(otherCategories: readonly ExerciseCategory[]) {
  return v.object({
    ...exerciseCategorySchema.entries,
    name: v.pipe(
      exerciseCategorySchema.entries.name,
      checkUniqueName(
        otherCategories,
        (name) => `You already have “${name}”. Choose another name.`,
      ),
    ),
  });
}
