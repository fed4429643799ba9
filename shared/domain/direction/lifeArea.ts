import * as v from 'valibot';

import {
  checkUniqueName,
  colorSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { recordIconSchema } from '@/shared/domain/recordIcon';

const MAX_NAME_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 500;

/** The fields that the user edits. */
const lifeAreaInputSchema = v.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Give this life area a name.'),
  color: colorSchema,
  icon: recordIconSchema,
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});

export const lifeAreaSchema = v.object({
  id: idSchema,
  ...lifeAreaInputSchema.entries,
  sortIndex: v.pipe(v.number(), v.safeInteger()),
});

export type LifeAreaInput = v.InferInput<typeof lifeAreaInputSchema>;
export type LifeArea = v.InferOutput<typeof lifeAreaSchema>;

export interface LifeAreaProgress extends LifeArea {
  doneCount: number;
  totalCount: number;
}

/** A series that has tasks in a life area. */
export interface LifeAreaSeries {
  id: string;
  title: string;
  /** Null if no occurrence in this area is still to come. */
  nextDate: LocalDate | null;
  doneCount: number;
  /** If the series has ended or its template is in another area, the occurrence that represents it. */
  taskId: string | null;
}

/** Adds the rule that the name differs from those of `otherAreas`. */
export function createUniqueLifeAreaSchema(otherAreas: readonly LifeArea[]) {
  return v.object({
    ...lifeAreaInputSchema.entries,
    name: v.pipe(
      lifeAreaInputSchema.entries.name,
      checkUniqueName(otherAreas, (name) => `You already have “${name}”. Choose another name.`),
    ),
  });
}

/** Like `createUniqueLifeAreaSchema`, with `description` as typed text. */
export function createLifeAreaFormSchema(otherAreas: readonly LifeArea[]) {
  const { entries } = createUniqueLifeAreaSchema(otherAreas);
  return v.object({
    ...entries,
    description: v.pipe(
      v.string(),
      v.transform((text): string | null => text),
      entries.description,
    ),
  });
}
