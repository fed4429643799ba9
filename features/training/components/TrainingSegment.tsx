import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { combineQueries, useLiveQuery, usePagedQuery } from '@/features/core';
import { loadExerciseEntries } from '@/repositories/training/entries';
import { loadTrainingOverview } from '@/repositories/training/overview';
import { loadTrainingTotals } from '@/repositories/training/totals';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { getPeriodRange, type LocalDate, type Period } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { usePeriodSelection } from '@/shared/hooks/usePeriodSelection';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { formatRecordDate } from '@/shared/utils/formatRecordDate';

import { DraftBanners } from './DraftBanners';
import { ExerciseEntryRow } from './ExerciseEntryRow';
import { ExerciseLinks } from './exercises/ExerciseLinks';
import { TrainingTotalsCard } from './TrainingTotalsCard';

function DateHeader({ date }: { date: LocalDate }) {
  const { today, formatter } = useLocalContext();
  return (
    <View style={styles.dateHeader}>
      <SectionHeader title={formatRecordDate(date, today, formatter)} />
    </View>
  );
}

export function TrainingSegment() {
  const navigation = useStackNavigation();
  const selection = usePeriodSelection<Period>('week');
  const totalsQuery = useLiveQuery(loadTrainingTotals, selection.date, selection.period);
  const { endDate } = getPeriodRange(selection.date, selection.period);
  const entryQuery = usePagedQuery(loadExerciseEntries, selection.hasNext ? endDate : undefined);
  const overviewQuery = useLiveQuery(loadTrainingOverview);
  const overview = overviewQuery.data;
  const totals = totalsQuery.data;
  const entries = entryQuery.data;

  // An earlier period's list would hide an entry that was just added.
  const showCurrentPeriod = useEffectEvent(() => selection.selectPeriod(selection.period));
  useEffect(() => showCurrentPeriod(), [overview?.latestEntryId]);

  // The totals are above the entries, and would shift them if they appeared later.
  if (!totals || !entries || !overview) {
    return <QueryFallback query={combineQueries([totalsQuery, entryQuery, overviewQuery])} />;
  }
  if (overview.latestEntryId === null) {
    return (
      <ScrollContent>
        <DraftBanners drafts={overview.drafts} />
        <EmptyState
          motif="training"
          title="No training yet"
          message="Log any exercise in your own categories, and watch the minutes add up."
          action={{
            label: 'Log your first entry',
            icon: 'plus',
            onPress: () => navigation.navigate('ExerciseEntryEditor', {}),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <RecyclerList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <>
          {entries[index - 1]?.date === item.date ? <Divider /> : <DateHeader date={item.date} />}
          <ExerciseEntryRow entry={item} />
        </>
      )}
      ListHeaderComponent={
        <>
          <DraftBanners drafts={overview.drafts} />
          <TrainingTotalsCard totals={totals} selection={selection} />
          <ExerciseLinks exercises={overview.latestExercises} />
        </>
      }
      onEndReached={entryQuery.loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
  dateHeader: { paddingTop: SPACING.md },
});
