import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '@/features/core';
import { searchRecords } from '@/repositories/search/searchRecords';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { parseSearchTerms } from '@/shared/domain/notes/searchText';
import type { SearchResult, SearchScope } from '@/shared/domain/search/searchResult';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { getSectionTitle } from '../describeResult';
import { ResultRow } from './ResultRow';

function NoResults({ hasTerms, scope }: { hasTerms: boolean; scope: SearchScope }) {
  const advice = scope === 'all' ? 'try fewer words' : 'search in All';
  return hasTerms ? (
    <EmptyState
      motif="search"
      title="Nothing found"
      message={`Check the spelling, or ${advice}.`}
    />
  ) : (
    <EmptyState
      motif="search"
      title="Find anything"
      message="Tasks, focus lines, notes, runs, training and meditation, on one timeline."
    />
  );
}

/** The records that match `query`, under a heading for what is coming up and for each past month. */
export function ResultList({ query, scope }: { query: string; scope: SearchScope }) {
  const { today, formatter } = useLocalContext();
  const terms = parseSearchTerms(query);
  const resultQuery = usePagedQuery(searchRecords, terms, scope, today);
  const results = resultQuery.data;
  const listRef = useRef<FlashListRef<SearchResult>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, scope]);

  if (!results) {
    // A parent without free height keeps the state at the top, clear of the keyboard.
    return (
      <View>
        <QueryFallback query={resultQuery} />
      </View>
    );
  }

  function renderResult(result: SearchResult, previous: SearchResult | undefined) {
    const title = getSectionTitle(result, today, formatter);
    return (
      <>
        {previous && getSectionTitle(previous, today, formatter) === title ? (
          <Divider />
        ) : (
          <View style={styles.sectionHeader}>
            <SectionHeader title={title} />
          </View>
        )}
        <ResultRow result={result} terms={terms} />
      </>
    );
  }

  return (
    <RecyclerList
      ref={listRef}
      data={results}
      keyExtractor={({ kind, id }) => kind + id}
      renderItem={({ item, index }) => renderResult(item, results[index - 1])}
      onEndReached={resultQuery.loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={<NoResults hasTerms={terms.length > 0} scope={scope} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
  sectionHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
