import type { RepositoryContext } from '@/repositories/database';
import { parseInput } from '@/shared/domain/fieldSchemas';
import {
  isLengthAllowed,
  isNoteEmpty,
  NOTE_LENGTH_MESSAGE,
  noteContentSchema,
  type Note,
  type NoteContent,
  type NoteDraft,
} from '@/shared/domain/notes/note';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';
import type { Clock } from '@/shared/types/clock';
import { UserError } from '@/shared/utils/errors';

import { moveToRecentlyDeleted } from '../recentlyDeleted/moveToRecentlyDeleted';
import { selectRecord, updateRecords, upsertRecord } from '../records';
import { NOTE_TABLE } from './tables';

type CreationTime = Pick<Note, 'createdAt' | 'utcOffsetMinutes'>;

/** Inserts `note` with its own timestamps, or updates the stored note if its text differs. */
export function storeNote(
  { database }: RepositoryContext,
  note: Omit<Note, 'isPinned'>,
): Promise<void> {
  return database.write(['notes'], async (transaction) => {
    const storedNote = await selectRecord(transaction, NOTE_TABLE, note.id);
    const { title, body, updatedAt } = note;
    if (
      !isLengthAllowed(title, storedNote?.title ?? '') ||
      !isLengthAllowed(body, storedNote?.body ?? '')
    ) {
      throw new UserError(NOTE_LENGTH_MESSAGE);
    }
    if (storedNote?.title !== title || storedNote.body !== body) {
      await upsertRecord(transaction, NOTE_TABLE, {
        ...(storedNote ?? note),
        title,
        body,
        updatedAt,
      });
    }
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
  const note = await database.read((reader) => selectRecord(reader, NOTE_TABLE, noteId));
  const content = { title: initialTitle, body: '', isPinned: false };
  return note ?? { id: noteId, ...content, ...getCurrentCreationTime(clock), updatedAt: null };
}

/**
 * Updates the note, or creates it at the creation time in `input` or now. Empty content removes it
 * for good, which suits a new note whose text the user has taken back.
 */
export async function saveNote(
  context: RepositoryContext,
  noteId: string,
  input: NoteContent & Partial<CreationTime>,
): Promise<void> {
  const content = parseInput(noteContentSchema, input);
  if (isNoteEmpty(content)) {
    await context.database.write(['notes'], (transaction) =>
      transaction.run('DELETE FROM Note WHERE id = ?', [noteId]),
    );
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

/** Pinning is no edit, so `updatedAt` stays. */
export function setNotePinned(
  { database }: RepositoryContext,
  noteId: string,
  isPinned: boolean,
): Promise<void> {
  return database.write(['notes'], (transaction) =>
    updateRecords(transaction, NOTE_TABLE, { isPinned }, 'id = ?', [noteId]),
  );
}

/** Resolves to the id for `restoreDeletedRecord`, or to null if there is no such record. */
export function deleteNote(context: RepositoryContext, noteId: string): Promise<string | null> {
  return context.database.write(['notes'], (transaction) =>
    moveToRecentlyDeleted(context, transaction, 'Note', noteId),
  );
}
