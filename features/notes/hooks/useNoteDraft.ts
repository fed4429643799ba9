import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { runWrite, useAutosave, useFlushBeforeExit, useServices } from '@/features/core';
import { saveNote } from '@/repositories/notes/notes';
import { isNoteEmpty, type NoteContent, type NoteDraft } from '@/shared/domain/notes/note';

import { deleteNoteWithUndo } from '../deleteNoteWithUndo';

/** A new note that never reached this length is a false start, and is dropped without an Undo. */
const MIN_RESTORABLE_LENGTH = 20;

function getLength({ title, body }: NoteContent): number {
  return title.length + body.length;
}

/**
 * Autosaves the editor's text. While that is empty, the stored note has the text from before the
 * erasing began, and leaving deletes it, so that Undo brings the whole text back.
 */
export function useNoteDraft(initialDraft: NoteDraft) {
  const services = useServices();
  const autosave = useAutosave();
  useFlushBeforeExit(autosave);
  const isNew = initialDraft.updatedAt === null;
  const [hasText, setHasText] = useState(!isNew);
  const draft = useRef(initialDraft);
  const draftBeforeErasing = useRef(initialDraft);

  function updateDraft(changes: Partial<NoteContent>) {
    const nextDraft = { ...draft.current, ...changes };
    const isEmpty = isNoteEmpty(nextDraft);
    if (!isEmpty && getLength(nextDraft) >= getLength(draft.current)) {
      draftBeforeErasing.current = nextDraft;
    }
    draft.current = nextDraft;
    const isRestorable = !isNew || getLength(draftBeforeErasing.current) >= MIN_RESTORABLE_LENGTH;
    const storedDraft = isEmpty && isRestorable ? draftBeforeErasing.current : nextDraft;
    autosave.scheduleSave(() => saveNote(services, storedDraft.id, storedDraft));
    setHasText(!isEmpty);
  }

  const deleteIfEmptied = useEffectEvent(() => {
    if (draft.current !== initialDraft && isNoteEmpty(draft.current)) {
      void runWrite(() => deleteNoteWithUndo(services, initialDraft.id));
    }
  });
  useEffect(() => () => deleteIfEmptied(), []);

  return { autosave, hasText, updateDraft, getContent: (): NoteContent => draft.current };
}
