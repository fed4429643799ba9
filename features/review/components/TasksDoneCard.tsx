import { StyleSheet, View } from 'react-native';

import type { Comparison, WeeklyReview } from '@/repositories/review/weeklyReview';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { Text } from '@/shared/components/Text';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { ComparisonBars } from './ComparisonBars';

/** Returns a row for each life area, and for no area, that has a task done in either week. */
function listRows({ areas, doneCount }: WeeklyReview) {
  const countUnassigned = (week: keyof Comparison) =>
    areas.reduce((count, area) => count - area.doneCount[week], doneCount[week]);
  const current = countUnassigned('current');
  const previous = countUnassigned('previous');
  const unassignedRow = {
    id: 'unassigned',
    name: 'No life area',
    color: PALETTE.slate.light,
    doneCount: { current, previous },
  };
  const rows = areas.length > 0 ? [...areas, unassignedRow] : [];
  return rows.filter((row) => row.doneCount.current + row.doneCount.previous > 0);
}

export function TasksDoneCard({ review }: { review: WeeklyReview }) {
  const { formatNumber, formatCount } = useLocalContext().formatter;
  const { current, previous } = review.doneCount;
  const rows = listRows(review);
  const maxValue = Math.max(
    ...rows.flatMap(({ doneCount }) => [doneCount.current, doneCount.previous]),
  );
  return (
    <Card style={styles.card}>
      <View>
        <Figure
          variant="display"
          value={formatNumber(current)}
          unit={current === 1 ? 'task done' : 'tasks done'}
        />
        <Text variant="caption" color="textSecondary">
          {[
            review.lateCount > 0 &&
              `${formatNumber(review.lateCount)} from earlier weeks or Someday`,
            `Week before: ${formatNumber(previous)}`,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {rows.map(({ id, name, color, doneCount }) => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={`${name}, ${formatCount(doneCount.current, 'task')} done, ${formatNumber(doneCount.previous)} the week before`}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {formatNumber(doneCount.current)}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular style={styles.previous}>
              {`was ${formatNumber(doneCount.previous)}`}
            </Text>
          </View>
          <ComparisonBars comparison={doneCount} maxValue={maxValue} color={color} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flex: 1 },
  previous: { minWidth: 44, textAlign: 'right' },
});
