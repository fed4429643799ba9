import { StyleSheet, View } from 'react-native';

import { combineQueries, useLiveQuery, usePagedQuery } from '@/features/core';
import { loadMeditationSessions, loadMeditationTotals } from '@/repositories/meditation/sessions';
import { loadMeditationTimer } from '@/repositories/meditation/timer';
import { Divider } from '@/shared/components/Divider';
import { Figure } from '@/shared/components/Figure';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { DurationPicker } from './DurationPicker';
import { MeditationSessionRow } from './MeditationSessionRow';
import { TimerCard } from './TimerCard';

function TotalFigure({ label, minutes }: { label: string; minutes: number }) {
  const { formatter } = useLocalContext();
  const value = formatter.formatNumber(minutes);
  return <Figure value={value} unit="min" label={label} isCentered style={styles.total} />;
}

function EmptySessionList() {
  return (
    <View style={styles.empty}>
      <Text variant="bodyStrong">No sessions yet</Text>
      <Text variant="detail" color="textSecondary">
        Start the timer when you sit down, or tap + to add an earlier session.
      </Text>
    </View>
  );
}

export function MeditationSegment() {
  const { today } = useLocalContext();
  const timerQuery = useLiveQuery(loadMeditationTimer);
  const totalsQuery = useLiveQuery(loadMeditationTotals, today);
  const sessionQuery = usePagedQuery(loadMeditationSessions);
  const timer = timerQuery.data;
  const totals = totalsQuery.data;
  if (timer === undefined || !totals || !sessionQuery.data) {
    return <QueryFallback query={combineQueries([timerQuery, totalsQuery, sessionQuery])} />;
  }
  return (
    <RecyclerList
      data={sessionQuery.data}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <MeditationSessionRow session={item} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={EmptySessionList}
      ListHeaderComponent={
        <View style={styles.header}>
          <TimerCard timer={timer} />
          {!timer && <DurationPicker />}
          <View style={styles.totals}>
            <TotalFigure label="This week" minutes={totals.weekMinutes} />
            <TotalFigure label="This month" minutes={totals.monthMinutes} />
            <TotalFigure label="All time" minutes={totals.allTimeMinutes} />
          </View>
          <SectionHeader title="Sessions" />
        </View>
      }
      onEndReached={sessionQuery.loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
  header: { gap: SPACING.lg, paddingTop: SPACING.sm },
  totals: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
  total: { flexGrow: 1, flexShrink: 1 },
  empty: { gap: SPACING.xs, paddingTop: SPACING.md },
});
