import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '@/features/core';
import { loadExerciseEntries } from '@/repositories/training/entries';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { formatRecordDate } from '@/shared/domain/formatRecordDate';
import type { LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { ExerciseEntryRow } from './ExerciseEntryRow';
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
  const query = usePagedQuery(['training'], loadExerciseEntries);
  const entries = query.data;
  if (!entries) {
    return <QueryFallback query={query} />;
  }
  if (entries.length === 0) {
    return (
      <ScrollContent style={styles.empty}>
        <EmptyState
          icon="zap"
          timeOfDay="day"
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
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <>
          {entries[index - 1]?.date === item.date ? <Divider /> : <DateHeader date={item.date} />}
          <ExerciseEntryRow entry={item} />
        </>
      )}
      ListHeaderComponent={TrainingTotalsCard}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center' },
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
  dateHeader: { paddingTop: SPACING.md },
});
