import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { combineQueries, useLiveQuery, usePagedQuery } from '@/features/core';
import { RacePlanCard } from '@/features/racePlan';
import { loadRunPage, loadRunTabSummary, type RunPageItem } from '@/repositories/runs/runList';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { ActionMenu } from '@/shared/components/overlays/ActionMenu';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TabHeader } from '@/shared/components/TabHeader';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { TabScreenProps } from '@/shared/types/navigation';

import { RunListHeader } from '../components/RunListHeader';
import { RunRow } from '../components/RunRow';

export function RunListScreen({ navigation }: TabScreenProps<'Run'>) {
  const { today, formatter } = useLocalContext();
  const runs = usePagedQuery(loadRunPage);
  const summary = useLiveQuery(loadRunTabSummary, today);
  const listRef = useRef<FlashListRef<RunPageItem>>(null);
  useScrollToTop(listRef);

  const newestRunId = runs.data?.[0]?.id;
  const lastRunKey = summary.data?.lastRunKey;
  // A saved run and the totals that it changed are at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestRunId, lastRunKey]);

  function renderContent() {
    if (!runs.data || !summary.data) {
      return <QueryFallback query={combineQueries([runs, summary])} />;
    }
    const { hasActiveRun, unsavedRuns } = summary.data;
    const startAction = {
      label: 'Start a run',
      icon: 'play',
      onPress: () => navigation.navigate('RunSetup', {}),
    } as const;
    if (runs.data.length + unsavedRuns.length === 0) {
      return (
        <ScrollContent>
          <RacePlanCard />
          <EmptyState
            motif="runs"
            title={hasActiveRun ? 'Your first run is under way' : 'No runs yet. Start one.'}
            message="Your routes, splits and personal bests will gather here."
            action={hasActiveRun ? undefined : startAction}
          >
            {!hasActiveRun && (
              <Button
                label="Import past runs"
                variant="plain"
                icon="download"
                onPress={() => navigation.navigate('RunImport')}
              />
            )}
          </EmptyState>
        </ScrollContent>
      );
    }
    return (
      <>
        <RecyclerList
          ref={listRef}
          data={runs.data}
          keyExtractor={(run) => run.id}
          renderItem={({ item }) => <RunRow run={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <RunListHeader summary={summary.data} hasSavedRuns={runs.data.length > 0} />
          }
          onEndReached={runs.loadMore}
          contentContainerStyle={styles.content}
        />
        {/* During a run, the bar that leads back to it is in this position. */}
        {!hasActiveRun && (
          <BottomBar style={styles.footer}>
            <Button {...startAction} size="large" />
          </BottomBar>
        )}
      </>
    );
  }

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
              subtitle: 'Files and archives from other apps',
              icon: 'download',
              onPress: () => navigation.navigate('RunImport'),
            },
            {
              label: 'Train for a race',
              subtitle: 'A plan that lives in your task list',
              icon: 'flag',
              onPress: () => navigation.navigate('RacePlan'),
            },
          ]}
        />
      </TabHeader>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
