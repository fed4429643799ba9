import type { Reader, RepositoryContext } from '@/repositories/database';
import { parseInput } from '@/shared/domain/fieldSchemas';
import {
  isNoteEmpty,
  noteContentSchema,
  type Note,
  type NoteContent,
  type NoteDraft,
} from '@/shared/domain/notes/note';
import { toNoteSearchText } from '@/shared/domain/notes/searchText';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';
import type { Clock } from '@/shared/types/clock';

type CreationTime = Pick<Note, 'createdAt' | 'utcOffsetMinutes'>;

function selectNote(reader: Reader, noteId: string): Promise<Note | null> {
  return reader.getFirst<Note>(
    'SELECT id, title, body, createdAt, utcOffsetMinutes, updatedAt FROM Note WHERE id = ?',
    [noteId],
  );
}

/** Inserts `note` with its own timestamps, or updates the stored note if its text differs. */
export function storeNote({ database }: RepositoryContext, note: Note): Promise<void> {
  const { id, title, body, createdAt, utcOffsetMinutes, updatedAt } = note;
  return database.write(['notes'], async (transaction) => {
    await transaction.run(
      `INSERT INTO Note (id, title, body, searchText, createdAt, utcOffsetMinutes, updatedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET title = excluded.title, body = excluded.body,
         searchText = excluded.searchText, updatedAt = excluded.updatedAt
       WHERE title <> excluded.title OR body <> excluded.body`,
      [id, title, body, toNoteSearchText(note), createdAt, utcOffsetMinutes, updatedAt],
    );
  });
}

function getCurrentCreationTime(clock: Clock): CreationTime {
  const createdAt = clock.getTime();
  return { createdAt, utcOffsetMinutes: getUtcOffsetMinutes(createdAt, clock.getTimeZone()) };
}

/** Returns the stored note with `noteId`, or an unsaved one that starts now. */
export async function loadNoteDraft(
  { database, clock }: RepositoryContext,
  noteId: string,
  initialTitle = '',
): Promise<NoteDraft> {
  const note = await database.read((reader) => selectNote(reader, noteId));
  const content = { title: initialTitle, body: '' };
  return note ?? { id: noteId, ...content, ...getCurrentCreationTime(clock), updatedAt: null };
}

/** Updates the note, or creates it at the creation time in `input` or now. Empty content deletes it. */
export async function saveNote(
  context: RepositoryContext,
  noteId: string,
  input: NoteContent & Partial<CreationTime>,
): Promise<void> {
  const content = parseInput(noteContentSchema, input);
  if (isNoteEmpty(content)) {
    await deleteNote(context, noteId);
    return;
  }
  await storeNote(context, {
    ...getCurrentCreationTime(context.clock),
    ...input,
    ...content,
    id: noteId,
    updatedAt: context.clock.getTime(),
  });
}

/** Deletes the note, and returns it for `restoreNote`. Returns null if there is none. */
export function deleteNote({ database }: RepositoryContext, noteId: string): Promise<Note | null> {
  return database.write(['notes'], async (transaction) => {
    const note = await selectNote(transaction, noteId);
    await transaction.run('DELETE FROM Note WHERE id = ?', [noteId]);
    return note;
  });
}

/** Reverts `deleteNote`. A reflection's fixed id can be in use again; both notes are then kept. */
export async function restoreNote(context: RepositoryContext, note: Note): Promise<void> {
  const newerNote = await context.database.read((reader) => selectNote(reader, note.id));
  await storeNote(context, newerNote ? { ...note, id: context.generateId() } : note);
}
