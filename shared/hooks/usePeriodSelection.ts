import { useState } from 'react';

import { addPeriods, type LocalDate } from '@/shared/domain/localDate';
import type { TotalsPeriod } from '@/shared/domain/periods';

import { useLocalContext } from './useLocalContext';

/** A period that can be stepped back from today. `date` is a day within the selected one. */
export function usePeriodSelection<Value extends TotalsPeriod>(initialPeriod: Value) {
  const { today } = useLocalContext();
  const [{ period, offset }, setSelection] = useState({ period: initialPeriod, offset: 0 });
  const date: LocalDate = period === 'allTime' ? today : addPeriods(today, offset, period);
  return {
    period,
    date,
    hasNext: offset < 0,
    selectPeriod: (value: Value) => setSelection({ period: value, offset: 0 }),
    stepPeriod: (periodCount: number) => setSelection({ period, offset: offset + periodCount }),
  };
}

export type PeriodSelection<Value extends TotalsPeriod> = ReturnType<
  typeof usePeriodSelection<Value>
>;
