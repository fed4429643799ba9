import * as v from 'valibot';

import { toNameKey } from '@/shared/utils/text';

import { colorSchema, createRequiredTextSchema, idSchema } from '../fieldSchemas';

const MAX_NAME_LENGTH = 30;

export const exerciseCategorySchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
  color: colorSchema,
});

export type ExerciseCategory = v.InferOutput<typeof exerciseCategorySchema>;

/** Adds the rule that the name differs from those of `otherCategories`, ignoring case. */
export function createUniqueCategorySchema(otherCategories: readonly ExerciseCategory[]) {
  const usedNameKeys = otherCategories.map((category) => toNameKey(category.name));
  return v.object({
    ...exerciseCategorySchema.entries,
    name: v.pipe(
      exerciseCategorySchema.entries.name,
      v.check(
        (name) => !usedNameKeys.includes(toNameKey(name)),
        'You already have a category with this name. Choose another.',
      ),
    ),
  });
}
