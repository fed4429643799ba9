import type { RepositoryContext } from '@/repositories/database';
import { saveLifeArea } from '@/repositories/direction/lifeAreas';
import { loadNoteDraft, saveNote } from '@/repositories/notes/notes';
import { PALETTE } from '@/shared/constants/colors';
import type { NoteContent } from '@/shared/domain/notes/note';

/** Creates a life area, and returns its id. */
export async function addLifeArea(context: RepositoryContext, name: string): Promise<string> {
  const lifeAreaId = context.generateId();
  await saveLifeArea(context, lifeAreaId, { name, color: PALETTE.green.light, description: null });
  return lifeAreaId;
}

/** Saves `content` as the editor does, to a new note unless `noteId` is given. Returns the id. */
export async function writeNote(
  context: RepositoryContext,
  content: Partial<NoteContent>,
  noteId = context.generateId(),
): Promise<string> {
  await saveNote(context, { ...(await loadNoteDraft(context, noteId)), ...content });
  return noteId;
}
