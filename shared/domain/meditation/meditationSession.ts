import * as v from 'valibot';

import type { Clock } from '@/shared/types/clock';

import {
  createNumberFieldSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  utcOffsetMinutesSchema,
} from '../fieldSchemas';
import type { LocalDate } from '../localDate';
import { createPastDateTimeSchema } from '../recordTime';
import { meditationMinutesSchema } from './meditationTimer';

const MAX_NOTE_LENGTH = 1000;

export const meditationSessionSchema = v.object({
  id: idSchema,
  startedAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  minutes: meditationMinutesSchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type MeditationSession = v.InferOutput<typeof meditationSessionSchema>;

/** What a session and the timer have in common. */
export type MeditationStart = Pick<MeditationSession, 'startedAt' | 'utcOffsetMinutes'>;

export interface MeditationSessionItem extends MeditationSession {
  date: LocalDate;
}

/** Returns the start of a session or of the timer. */
export function getStartTime(record: MeditationStart | null) {
  return record && { instant: record.startedAt, utcOffsetMinutes: record.utcOffsetMinutes };
}

/** `storedRecord` is the session being edited, the timer being saved, or null. */
export function createSessionInputSchema(clock: Clock, storedRecord: MeditationStart | null) {
  return v.object({
    ...v.pick(meditationSessionSchema, ['minutes', 'note']).entries,
    dateTime: createPastDateTimeSchema(clock, getStartTime(storedRecord)),
  });
}

export type MeditationSessionInput = v.InferOutput<ReturnType<typeof createSessionInputSchema>>;

/** Parses the form's text fields to a `MeditationSessionInput`. */
export function createSessionFormSchema(clock: Clock, storedRecord: MeditationStart | null) {
  const { entries } = createSessionInputSchema(clock, storedRecord);
  return v.object({
    ...entries,
    minutes: createNumberFieldSchema(entries.minutes),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
}
