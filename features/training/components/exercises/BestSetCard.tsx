import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadBestSets, type BestSetPoint } from '@/repositories/training/exercises';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { PillSelector } from '@/shared/components/PillSelector';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { MS_PER_DAY, type LocalDate } from '@/shared/domain/localDate';
import { fromKilograms, type Exercise } from '@/shared/domain/training/exercise';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { getRepsUnit } from '../../exerciseText';
import { TrendPlot } from './TrendPlot';

const RANGE_OPTIONS = [
  { value: 'quarter', label: '3 months' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

type Range = (typeof RANGE_OPTIONS)[number]['value'];

const RANGE_DAYS: Record<Range, number> = { quarter: 92, year: 366, all: Infinity };

interface BestSetChartProps {
  /** At least one, oldest first. */
  bestSets: readonly BestSetPoint[];
  weightUnit: Exercise['weightUnit'];
}

/** Charts the weight of the sessions that had one, or the reps if none did. */
function BestSetChart({ bestSets, weightUnit }: BestSetChartProps) {
  const { formatter } = useLocalContext();
  const [selectedTime, setSelectedTime] = useState<number>();
  const weightedSets = bestSets.filter(({ bestKilograms }) => bestKilograms > 0);
  const isWeighted = weightedSets.length > 0;
  const points = (isWeighted ? weightedSets : bestSets).map((set) => ({
    ...set,
    value: isWeighted ? fromKilograms(set.bestKilograms, weightUnit) : set.bestReps,
  }));
  const [first, last] = [points[0], points.at(-1)];
  const selected = points.find(({ at }) => at === selectedTime) ?? last;
  if (!first || !last || !selected) {
    return null;
  }
  const getUnit = (value: number) => (isWeighted ? weightUnit : getRepsUnit(value));
  const formatDay = (date: LocalDate) => formatter.formatRelativeDate(date, 'dayMonthShort');
  const describePoint = ({ date, value }: typeof first) =>
    `${formatter.formatDecimal(value)} ${getUnit(value)}, ${formatDay(date)}`;
  const repsText = isWeighted ? `${formatter.formatCount(selected.bestReps, 'rep')} · ` : '';
  return (
    <>
      <Figure
        variant="display"
        value={formatter.formatDecimal(selected.value)}
        unit={getUnit(selected.value)}
        label={repsText + formatDay(selected.date)}
      />
      <TrendPlot
        points={points}
        selectedIndex={points.indexOf(selected)}
        accessibilityLabel={`Best set over time, from ${describePoint(first)} to ${describePoint(last)}`}
        onSelect={(index) => setSelectedTime(points[index]?.at)}
      />
      {first !== last && (
        <View aria-hidden style={styles.row}>
          {[first, last].map(({ date }, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {formatDay(date)}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

/** The best set of each session in a range that ends with `latest`. */
export function BestSetCard({ latest }: { latest: Exercise & { at: number } }) {
  const [range, setRange] = useState<Range>('year');
  const startTime = Math.max(0, latest.at - RANGE_DAYS[range] * MS_PER_DAY);
  const query = useLiveQuery(loadBestSets, latest.name, startTime);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="overline" color="textSecondary">
          Best set
        </Text>
        <PillSelector
          accessibilityLabel="Range"
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
        />
      </View>
      {query.data ? (
        <BestSetChart bestSets={query.data} weightUnit={latest.weightUnit} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the loaded chart, so that the sessions below do not shift.
  card: { minHeight: 300, gap: SPACING.xs, paddingTop: SPACING.xs, marginVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
