import { showDeletionToast } from '@/features/core';
import type { RepositoryContext } from '@/repositories/database';
import { deleteNote } from '@/repositories/notes/notes';

/** Deletes the note and offers Undo. Rejects if the delete fails. */
export async function deleteNoteWithUndo(
  context: RepositoryContext,
  noteId: string,
): Promise<void> {
  showDeletionToast(context, await deleteNote(context, noteId), (count) =>
    count === 1 ? 'Note deleted' : `${count} notes deleted`,
  );
}
