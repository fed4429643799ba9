import { runWrite } from '@/features/core';
import type { RepositoryContext } from '@/repositories/database';
import { deleteNote, restoreNote } from '@/repositories/notes/notes';
import { showUndoToast } from '@/shared/components/overlays/toastStore';

/** Deletes the note and offers Undo. Rejects if the delete fails. */
export async function deleteNoteWithUndo(
  context: RepositoryContext,
  noteId: string,
): Promise<void> {
  const note = await deleteNote(context, noteId);
  if (!note) {
    return;
  }
  const offerUndo = () =>
    showUndoToast({
      key: 'deletedNotes',
      getMessage: (count) => (count === 1 ? 'Note deleted' : `${count} notes deleted`),
      // The toast holds the only copy of the note, so a failed Undo is offered again.
      onUndo: () =>
        void runWrite(() => restoreNote(context, note)).then((isStored) => isStored || offerUndo()),
    });
  offerUndo();
}
