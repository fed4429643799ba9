import * as v from 'valibot';

import {
  colorSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '@/shared/domain/fieldSchemas';
import { toNameKey } from '@/shared/domain/text';

const MAX_NAME_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 500;

/** The fields that the user edits. */
export const lifeAreaInputSchema = v.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Give this life area a name.'),
  color: colorSchema,
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});

export const lifeAreaSchema = v.object({
  id: idSchema,
  ...lifeAreaInputSchema.entries,
  sortIndex: v.pipe(v.number(), v.safeInteger()),
});

export type LifeAreaInput = v.InferOutput<typeof lifeAreaInputSchema>;
export type LifeArea = v.InferOutput<typeof lifeAreaSchema>;

/** Returns the error message if one of `otherAreas` already has `name`, and otherwise null. */
export function getNameConflictMessage(
  name: string,
  otherAreas: readonly LifeArea[],
): string | null {
  const conflictingArea = otherAreas.find((area) => toNameKey(area.name) === toNameKey(name));
  return conflictingArea
    ? `You already have “${conflictingArea.name}”. Choose another name.`
    : null;
}
