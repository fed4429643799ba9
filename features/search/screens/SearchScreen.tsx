import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';

import { IconButton } from '@/shared/components/IconButton';
import { ProgressState } from '@/shared/components/ProgressState';
import { SEARCH_DEBOUNCE_MS, SearchField } from '@/shared/components/SearchField';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { SearchScope } from '@/shared/domain/search/searchResult';
import type { ScreenProps } from '@/shared/types/navigation';

import { ResultList } from '../components/ResultList';
import { ScopeChips } from '../components/ScopeChips';
import { useIndexProgress } from '../hooks/useIndexProgress';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const [scope, setScope] = useState<SearchScope>('all');
  const indexFraction = useIndexProgress();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          accessibilityLabel="Back"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <SearchField
          label="Search everything"
          autoFocus
          value={query}
          onChange={setQuery}
          style={styles.field}
        />
      </View>
      <ScopeChips value={scope} onChange={setScope} />
      {indexFraction === null ? (
        // The first word remounts the list, whose empty result would flash "Nothing found".
        <ResultList
          key={String(debouncedQuery.trim() === '')}
          query={debouncedQuery}
          scope={scope}
        />
      ) : (
        <View style={styles.progress}>
          <ProgressState
            motif="search"
            title="Getting search ready"
            message="Your records are read once, so later searches are quick."
            fraction={indexFraction}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1 },
  progress: { paddingHorizontal: SCREEN_GUTTER },
});
