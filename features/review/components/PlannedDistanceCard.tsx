import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { WeeklyGoalProgress } from '@/features/runs';
import type { WeeklyReview } from '@/repositories/review/weeklyReview';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

function RacePlanProgress({
  weekNumber,
  plannedMeters,
  actualMeters,
}: NonNullable<WeeklyReview['racePlan']>) {
  const { units } = useSettings();
  const { formatNumber } = useLocalContext().formatter;
  const formatDistance = (meters: number) => formatNumber(toUnitDistance(meters, units), 1);
  const title = `Race plan, week ${formatNumber(weekNumber)}`;
  const progressText = `${formatDistance(actualMeters)} of ${formatDistance(plannedMeters)} ${units}`;
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.labels}>
        <Text variant="caption" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {progressText}
        </Text>
      </View>
      <ProgressBar
        fraction={Math.min(1, actualMeters / Math.max(1, plannedMeters))}
        height={6}
        accessibilityLabel={`${title}, ${progressText}`}
      />
    </View>
  );
}

/** The week's running against the race plan and the weekly goal. Renders nothing without either. */
export function PlannedDistanceCard({ review }: { review: WeeklyReview }) {
  const { weeklyGoalMeters } = useSettings();
  if (review.racePlan === null && weeklyGoalMeters === null) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Tile icon="flag" color={PALETTE.green.light} size={32} />
        <Text role="heading" variant="label">
          Distance goals
        </Text>
      </View>
      {review.racePlan && <RacePlanProgress {...review.racePlan} />}
      <WeeklyGoalProgress weekMeters={review.distanceMeters.current} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
