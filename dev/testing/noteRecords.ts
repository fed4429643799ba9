import type { RepositoryContext } from '@/repositories/database';
import { loadNoteDraft, saveNote } from '@/repositories/notes/notes';
import type { NoteContent } from '@/shared/domain/notes/note';

/** Saves `content` as the editor does, to a new note unless `noteId` is given. Returns the id. */
export async function writeNote(
  context: RepositoryContext,
  content: Partial<NoteContent>,
  noteId = context.generateId(),
): Promise<string> {
  await saveNote(context, noteId, { ...(await loadNoteDraft(context, noteId)), ...content });
  return noteId;
}
