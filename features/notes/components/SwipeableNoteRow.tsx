import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { runWrite, useServices } from '@/features/core';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { SPRING } from '@/shared/constants/motion';
import type { NoteListItem } from '@/shared/domain/notes/notePreview';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { deleteNoteWithUndo } from '../deleteNoteWithUndo';
import { NoteRow } from './NoteRow';

/** A swipe that ends beyond this many points deletes the note; a shorter one springs back. */
const DELETE_THRESHOLD_POINTS = 120;

interface SwipeableNoteRowProps {
  note: NoteListItem;
  terms: readonly string[];
  hasDivider: boolean;
}

export function SwipeableNoteRow({ note, terms, hasDivider }: SwipeableNoteRowProps) {
  const styles = useStyles();
  const services = useServices();
  const swipeable = useRef<SwipeableMethods>(null);

  // FlashList reuses the row of a deleted note for another one. `reset` returns it without an
  // animation. Only `close` disables the tap gesture of an open row, which would cancel a press.
  useEffect(() => {
    swipeable.current?.reset();
    swipeable.current?.close();
  }, [note.id]);

  async function deleteRow() {
    if (!(await runWrite(() => deleteNoteWithUndo(services, note.id)))) {
      swipeable.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_THRESHOLD_POINTS}
      animationOptions={SPRING}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={() => services.adapters.haptics.playFeedback('light')}
      onSwipeableOpen={() => void deleteRow()}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteAction}>
          <Icon name="trash-2" size={18} color="background" />
          <Text variant="label" color="background">
            Delete
          </Text>
        </View>
      )}
    >
      {hasDivider && <Divider />}
      <NoteRow note={note} terms={terms} onDelete={() => void deleteRow()} />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.background },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    // Keeps the colour from showing at the row's edges when its height is rounded to pixels.
    marginVertical: 1,
    paddingHorizontal: SPACING.xxl,
    backgroundColor: colors.danger,
  },
}));
