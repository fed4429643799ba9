import { useState } from 'react';

import { runWrite, useServices } from '@/features/core';
import { setNotePinned } from '@/repositories/notes/notes';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { ActionMenu } from '@/shared/components/overlays/ActionMenu';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { showToast } from '@/shared/components/overlays/toastStore';
import type { NoteContent, NoteDraft } from '@/shared/domain/notes/note';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { deleteNoteWithUndo } from '../deleteNoteWithUndo';
import { listTaskLines, toTaskParams } from '../noteLines';

interface NoteMenuProps {
  note: NoteDraft;
  getContent: () => NoteContent;
  getCursorOffset: () => number;
  /** Stores the last keystrokes, and resolves to false if that fails. */
  flush: () => Promise<boolean>;
}

export function NoteMenu({ note, getContent, getCursorOffset, flush }: NoteMenuProps) {
  const services = useServices();
  const navigation = useStackNavigation();
  const [isPinned, setIsPinned] = useState(note.isPinned);
  const [lineSheet, setLineSheet] = useState({ isVisible: false, lines: [] as string[] });
  const closeLineSheet = () => setLineSheet({ ...lineSheet, isVisible: false });

  async function togglePin() {
    if (await flush()) {
      await setNotePinned(services, note.id, !isPinned);
      setIsPinned(!isPinned);
      showToast(isPinned ? 'Note unpinned' : 'Pinned to the top of Notes');
    }
  }

  function shareNote() {
    const { title, body } = getContent();
    const text = [title.trim(), body.trimEnd()].filter(Boolean).join('\n\n');
    return services.adapters.fileSharing.shareText(text);
  }

  function openLineSheet() {
    const { title, body } = getContent();
    const lines = listTaskLines(body.trim() === '' ? title : body, getCursorOffset());
    setLineSheet({ isVisible: true, lines });
  }

  async function deleteAndClose() {
    // Saving first lets Undo restore the last keystrokes, and leaves no pending save.
    if (await flush()) {
      await deleteNoteWithUndo(services, note.id);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <>
      <ActionMenu
        title="Note options"
        actions={[
          {
            label: isPinned ? 'Unpin' : 'Pin to the top',
            icon: 'bookmark',
            onPress: () => void runWrite(togglePin),
          },
          { label: 'Turn a line into a task', icon: 'check-circle', onPress: openLineSheet },
          {
            label: 'Share as text',
            icon: 'share',
            onPress: () => void runWrite(shareNote, 'The note couldn’t be shared. Try again.'),
          },
          {
            label: 'Delete note',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => void runWrite(deleteAndClose),
          },
        ]}
      />
      <Sheet title="Choose a line" isVisible={lineSheet.isVisible} onClose={closeLineSheet}>
        {lineSheet.lines.map((line) => (
          <ListRow
            key={line}
            title={line}
            trailing={<Icon name="plus" color="accentText" />}
            onPress={() => {
              closeLineSheet();
              navigation.navigate('TaskEditor', toTaskParams(line));
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
