import { StyleSheet, View } from 'react-native';

import { combineQueries, useLiveQuery } from '@/features/core';
import { loadLongestStreak } from '@/repositories/mantra/mantra';
import { EmptyState } from '@/shared/components/EmptyState';
import { Figure } from '@/shared/components/Figure';
import { Icon } from '@/shared/components/Icon';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SkyCard } from '@/shared/components/SkyCard';
import { Text } from '@/shared/components/Text';
import { LANDSCAPE_COLORS } from '@/shared/constants/landscapeColors';
import { SPACING } from '@/shared/constants/layout';
import type { TextVariant } from '@/shared/constants/typography';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { useTheme } from '@/shared/hooks/useTheme';

import { useMantraStatus } from '../hooks/useMantraStatus';
import { MarkReadButton } from './MarkReadButton';
import { PulseOnIncrease } from './PulseOnIncrease';
import { ReadCalendar } from './ReadCalendar';

/** A longer mantra is set in smaller type. */
const MAX_DISPLAY_LENGTH = 40;
const MAX_TITLE_LENGTH = 100;

function getTextVariant({ length }: string): TextVariant {
  if (length <= MAX_DISPLAY_LENGTH) {
    return 'display';
  }
  return length <= MAX_TITLE_LENGTH ? 'title' : 'subheading';
}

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
  const { scheme } = useTheme();
  const statusQuery = useMantraStatus();
  const longestQuery = useLiveQuery(loadLongestStreak);
  const status = statusQuery.data;
  if (!status || longestQuery.data === undefined) {
    return <QueryFallback query={combineQueries([statusQuery, longestQuery])} />;
  }
  if (status.text === null) {
    return (
      <ScrollContent>
        <EmptyState
          motif="mantra"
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
      <SkyCard colors={LANDSCAPE_COLORS[scheme].evening} isNight={false}>
        <View style={styles.mantra}>
          <Icon name="feather" size={22} />
          <Text
            variant={getTextVariant(status.text)}
            weight="medium"
            isCentered
            style={styles.text}
          >
            {status.text}
          </Text>
          <MarkReadButton status={status} />
        </View>
      </SkyCard>
      <View style={styles.streaks}>
        <StreakFigure label="Current streak" dayCount={status.currentStreak} />
        <StreakFigure label="Longest streak" dayCount={longestQuery.data} />
      </View>
      <ReadCalendar />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  mantra: { alignItems: 'center', gap: SPACING.md },
  // The margin keeps the text above the sun.
  text: { alignSelf: 'stretch', marginBottom: SPACING.xxl },
  streaks: { flexDirection: 'row', gap: SPACING.md },
  streak: { flex: 1 },
});
