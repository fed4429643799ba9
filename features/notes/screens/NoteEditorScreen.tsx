import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  useAutosave,
  useExclusiveWrite,
  useFlushBeforeExit,
  useQueryOnce,
  useServices,
} from '@/features/core';
import { loadNoteDraft, saveNote } from '@/repositories/notes/notes';
import { AutosaveContent } from '@/shared/components/AutosaveContent';
import { IconButton } from '@/shared/components/IconButton';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { TextInput, type TextInputHandle } from '@/shared/components/TextInput';
import { TARGET_SIZE } from '@/shared/constants/layout';
import type { NoteContent, NoteDraft } from '@/shared/domain/notes/note';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import type { ScreenProps } from '@/shared/types/navigation';

import { deleteNoteWithUndo } from '../deleteNoteWithUndo';

const SCREEN_TITLE = 'Note';

function NoteEditor({ initialDraft }: { initialDraft: NoteDraft }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const autosave = useAutosave();
  const [isEdited, setIsEdited] = useState(false);
  useFlushBeforeExit(autosave);
  // The inputs are uncontrolled, so a keystroke renders nothing however long the note is.
  const draft = useRef(initialDraft);
  const bodyInput = useRef<TextInputHandle>(null);

  const isNew = initialDraft.updatedAt === null;
  const { date, minuteOfDay } = applyUtcOffset(
    initialDraft.createdAt,
    initialDraft.utcOffsetMinutes,
  );

  function updateDraft(changes: Partial<NoteContent>) {
    const nextDraft = { ...draft.current, ...changes };
    draft.current = nextDraft;
    autosave.scheduleSave(() => saveNote(services, nextDraft.id, nextDraft));
    setIsEdited(true);
  }

  async function deleteAndClose() {
    // Saving first lets Undo restore the last keystrokes, and leaves no pending save.
    if (await autosave.flush()) {
      await deleteNoteWithUndo(services, initialDraft.id);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <StackScreen
      title={SCREEN_TITLE}
      actions={
        <>
          {/* iOS has no key that dismisses the keyboard of a multiline input. */}
          {isKeyboardVisible && (
            <IconButton
              icon="check"
              accessibilityLabel="Hide keyboard"
              onPress={() => Keyboard.dismiss()}
            />
          )}
          {(isEdited || !isNew) && (
            <IconButton
              icon="trash-2"
              accessibilityLabel="Delete note"
              onPress={() => void runExclusiveWrite(deleteAndClose)}
            />
          )}
        </>
      }
    >
      <AutosaveContent autosave={autosave}>
        <Text variant="overline" color="accentText">
          {`${formatter.formatDate(date, 'long')} · ${formatter.formatTime(minuteOfDay)}`}
        </Text>
        <TextInput
          accessibilityLabel="Title"
          placeholder="Title"
          variant="title"
          multiline
          submitBehavior="submit"
          enterKeyHint="next"
          defaultValue={initialDraft.title}
          onChangeText={(title) => updateDraft({ title })}
          onSubmitEditing={() => bodyInput.current?.focus()}
          style={styles.title}
        />
        <TextInput
          ref={bodyInput}
          accessibilityLabel="Note"
          placeholder="What’s on your mind?"
          multiline
          autoFocus={isNew}
          defaultValue={initialDraft.body}
          onChangeText={(body) => updateDraft({ body })}
          style={styles.body}
        />
      </AutosaveContent>
    </StackScreen>
  );
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const draft = useQueryOnce(loadNoteDraft, route.params.noteId, route.params.initialTitle);
  return draft.data ? (
    <NoteEditor key={draft.data.id} initialDraft={draft.data} />
  ) : (
    <StackScreen title={SCREEN_TITLE}>
      <QueryFallback query={draft} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TARGET_SIZE, maxHeight: '30%' },
  body: { flex: 1, lineHeight: 25 },
});
