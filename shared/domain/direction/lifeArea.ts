import * as v from 'valibot';

import {
  colorSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '@/shared/domain/fieldSchemas';
import type { LocalDate } from '@/shared/domain/localDate';
import { toNameKey } from '@/shared/utils/text';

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

/** Like `lifeAreaInputSchema`, but accepts text fields and rejects a name in `otherAreas`. */
export function createLifeAreaFormSchema(otherAreas: readonly LifeArea[]) {
  const { name, description } = lifeAreaInputSchema.entries;
  return v.object({
    ...lifeAreaInputSchema.entries,
    name: v.pipe(
      name,
      v.check(
        (text) => getNameConflictMessage(text, otherAreas) === null,
        (issue) => getNameConflictMessage(issue.input, otherAreas) ?? '',
      ),
    ),
    description: v.pipe(
      v.string(),
      v.transform((text): string | null => text),
      description,
    ),
  });
}
