import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';

import { IconButton } from '@/shared/components/IconButton';
import { SEARCH_DEBOUNCE_MS, SearchField } from '@/shared/components/SearchField';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { SearchScope } from '@/shared/domain/search/searchResult';
import type { ScreenProps } from '@/shared/types/navigation';

import { ResultList } from '../components/ResultList';
import { ScopeChips } from '../components/ScopeChips';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const [scope, setScope] = useState<SearchScope>('all');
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
      {/* The first word remounts the list, whose empty result would flash "Nothing found". */}
      <ResultList key={String(debouncedQuery.trim() === '')} query={debouncedQuery} scope={scope} />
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
});
