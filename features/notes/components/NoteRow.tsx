import { StyleSheet, View } from 'react-native';

import { HighlightedText } from '@/shared/components/HighlightedText';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { SPACING } from '@/shared/constants/layout';
import { getNotePreview, type NoteListItem } from '@/shared/domain/notes/notePreview';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { formatEditTime } from '../formatEditTime';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface NoteRowProps {
  note: NoteListItem;
  terms: readonly string[];
  /** The accessibility action that replaces the swipe. */
  onDelete: () => void;
}

export function NoteRow({ note, terms, onDelete }: NoteRowProps) {
  const navigation = useStackNavigation();
  const { today, timeZone, formatter } = useLocalContext();
  const { headline, detail } = getNotePreview(note, terms);
  const editTime = formatEditTime(toLocalDateTime(note.updatedAt, timeZone), today, formatter);
  return (
    <Touchable
      accessibilityLabel={[headline, detail, editTime, note.isPinned && 'pinned']
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      style={styles.row}
    >
      <View style={styles.firstLine}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.headline}>
          <HighlightedText text={headline} terms={terms} />
        </Text>
        {note.isPinned && <Icon name="bookmark" size={14} color="accentText" />}
        <Text variant="caption" color="textSecondary">
          {editTime}
        </Text>
      </View>
      {detail !== null && (
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          <HighlightedText text={detail} terms={terms} />
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 70, justifyContent: 'center', paddingVertical: SPACING.md },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headline: { flex: 1 },
});
