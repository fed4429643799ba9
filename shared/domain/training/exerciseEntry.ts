import * as v from 'valibot';

import type { Clock } from '@/shared/types/clock';
import { normalizeDigits } from '@/shared/utils/digits';

import {
  createIntegerSchema,
  createNumberFieldSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  parseDecimal,
  utcOffsetMinutesSchema,
} from '../fieldSchemas';
import type { LocalDate } from '../localDate';
import type { RecordIcon } from '../recordIcon';
import { createPastDateTimeSchema } from '../recordTime';
import {
  exerciseFieldsSchema,
  exerciseFormSchema,
  exerciseSchema,
  MAX_EXERCISE_COUNT,
} from './exercise';

const MAX_NOTE_LENGTH = 1000;
const CATEGORY_MESSAGE = 'Choose a category.';

export const exerciseEntrySchema = v.object({
  id: idSchema,
  categoryId: v.message(idSchema, CATEGORY_MESSAGE),
  at: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  minutes: createIntegerSchema(1, 600, 'Enter whole minutes, from 1 to 600.'),
  count: v.nullable(
    createIntegerSchema(1, 999_999, 'Enter a whole number from 1 to 999,999, or leave this empty.'),
  ),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type ExerciseEntry = v.InferOutput<typeof exerciseEntrySchema>;

export interface ExerciseEntryItem extends ExerciseEntry {
  date: LocalDate;
  categoryName: string;
  categoryColor: string;
  categoryIcon: RecordIcon | null;
  /** Joined by commas. Null for an entry without exercises. */
  exerciseNames: string | null;
}

export function getEntryTime(entry: ExerciseEntry | null) {
  return entry && { instant: entry.at, utcOffsetMinutes: entry.utcOffsetMinutes };
}

/** `storedEntry` is the entry being edited, or null for a new one. */
export function createEntryInputSchema(clock: Clock, storedEntry: ExerciseEntry | null) {
  return v.object({
    ...v.pick(exerciseEntrySchema, ['categoryId', 'minutes', 'count', 'note']).entries,
    dateTime: createPastDateTimeSchema(clock, getEntryTime(storedEntry)),
    /** With exercises, the sum of their reps replaces `count`. */
    exercises: v.optional(v.pipe(v.array(exerciseSchema), v.maxLength(MAX_EXERCISE_COUNT)), []),
  });
}

export type ExerciseEntryInput = v.InferInput<ReturnType<typeof createEntryInputSchema>>;

/** Returns null for blank text. Ignores a thousands separator, so that "1,000" is not read as 1. */
function parseCount(text: string): number | null {
  const digits = normalizeDigits(text)
    .trim()
    .replace(/^(\d{1,3})[.,\s'’](\d{3})$/, '$1$2');
  return digits === '' ? null : parseDecimal(digits);
}

/** Parses the form's text fields to an `ExerciseEntryInput`. */
export function createEntryFormSchema(clock: Clock, storedEntry: ExerciseEntry | null) {
  const { entries } = createEntryInputSchema(clock, storedEntry);
  const formSchema = v.object({
    ...entries,
    minutes: createNumberFieldSchema(entries.minutes),
    count: v.pipe(v.string(), v.transform(parseCount), entries.count),
    note: createTextSchema(MAX_NOTE_LENGTH),
    exercises: v.array(exerciseFormSchema),
  });
  return v.pipe(
    entryFieldsSchema,
    // Exercises hide the count field, so its text must not block the save.
    v.transform((fields) => (fields.exercises.length > 0 ? { ...fields, count: '' } : fields)),
    formSchema,
  );
}

/** The form's fields as typed, which need not be valid. */
const entryFieldsSchema = v.object({
  categoryId: v.string(),
  dateTime: v.object({ date: localDateSchema, minuteOfDay: v.number() }),
  minutes: v.string(),
  count: v.string(),
  note: v.string(),
  exercises: v.array(exerciseFieldsSchema),
});

export type EntryFields = v.InferOutput<typeof entryFieldsSchema>;

export const entryDraftSchema = v.object({
  /** The id that the entry has, or will have. */
  id: idSchema,
  /** The task that the entry was started from. */
  taskId: v.nullable(idSchema),
  fields: entryFieldsSchema,
});

export type EntryDraft = v.InferOutput<typeof entryDraftSchema>;
