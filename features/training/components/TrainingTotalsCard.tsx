import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { SPACING } from '@/shared/constants/layout';
import type { Formatter } from '@/shared/domain/formatter';
import type { Period } from '@/shared/domain/localDate';
import type { TrainingTotals } from '@/shared/domain/training/trainingTotals';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { PeriodSelector } from './PeriodSelector';
import { TrainingChart } from './TrainingChart';
import { TrainingLegend } from './TrainingLegend';

export interface PeriodSelection {
  period: Period;
  /** The number of periods after the current one, so that the card follows the date. At most 0. */
  offset: number;
}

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

interface TrainingTotalsCardProps {
  totals: TrainingTotals;
  selection: PeriodSelection;
  onSelect: (selection: PeriodSelection) => void;
}

export function TrainingTotalsCard({ totals, selection, onSelect }: TrainingTotalsCardProps) {
  const { formatter } = useLocalContext();
  const { period, offset } = selection;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Figure variant="display" value={formatter.formatNumber(totals.minutes)} unit="min" />
        <PeriodSelector
          value={period}
          onChange={(value) => onSelect({ period: value, offset: 0 })}
        />
      </View>
      <View style={styles.stepper}>
        <PeriodStepper
          period={period}
          title={formatPeriodTitle(totals, formatter)}
          hasNext={offset < 0}
          onStep={(periodCount) => onSelect({ period, offset: offset + periodCount })}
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
