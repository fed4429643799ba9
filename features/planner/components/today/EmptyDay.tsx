import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { countDaysBetween, type LocalDate } from '@/shared/domain/localDate';
import { MAX_DAYS_AHEAD } from '@/shared/domain/planner/repeat';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

/** On a shorter screen the illustration would push the message out of view. */
const MIN_ILLUSTRATED_HEIGHT = 780;

function getMessage(daysAhead: number): string {
  if (daysAhead > MAX_DAYS_AHEAD) {
    return `Repeating tasks appear up to ${MAX_DAYS_AHEAD} days ahead.`;
  }
  return daysAhead < 0 ? 'Nothing was planned.' : 'Start with one thing that matters.';
}

interface EmptyDayProps {
  date: LocalDate;
  /** Omits the illustration, so that the section below stays in view. */
  isCompact: boolean;
}

export function EmptyDay({ date, isCompact }: EmptyDayProps) {
  const { today } = useLocalContext();
  const { height } = useWindowDimensions();
  const message = getMessage(countDaysBetween(today, date));
  return height >= MIN_ILLUSTRATED_HEIGHT && !isCompact ? (
    <EmptyState motif="planner" title="A clear day" message={message} />
  ) : (
    <View style={styles.message}>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: SPACING.sm } });
