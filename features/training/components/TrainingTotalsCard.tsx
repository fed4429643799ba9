import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** Below this screen width, a long total fits beside the periods only in smaller type. */
const NARROW_WIDTH = 375;
const MAX_SHORT_TOTAL_LENGTH = 3;

interface TrainingTotalsCardProps {
  totals: TrainingTotals;
  selection: PeriodSelection<Period>;
}

export function TrainingTotalsCard({ totals, selection }: TrainingTotalsCardProps) {
  const { formatter } = useLocalContext();
  const { period, hasNext, selectPeriod, stepPeriod } = selection;
  const totalText = formatter.formatNumber(totals.minutes);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const variant = isNarrow && totalText.length > MAX_SHORT_TOTAL_LENGTH ? 'title' : 'display';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Figure variant={variant} value={totalText} unit="min" />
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
