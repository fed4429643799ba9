import * as v from 'valibot';

import { toSingleLine } from '@/shared/utils/text';

import {
  createIntegerSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  parseDecimal,
} from '../fieldSchemas';

const MAX_NAME_LENGTH = 60;
const MAX_WEIGHT = 2000;
// With these limits, the sum of the reps is a valid count for an entry.
const MAX_REPS = 999;
export const MAX_SET_COUNT = 30;
export const MAX_EXERCISE_COUNT = 30;

const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** Below this, two weights are one weight in different units, such as 100 lb and 45.4 kg. */
const WEIGHT_TOLERANCE_KILOGRAMS = 0.05;

const WEIGHT_MESSAGE = 'Enter a weight from 0 to 2,000, with at most three decimals.';

const weightUnitSchema = v.picklist(['kg', 'lb']);

export type WeightUnit = v.InferOutput<typeof weightUnitSchema>;

const setSchema = v.object({
  reps: createIntegerSchema(1, MAX_REPS, 'Enter the reps, from 1 to 999.'),
  /** As typed, in the exercise's `weightUnit`. It is never converted for storage. */
  weight: v.nullable(
    v.pipe(
      v.number(WEIGHT_MESSAGE),
      v.minValue(0, WEIGHT_MESSAGE),
      v.maxValue(MAX_WEIGHT, WEIGHT_MESSAGE),
      v.check((weight) => Number(weight.toFixed(3)) === weight, WEIGHT_MESSAGE),
    ),
  ),
});

export type ExerciseSet = v.InferOutput<typeof setSchema>;

export const exerciseSchema = v.object({
  name: v.pipe(
    v.string(),
    v.transform(toSingleLine),
    createRequiredTextSchema(MAX_NAME_LENGTH, 'Name this exercise, or remove it.'),
  ),
  weightUnit: weightUnitSchema,
  sets: v.pipe(v.array(setSchema), v.minLength(1), v.maxLength(MAX_SET_COUNT)),
});

export type Exercise = v.InferOutput<typeof exerciseSchema>;

export const exerciseRecordSchema = v.object({
  entryId: idSchema,
  sortIndex: v.pipe(v.number(), v.safeInteger()),
  /** The entry's `at`, repeated so that an index orders the history of a name. */
  at: instantSchema,
  ...exerciseSchema.entries,
});

/** An exercise as it is typed. */
export const exerciseFieldsSchema = v.object({
  name: v.string(),
  weightUnit: weightUnitSchema,
  sets: v.array(v.object({ reps: v.string(), weight: v.string() })),
});

export type ExerciseFields = v.InferOutput<typeof exerciseFieldsSchema>;
type SetFields = ExerciseFields['sets'][number];

export function parseSetFields({ reps, weight }: SetFields): ExerciseSet {
  return { reps: parseDecimal(reps), weight: weight.trim() === '' ? null : parseDecimal(weight) };
}

/** Parses `ExerciseFields` to an `Exercise`. */
export const exerciseFormSchema = v.object({
  ...exerciseSchema.entries,
  sets: v.array(
    v.pipe(exerciseFieldsSchema.entries.sets.item, v.transform(parseSetFields), setSchema),
  ),
});

export function toKilograms(weight: number, unit: WeightUnit): number {
  return weight * KILOGRAMS_PER_UNIT[unit];
}

export function fromKilograms(kilograms: number, unit: WeightUnit): number {
  return kilograms / KILOGRAMS_PER_UNIT[unit];
}

/** Returns the heaviest set, and among equal weights the one with the most reps. */
export function getBestSet(sets: readonly ExerciseSet[]): ExerciseSet {
  return sets.reduce((best, set) => {
    const difference = (set.weight ?? 0) - (best.weight ?? 0) || set.reps - best.reps;
    return difference > 0 ? set : best;
  });
}

/** Returns 0 for an exercise without a weight. */
export function getBestKilograms({ sets, weightUnit }: Omit<Exercise, 'name'>): number {
  return toKilograms(getBestSet(sets).weight ?? 0, weightUnit);
}

/** The first session of an exercise, whose `previousKilograms` is null, sets no record. */
export function isHeaviestYet(kilograms: number, previousKilograms: number | null): boolean {
  return previousKilograms !== null && kilograms > previousKilograms + WEIGHT_TOLERANCE_KILOGRAMS;
}

export function sumReps(exercises: readonly Exercise[]): number {
  return exercises.flatMap(({ sets }) => sets).reduce((sum, { reps }) => sum + reps, 0);
}
