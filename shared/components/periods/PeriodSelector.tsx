import type { TotalsPeriod } from '@/shared/domain/periods';

import { PillSelector } from '../PillSelector';
import { SegmentedControl } from '../SegmentedControl';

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
  /** True where the period is the screen's main choice, and not that of a card. */
  isProminent?: boolean;
}

export function PeriodSelector<Value extends TotalsPeriod>(props: PeriodSelectorProps<Value>) {
  const { periods, value, onChange, isProminent = false } = props;
  const Selector = isProminent ? SegmentedControl : PillSelector;
  return (
    <Selector
      accessibilityLabel="Period"
      options={periods.map((period) => ({ value: period, label: LABELS[period] }))}
      value={value}
      onChange={onChange}
    />
  );
}
