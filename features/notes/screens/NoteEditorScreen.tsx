import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useQueryOnce } from '@/features/core';
import { loadNoteDraft } from '@/repositories/notes/notes';
import { AutosaveContent } from '@/shared/components/AutosaveContent';
import { IconButton } from '@/shared/components/IconButton';
import { LongTextInput } from '@/shared/components/LongTextInput';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import type { TextInputHandle } from '@/shared/components/TextInput';
import { TARGET_SIZE } from '@/shared/constants/layout';
import type { NoteDraft } from '@/shared/domain/notes/note';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { NoteMenu } from '../components/NoteMenu';
import { useNoteDraft } from '../hooks/useNoteDraft';

const SCREEN_TITLE = 'Note';

function NoteEditor({ initialDraft }: { initialDraft: NoteDraft }) {
  const { formatter } = useLocalContext();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { autosave, hasText, updateDraft, getContent } = useNoteDraft(initialDraft);
  const cursorOffset = useRef(0);
  const bodyInput = useRef<TextInputHandle>(null);

  const isNew = initialDraft.updatedAt === null;
  const { date, minuteOfDay } = applyUtcOffset(
    initialDraft.createdAt,
    initialDraft.utcOffsetMinutes,
  );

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
          {hasText && (
            <NoteMenu
              note={initialDraft}
              getContent={getContent}
              getCursorOffset={() => cursorOffset.current}
              flush={autosave.flush}
            />
          )}
        </>
      }
    >
      <AutosaveContent autosave={autosave}>
        <Text variant="overline" color="accentText">
          {`${formatter.formatDate(date, 'long')} · ${formatter.formatTime(minuteOfDay)}`}
        </Text>
        <LongTextInput
          accessibilityLabel="Title"
          placeholder="Title"
          variant="title"
          submitBehavior="submit"
          enterKeyHint="next"
          defaultValue={initialDraft.title}
          onChangeText={(title) => updateDraft({ title })}
          onSubmitEditing={() => bodyInput.current?.focus()}
          style={styles.title}
        />
        <LongTextInput
          ref={bodyInput}
          accessibilityLabel="Note"
          placeholder="What’s on your mind?"
          autoFocus={isNew}
          defaultValue={initialDraft.body}
          onChangeText={(body) => updateDraft({ body })}
          onSelectionChange={({ nativeEvent }) => {
            cursorOffset.current = nativeEvent.selection.start;
          }}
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
