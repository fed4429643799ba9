import { StyleSheet, View } from 'react-native';

import { combineQueries, useLiveQuery } from '@/features/core';
import { loadLongestStreak } from '@/repositories/mantra/mantra';
import { EmptyState } from '@/shared/components/EmptyState';
import { Figure } from '@/shared/components/Figure';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { useMantraStatus } from '../hooks/useMantraStatus';
import { MarkReadButton } from './MarkReadButton';
import { PulseOnIncrease } from './PulseOnIncrease';
import { ReadCalendar } from './ReadCalendar';

/** A longer mantra is set in smaller type. */
const MAX_TITLE_LENGTH = 80;

function StreakFigure({ label, dayCount }: { label: string; dayCount: number }) {
  const { formatter } = useLocalContext();
  return (
    <PulseOnIncrease value={dayCount} style={styles.streak}>
      <Figure
        variant="display"
        value={formatter.formatNumber(dayCount)}
        unit={dayCount === 1 ? 'day' : 'days'}
        label={label}
        isCentered
      />
    </PulseOnIncrease>
  );
}

export function MantraSegment() {
  const navigation = useStackNavigation();
  const statusQuery = useMantraStatus();
  const longestQuery = useLiveQuery(loadLongestStreak);
  const status = statusQuery.data;
  if (!status || longestQuery.data === undefined) {
    return <QueryFallback query={combineQueries([statusQuery, longestQuery])} />;
  }
  if (status.text === null) {
    return (
      <ScrollContent style={styles.empty}>
        <EmptyState
          icon="feather"
          timeOfDay="evening"
          title="No mantra yet"
          message="Write a few words to come back to. Read them each day to build a streak."
          action={{
            label: 'Write your mantra',
            icon: 'edit-2',
            onPress: () => navigation.navigate('MantraEditor'),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <View style={styles.mantra}>
        <Text
          variant={status.text.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'}
          weight="medium"
          isCentered
          style={styles.text}
        >
          {status.text}
        </Text>
        <MarkReadButton status={status} />
      </View>
      <View style={styles.streaks}>
        <StreakFigure label="Current streak" dayCount={status.currentStreak} />
        <StreakFigure label="Longest streak" dayCount={longestQuery.data} />
      </View>
      <ReadCalendar />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center' },
  mantra: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.md },
  text: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
  streaks: { flexDirection: 'row', gap: SPACING.md },
  streak: { flex: 1 },
});
