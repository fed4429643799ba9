import { runWrite, useServices } from '@/features/core';
import { Divider } from '@/shared/components/Divider';
import { SwipeableRow } from '@/shared/components/SwipeableRow';
import type { NoteListItem } from '@/shared/domain/notes/notePreview';

import { deleteNoteWithUndo } from '../deleteNoteWithUndo';
import { NoteRow } from './NoteRow';

interface SwipeableNoteRowProps {
  note: NoteListItem;
  terms: readonly string[];
  hasDivider: boolean;
}

export function SwipeableNoteRow({ note, terms, hasDivider }: SwipeableNoteRowProps) {
  const services = useServices();

  function deleteNote() {
    services.adapters.haptics.playFeedback('light');
    return runWrite(() => deleteNoteWithUndo(services, note.id));
  }

  return (
    <SwipeableRow
      itemId={note.id}
      actions={[{ label: 'Delete', icon: 'trash-2', color: 'dangerFill', onPress: deleteNote }]}
    >
      <NoteRow note={note} terms={terms} onDelete={() => void deleteNote()} />
      {/* A divider overlaps what precedes it, so the row would clip one at its top. */}
      {hasDivider && <Divider />}
    </SwipeableRow>
  );
}
