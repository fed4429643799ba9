import type { Reader, RepositoryContext } from '@/repositories/database';
import { parseInput } from '@/shared/domain/fieldSchemas';
import {
  isNoteEmpty,
  noteContentSchema,
  type Note,
  type NoteDraft,
} from '@/shared/domain/notes/note';
import { toNoteSearchText } from '@/shared/domain/notes/searchText';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';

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

/** Returns the stored note with `noteId`, or an unsaved one that starts now. */
export async function loadNoteDraft(
  { database, clock }: RepositoryContext,
  noteId: string,
  initialTitle = '',
): Promise<NoteDraft> {
  const note = await database.read((reader) => selectNote(reader, noteId));
  const now = clock.getTime();
  return (
    note ?? {
      id: noteId,
      title: initialTitle,
      body: '',
      createdAt: now,
      utcOffsetMinutes: getUtcOffsetMinutes(now, clock.getTimeZone()),
      updatedAt: null,
    }
  );
}

/** Creates or updates the note of `draft`. Empty content deletes it. */
export async function saveNote(context: RepositoryContext, draft: NoteDraft): Promise<void> {
  const content = parseInput(noteContentSchema, draft);
  if (isNoteEmpty(content)) {
    await deleteNote(context, draft.id);
  } else {
    await storeNote(context, { ...draft, ...content, updatedAt: context.clock.getTime() });
  }
}

/** Deletes the note, and returns it for `storeNote`. Returns null if there is none. */
export function deleteNote({ database }: RepositoryContext, noteId: string): Promise<Note | null> {
  return database.write(['notes'], async (transaction) => {
    const note = await selectNote(transaction, noteId);
    await transaction.run('DELETE FROM Note WHERE id = ?', [noteId]);
    return note;
  });
}
