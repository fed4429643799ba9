import * as v from 'valibot';

import {
  idSchema,
  instantSchema,
  storableTextSchema,
  untrimmedTextSchema,
  utcOffsetMinutesSchema,
} from '@/shared/domain/fieldSchemas';

/** In UTF-16 code units. A version 1 note can be longer, and may then only become shorter. */
const MAX_NOTE_LENGTH = 1_000_000;

export const NOTE_LENGTH_MESSAGE = 'That text is too long. The limit is a million characters.';

/** The fields that the user edits. The body loses blank lines at its ends, but no indentation. */
export const noteContentSchema = v.object({
  title: storableTextSchema,
  body: v.pipe(
    untrimmedTextSchema,
    // A text decoder drops a leading byte order mark, so SQLite would not return it.
    v.transform((body) => body.trimEnd().replace(/^(\s*[\r\n])?\uFEFF*/, '')),
  ),
});

export const noteSchema = v.object({
  id: idSchema,
  ...noteContentSchema.entries,
  createdAt: instantSchema,
  /** The offset at `createdAt`, which fixes the day that the note belongs to. */
  utcOffsetMinutes: utcOffsetMinutesSchema,
  updatedAt: instantSchema,
  isPinned: v.optional(v.boolean(), false),
});

export type NoteContent = v.InferOutput<typeof noteContentSchema>;
export type Note = v.InferOutput<typeof noteSchema>;

/** A note in the editor. `updatedAt` is null if it was not stored when the editor opened. */
export type NoteDraft = Omit<Note, 'updatedAt'> & { updatedAt: number | null };

export function isNoteEmpty({ title, body }: NoteContent): boolean {
  return !/\S/.test(title) && !/\S/.test(body);
}

/** Returns true if `text` may replace `previousText` in a note's title or body. */
export function isLengthAllowed(text: string, previousText: string): boolean {
  return text.length <= Math.max(MAX_NOTE_LENGTH, previousText.length);
}
