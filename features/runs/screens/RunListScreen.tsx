import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { combineQueries, useLiveQuery, usePagedQuery } from '@/features/core';
import { loadPersonalBests } from '@/repositories/runs/personalBests';
import { loadRunPage, loadRunTabSummary } from '@/repositories/runs/runList';
import { Divider } from '@/shared/components/Divider';
import { ActionMenu } from '@/shared/components/overlays/ActionMenu';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { TabHeader } from '@/shared/components/TabHeader';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { RunListItem } from '@/shared/domain/runs/run';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { TabScreenProps } from '@/shared/types/navigation';

import { RunListHeader } from '../components/RunListHeader';
import { RunRow } from '../components/RunRow';

export function RunListScreen({ navigation }: TabScreenProps<'Run'>) {
  const { today, formatter } = useLocalContext();
  const runs = usePagedQuery(loadRunPage);
  const summary = useLiveQuery(loadRunTabSummary, today);
  const bests = useLiveQuery(loadPersonalBests);
  const listRef = useRef<FlashListRef<RunListItem>>(null);
  useScrollToTop(listRef);

  return (
    <View style={styles.screen}>
      <TabHeader overline={formatter.formatDate(today, 'month')} title="Run">
        <ActionMenu
          title="Add runs"
          actions={[
            {
              label: 'Add a treadmill run',
              subtitle: 'Type in the distance and the time',
              icon: 'edit-3',
              onPress: () => navigation.navigate('TreadmillRunEditor'),
            },
            {
              label: 'Import runs',
              subtitle: 'GPX, TCX and FIT files from other devices',
              icon: 'download',
              onPress: () => navigation.navigate('RunImport'),
            },
          ]}
        />
      </TabHeader>
      {runs.data && summary.data && bests.data ? (
        <RecyclerList
          ref={listRef}
          data={runs.data}
          keyExtractor={(run) => run.id}
          renderItem={({ item }) => <RunRow run={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <RunListHeader
              summary={summary.data}
              bests={bests.data}
              hasSavedRuns={runs.data.length > 0}
            />
          }
          onEndReached={runs.loadMore}
          contentContainerStyle={styles.content}
        />
      ) : (
        <QueryFallback query={combineQueries([runs, summary, bests])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
});
