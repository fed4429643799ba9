import * as v from 'valibot';

import type { Clock } from '@/shared/types/clock';

import {
  createIntegerSchema,
  createNumberFieldSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  utcOffsetMinutesSchema,
} from '../fieldSchemas';
import { MS_PER_MINUTE, type LocalDate } from '../localDate';
import { createPastDateTimeSchema } from '../recordTime';

const MAX_MINUTES = 300;
const MAX_NOTE_LENGTH = 1000;

export const meditationTimerSchema = v.object({
  startedAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

export const meditationSessionSchema = v.object({
  id: idSchema,
  ...meditationTimerSchema.entries,
  minutes: createIntegerSchema(1, MAX_MINUTES, `Enter whole minutes, from 1 to ${MAX_MINUTES}.`),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type MeditationTimer = v.InferOutput<typeof meditationTimerSchema>;
export type MeditationSession = v.InferOutput<typeof meditationSessionSchema>;

export interface MeditationSessionItem extends MeditationSession {
  date: LocalDate;
}

/** Returns the start of a session or of the timer. */
export function getStartTime(record: MeditationTimer | null) {
  return record && { instant: record.startedAt, utcOffsetMinutes: record.utcOffsetMinutes };
}

/** `storedRecord` is the session being edited, the timer being saved, or null. */
export function createSessionInputSchema(clock: Clock, storedRecord: MeditationTimer | null) {
  return v.object({
    ...v.pick(meditationSessionSchema, ['minutes', 'note']).entries,
    dateTime: createPastDateTimeSchema(clock, getStartTime(storedRecord)),
  });
}

export type MeditationSessionInput = v.InferOutput<ReturnType<typeof createSessionInputSchema>>;

/** Parses the form's text fields to a `MeditationSessionInput`. */
export function createSessionFormSchema(clock: Clock, storedRecord: MeditationTimer | null) {
  const { entries } = createSessionInputSchema(clock, storedRecord);
  return v.object({
    ...entries,
    minutes: createNumberFieldSchema(entries.minutes),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
}

/** Rounds a timer's duration to the nearest minute, or returns why a session cannot have it. */
export function roundTimerDuration(elapsedMs: number): number | 'tooShort' | 'tooLong' {
  if (elapsedMs < MS_PER_MINUTE) {
    return 'tooShort';
  }
  const minutes = Math.round(elapsedMs / MS_PER_MINUTE);
  return minutes > MAX_MINUTES ? 'tooLong' : minutes;
}
