import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { usePagedQuery } from '@/features/core';
import { searchNotes } from '@/repositories/notes/noteLists';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { SEARCH_DEBOUNCE_MS, SearchField } from '@/shared/components/SearchField';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { NoteListItem } from '@/shared/domain/notes/notePreview';
import { parseSearchTerms } from '@/shared/domain/notes/searchText';

import { SwipeableNoteRow } from './SwipeableNoteRow';

function SearchResults({ query }: { query: string }) {
  const terms = parseSearchTerms(query);
  const notes = usePagedQuery(searchNotes, terms);
  const list = useRef<FlashListRef<NoteListItem>>(null);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (!notes.data) {
    // A parent without free height keeps the state at the top, clear of the keyboard.
    return (
      <View>
        <QueryFallback query={notes} />
      </View>
    );
  }
  const lastIndex = notes.data.length - 1;
  return (
    <RecyclerList
      ref={list}
      data={notes.data}
      keyExtractor={(note) => note.id}
      renderItem={({ item, index }) => (
        <SwipeableNoteRow note={item} terms={terms} hasDivider={index < lastIndex} />
      )}
      onEndReached={notes.loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        terms.length > 0 ? (
          <View style={styles.noResults}>
            <EmptyState
              motif="search"
              title="No matching notes"
              message="Check the spelling, or try fewer words."
            />
          </View>
        ) : null
      }
    />
  );
}

/** The search field above the notes that match it. */
export function NoteList({
  query,
  onSearch,
}: {
  query: string;
  onSearch: (query: string) => void;
}) {
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  return (
    <>
      <SearchField
        label="Search notes"
        style={styles.searchField}
        value={query}
        onChange={onSearch}
      />
      <SearchResults query={debouncedQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.md },
  list: { paddingBottom: SPACING.xxl },
  noResults: { paddingHorizontal: SCREEN_GUTTER },
});
