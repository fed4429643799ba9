import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadTrainingTotals } from '@/repositories/training/totals';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { SPACING } from '@/shared/constants/layout';
import type { Formatter } from '@/shared/domain/formatter';
import { addPeriods, type Period } from '@/shared/domain/localDate';
import type { TrainingTotals } from '@/shared/domain/training/trainingTotals';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { PeriodSelector } from './PeriodSelector';
import { TrainingChart } from './TrainingChart';
import { TrainingLegend } from './TrainingLegend';

function formatPeriodTitle({ period, range }: TrainingTotals, formatter: Formatter): string {
  switch (period) {
    case 'week':
      return formatter.formatDateRange(range);
    case 'month':
      return formatter.formatDate(range.startDate, 'monthYear');
    case 'year':
      return range.startDate.slice(0, 4);
  }
}

export function TrainingTotalsCard() {
  const { today, formatter } = useLocalContext();
  const [period, setPeriod] = useState<Period>('week');
  // Relative to today, so that the card follows the date into a new week.
  const [periodOffset, setPeriodOffset] = useState(0);
  const date = addPeriods(today, periodOffset, period);
  const query = useLiveQuery(['training'], loadTrainingTotals, date, period);
  const totals = query.data;
  if (!totals) {
    return <QueryFallback query={query} />;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Figure variant="display" value={formatter.formatNumber(totals.minutes)} unit="min" />
        <PeriodSelector
          value={period}
          onChange={(value) => {
            setPeriod(value);
            setPeriodOffset(0);
          }}
        />
      </View>
      <View style={styles.stepper}>
        <PeriodStepper
          period={period}
          title={formatPeriodTitle(totals, formatter)}
          hasNext={periodOffset < 0}
          onStep={(periodCount) => setPeriodOffset(periodOffset + periodCount)}
        />
      </View>
      <TrainingChart totals={totals} />
      <TrainingLegend totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, marginBottom: SPACING.sm, paddingTop: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stepper: { marginHorizontal: -SPACING.md, marginBottom: SPACING.xs },
});
