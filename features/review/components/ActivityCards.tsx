import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import type { Comparison, WeeklyReview } from '@/repositories/review/weeklyReview';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { ACTIVITY_STYLES } from '@/shared/constants/activityStyles';
import { SPACING } from '@/shared/constants/layout';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { ComparisonBars } from './ComparisonBars';

interface ActivityCardProps {
  kind: keyof typeof ACTIVITY_STYLES;
  title: string;
  comparison: Comparison;
  formatValue: (value: number) => { value: string; unit: string };
}

/** Renders nothing for an activity with no record in either week. */
function ActivityCard({ kind, title, comparison, formatValue }: ActivityCardProps) {
  const maxValue = Math.max(comparison.current, comparison.previous);
  if (maxValue === 0) {
    return null;
  }
  const { icon, color } = ACTIVITY_STYLES[kind];
  const current = formatValue(comparison.current);
  const previous = formatValue(comparison.previous);
  const previousText = `${previous.value} ${previous.unit}`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}, ${current.value} ${current.unit}, ${previousText} the week before`}
      style={styles.card}
    >
      <View style={styles.header}>
        <Tile icon={icon} color={color} size={32} />
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </Text>
      </View>
      <View>
        <Figure {...current} />
        <Text variant="caption" color="textSecondary" isTabular>
          {`was ${previousText}`}
        </Text>
      </View>
      <ComparisonBars comparison={comparison} maxValue={maxValue} color={color} />
    </Card>
  );
}

export function ActivityCards({ review }: { review: WeeklyReview }) {
  const { units } = useSettings();
  const { formatNumber } = useLocalContext().formatter;
  const formatMinutes = (minutes: number) => ({ value: formatNumber(minutes), unit: 'min' });
  return (
    <>
      <ActivityCard
        kind="run"
        title="Running"
        comparison={review.distanceMeters}
        formatValue={(meters) => ({
          value: formatNumber(toUnitDistance(meters, units), 1),
          unit: units,
        })}
      />
      <ActivityCard
        kind="training"
        title="Training"
        comparison={review.trainingMinutes}
        formatValue={formatMinutes}
      />
      <ActivityCard
        kind="meditation"
        title="Calm"
        comparison={review.meditationMinutes}
        formatValue={formatMinutes}
      />
      <ActivityCard
        kind="mantra"
        title="Mantra"
        comparison={review.mantraDayCount}
        formatValue={(count) => ({
          value: formatNumber(count),
          unit: count === 1 ? 'day' : 'days',
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
