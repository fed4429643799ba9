import type { TotalsPeriod } from '@/shared/domain/periods';

import { PillSelector } from '../PillSelector';

const LABELS: Record<TotalsPeriod, string> = {
  week: 'Week',
  month: 'Month',
  year: 'Year',
  allTime: 'All time',
};

interface PeriodSelectorProps<Value> {
  periods: readonly Value[];
  value: Value;
  onChange: (period: Value) => void;
}

export function PeriodSelector<Value extends TotalsPeriod>(props: PeriodSelectorProps<Value>) {
  const { periods, value, onChange } = props;
  return (
    <PillSelector
      accessibilityLabel="Period"
      options={periods.map((period) => ({ value: period, label: LABELS[period] }))}
      value={value}
      onChange={onChange}
    />
  );
}
