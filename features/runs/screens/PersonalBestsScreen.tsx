import { StyleSheet } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadPersonalBests } from '@/repositories/runs/personalBests';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { SPACING } from '@/shared/constants/layout';
import { getPeriodRange, getYear } from '@/shared/domain/localDate';
import { usePeriodSelection } from '@/shared/hooks/usePeriodSelection';

import { BestHistoryCard } from '../components/BestHistoryCard';
import { PeriodControls } from '../components/PeriodControls';

const PERIODS = ['allTime', 'year'] as const;

export function PersonalBestsScreen() {
  const selection = usePeriodSelection<(typeof PERIODS)[number]>('allTime');
  const range = selection.period === 'year' ? getPeriodRange(selection.date, 'year') : null;
  const query = useLiveQuery(loadPersonalBests, range);
  return (
    <StackScreen title="Personal bests">
      <ScrollContent style={styles.content}>
        <PeriodControls periods={PERIODS} selection={selection} />
        {query.data?.map((history) => (
          <BestHistoryCard key={history.best.distanceMeters} history={history} />
        )) ?? <QueryFallback query={query} />}
        {query.data?.length === 0 && (
          <EmptyState
            motif="runs"
            title={range ? `No bests in ${getYear(range.startDate)}` : 'No bests yet'}
            message="The fastest 1 km, 5 km, 10 km, half marathon and marathon within your recorded runs appear here."
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
