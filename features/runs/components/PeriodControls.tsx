import { StyleSheet, View } from 'react-native';

import { PeriodSelector } from '@/shared/components/periods/PeriodSelector';
import { formatPeriodTitle } from '@/shared/components/periods/periodText';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { SPACING } from '@/shared/constants/layout';
import { getPeriodRange } from '@/shared/domain/localDate';
import type { TotalsPeriod } from '@/shared/domain/periods';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { PeriodSelection } from '@/shared/hooks/usePeriodSelection';

interface PeriodControlsProps<Value extends TotalsPeriod> {
  periods: readonly Value[];
  selection: PeriodSelection<Value>;
}

export function PeriodControls<Value extends TotalsPeriod>(props: PeriodControlsProps<Value>) {
  const { formatter } = useLocalContext();
  const { periods, selection } = props;
  const period: TotalsPeriod = selection.period;
  return (
    <View style={styles.controls}>
      <PeriodSelector
        periods={periods}
        value={selection.period}
        onChange={selection.selectPeriod}
        isProminent
      />
      {period !== 'allTime' && (
        <PeriodStepper
          period={period}
          title={formatPeriodTitle(period, getPeriodRange(selection.date, period), formatter)}
          hasNext={selection.hasNext}
          onStep={selection.stepPeriod}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm } });
