import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { PeriodSelector } from '@/shared/components/periods/PeriodSelector';
import { formatPeriodTitle } from '@/shared/components/periods/periodText';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { SPACING } from '@/shared/constants/layout';
import type { Period } from '@/shared/domain/localDate';
import type { TrainingTotals } from '@/shared/domain/training/trainingTotals';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { PeriodSelection } from '@/shared/hooks/usePeriodSelection';

import { TrainingChart } from './TrainingChart';
import { TrainingLegend } from './TrainingLegend';

const PERIODS: Period[] = ['week', 'month', 'year'];

interface TrainingTotalsCardProps {
  totals: TrainingTotals;
  selection: PeriodSelection<Period>;
}

export function TrainingTotalsCard({ totals, selection }: TrainingTotalsCardProps) {
  const { formatter } = useLocalContext();
  const { period, hasNext, selectPeriod, stepPeriod } = selection;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Figure variant="display" value={formatter.formatNumber(totals.minutes)} unit="min" />
        <PeriodSelector periods={PERIODS} value={period} onChange={selectPeriod} />
      </View>
      <View style={styles.stepper}>
        <PeriodStepper
          period={period}
          title={formatPeriodTitle(totals.period, totals.range, formatter)}
          hasNext={hasNext}
          onStep={stepPeriod}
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
