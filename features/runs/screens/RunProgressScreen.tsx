import { StyleSheet, View } from 'react-native';

import { combineQueries, useLiveQuery, usePagedQuery, useSettings } from '@/features/core';
import { loadRunPage } from '@/repositories/runs/runList';
import { loadRunProgress } from '@/repositories/runs/runTotals';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { getPeriodRange } from '@/shared/domain/localDate';
import type { TotalsPeriod } from '@/shared/domain/periods';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { usePeriodSelection } from '@/shared/hooks/usePeriodSelection';
import type { ScreenProps } from '@/shared/types/navigation';

import { PeriodControls } from '../components/PeriodControls';
import { PersonalBestsLink } from '../components/PersonalBestsLink';
import { ProgressCard } from '../components/ProgressCard';
import { RunRow } from '../components/RunRow';
import { formatTotalDistance } from '../runText';

const PERIODS: TotalsPeriod[] = ['week', 'month', 'year', 'allTime'];

export function RunProgressScreen({ navigation }: ScreenProps<'RunProgress'>) {
  const { units, weeklyGoalMeters } = useSettings();
  const { formatter } = useLocalContext();
  const selection = usePeriodSelection<TotalsPeriod>('week');
  const { period, date } = selection;
  const progress = useLiveQuery(loadRunProgress, period, date);
  const runs = usePagedQuery(
    loadRunPage,
    period === 'allTime' ? null : getPeriodRange(date, period),
  );
  const goalText =
    weeklyGoalMeters === null
      ? 'None'
      : formatTotalDistance(toUnitDistance(weeklyGoalMeters, units), units, formatter);

  return (
    <StackScreen title="Progress">
      {progress.data && runs.data ? (
        <RecyclerList
          data={runs.data}
          keyExtractor={(run) => run.id}
          renderItem={({ item }) => <RunRow run={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <View style={styles.header}>
              <PeriodControls periods={PERIODS} selection={selection} />
              <ProgressCard progress={progress.data} />
              <View>
                <ListRow
                  title="Weekly goal"
                  value={goalText}
                  leading={<Tile icon="target" color={PALETTE.green.light} />}
                  onPress={() => navigation.navigate('WeeklyGoalEditor')}
                />
                <SectionHeader title="Runs">
                  <PersonalBestsLink />
                </SectionHeader>
              </View>
            </View>
          }
          ListEmptyComponent={<Text color="textSecondary">No runs in this period.</Text>}
          onEndReached={runs.loadMore}
          contentContainerStyle={styles.content}
        />
      ) : (
        <QueryFallback query={combineQueries([progress, runs])} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
});
