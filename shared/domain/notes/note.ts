import * as v from 'valibot';

import {
  idSchema,
  instantSchema,
  storableTextSchema,
  utcOffsetMinutesSchema,
} from '@/shared/domain/fieldSchemas';

/** The fields that the user edits. Neither has a length limit. */
export const noteContentSchema = v.object({
  title: storableTextSchema,
  body: storableTextSchema,
});

export const noteSchema = v.object({
  id: idSchema,
  ...noteContentSchema.entries,
  createdAt: instantSchema,
  /** The offset at `createdAt`, which fixes the day that the note belongs to. */
  utcOffsetMinutes: utcOffsetMinutesSchema,
  updatedAt: instantSchema,
});

export type NoteContent = v.InferOutput<typeof noteContentSchema>;
export type Note = v.InferOutput<typeof noteSchema>;

/** A note in the editor. `updatedAt` is null if it was not stored when the editor opened. */
export type NoteDraft = Omit<Note, 'updatedAt'> & { updatedAt: number | null };

export function isNoteEmpty({ title, body }: NoteContent): boolean {
  return !/\S/.test(title) && !/\S/.test(body);
}
