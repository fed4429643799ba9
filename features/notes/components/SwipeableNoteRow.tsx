import { runWrite, useServices } from '@/features/core';
import { Divider } from '@/shared/components/Divider';
import type { NoteListItem } from '@/shared/domain/notes/notePreview';

import { deleteNoteWithUndo } from '../deleteNoteWithUndo';
import { NoteRow } from './NoteRow';
import { SwipeToDelete } from './SwipeToDelete';

interface SwipeableNoteRowProps {
  note: NoteListItem;
  terms: readonly string[];
  hasDivider: boolean;
}

export function SwipeableNoteRow({ note, terms, hasDivider }: SwipeableNoteRowProps) {
  const services = useServices();
  const deleteNote = () => runWrite(() => deleteNoteWithUndo(services, note.id));
  return (
    <SwipeToDelete itemId={note.id} onDelete={deleteNote}>
      {hasDivider && <Divider />}
      <NoteRow note={note} terms={terms} onDelete={() => void deleteNote()} />
    </SwipeToDelete>
  );
}
