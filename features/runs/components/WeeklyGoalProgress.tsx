import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { reachesDistance } from '@/shared/domain/runs/distances';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatTotalDistance } from '../runText';

/** A week's running distance against the weekly goal. Renders nothing without a goal. */
export function WeeklyGoalProgress({ weekMeters }: { weekMeters: number }) {
  const { units, weeklyGoalMeters } = useSettings();
  const { formatter } = useLocalContext();
  if (weeklyGoalMeters === null) {
    return null;
  }
  const isReached = reachesDistance(weekMeters, weeklyGoalMeters);
  const distance = formatter.formatNumber(toUnitDistance(weekMeters, units), 1);
  const goal = formatTotalDistance(toUnitDistance(weeklyGoalMeters, units), units, formatter);
  const title = isReached ? 'Weekly goal reached' : 'Weekly goal';
  return (
    <View style={styles.goal}>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" weight="semibold" color={isReached ? 'accentText' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {`${distance} of ${goal}`}
        </Text>
      </View>
      <ProgressBar
        fraction={isReached ? 1 : weekMeters / weeklyGoalMeters}
        height={6}
        accessibilityLabel={`${title}, ${distance} of ${goal}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
