import type { Reader, RepositoryContext, Transaction } from '@/repositories/database';
import { parseInput } from '@/shared/domain/fieldSchemas';
import {
  isNoteEmpty,
  noteContentSchema,
  type Note,
  type NoteContent,
} from '@/shared/domain/notes/note';
import { toNoteSearchText } from '@/shared/domain/notes/searchText';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

function selectNote(reader: Reader, noteId: string): Promise<Note | null> {
  return reader.getFirst<Note>(
    'SELECT id, title, body, createdAt, utcOffsetMinutes, updatedAt FROM Note WHERE id = ?',
    [noteId],
  );
}

/** Inserts `note`, or updates the text and `updatedAt` of the stored note if its text differs. */
async function upsertNote(transaction: Transaction, note: Note): Promise<void> {
  const { id, title, body, createdAt, utcOffsetMinutes, updatedAt } = note;
  await transaction.run(
    `INSERT INTO Note (id, title, body, searchText, createdAt, utcOffsetMinutes, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, body = excluded.body,
       searchText = excluded.searchText, updatedAt = excluded.updatedAt
     WHERE title <> excluded.title OR body <> excluded.body`,
    [id, title, body, toNoteSearchText(note), createdAt, utcOffsetMinutes, updatedAt],
  );
}

export function loadNote({ database }: RepositoryContext, noteId: string): Promise<Note | null> {
  return database.read((reader) => selectNote(reader, noteId));
}

/** Creates or updates the note with `noteId`. Empty content deletes it. */
export async function saveNote(
  context: RepositoryContext,
  noteId: string,
  input: NoteContent,
): Promise<void> {
  const content = parseInput(noteContentSchema, input);
  if (isNoteEmpty(content)) {
    await deleteNote(context, noteId);
    return;
  }
  const now = context.clock.getTime();
  const note = {
    id: noteId,
    ...content,
    createdAt: now,
    utcOffsetMinutes: getUtcOffsetMinutes(now, context.clock.getTimeZone()),
    updatedAt: now,
  };
  await context.database.write(['notes'], (transaction) => upsertNote(transaction, note));
}

/** Deletes the note, and returns it for `restoreNote`. Returns null if there is none. */
export function deleteNote({ database }: RepositoryContext, noteId: string): Promise<Note | null> {
  return database.write(['notes'], async (transaction) => {
    const note = await selectNote(transaction, noteId);
    await transaction.run('DELETE FROM Note WHERE id = ?', [noteId]);
    return note;
  });
}

/** Stores `note` with its own id and timestamps. */
export function restoreNote({ database }: RepositoryContext, note: Note): Promise<void> {
  return database.write(['notes'], (transaction) => upsertNote(transaction, note));
}
