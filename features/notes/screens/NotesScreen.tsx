import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery, useServices } from '@/features/core';
import { loadHasNotes } from '@/repositories/notes/noteLists';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TabHeader } from '@/shared/components/TabHeader';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { NoteList } from '../components/NoteList';

export function NotesScreen() {
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const hasNotes = useLiveQuery(loadHasNotes);
  const [query, setQuery] = useState('');

  function openNewNote() {
    // The search would hide the new note on return.
    setQuery('');
    navigation.navigate('NoteEditor', { noteId: generateId() });
  }

  return (
    <View style={styles.screen}>
      <TabHeader overline="Ideas and reflections" title="Notes">
        <IconButton
          icon="plus"
          accessibilityLabel="New note"
          variant="primary"
          onPress={openNewNote}
        />
      </TabHeader>
      {hasNotes.data === undefined && <QueryFallback query={hasNotes} />}
      {hasNotes.data === true && <NoteList query={query} onSearch={setQuery} />}
      {hasNotes.data === false && (
        <ScrollContent>
          <EmptyState
            motif="notes"
            title="No notes yet"
            message="Catch an idea or look back on the day. Notes save as you type."
            action={{ label: 'Write a note', icon: 'plus', onPress: openNewNote }}
          />
        </ScrollContent>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
