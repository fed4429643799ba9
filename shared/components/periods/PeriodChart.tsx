import type { LocalDate } from '@/shared/domain/localDate';
import type { TotalsPeriod } from '@/shared/domain/periods';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { BarChart, describeBars, type Bar } from '../BarChart';
import { formatBucket } from './periodText';

const CHART_HEIGHT = 96;

interface PeriodChartProps {
  /** Begins the chart's text summary. */
  title: string;
  period: TotalsPeriod;
  /** One for each of `listBucketStartDates`. */
  buckets: readonly { startDate: LocalDate; parts: Bar['parts'] }[];
  formatValue: (value: number) => string;
}

/** The totals of a period by day, month or year. */
export function PeriodChart({ title, period, buckets, formatValue }: PeriodChartProps) {
  const { formatter } = useLocalContext();
  const bars = buckets.map(({ startDate, parts }) => ({
    ...formatBucket(period, startDate, formatter),
    parts,
  }));
  return (
    <BarChart
      bars={bars}
      height={CHART_HEIGHT}
      formatValue={formatValue}
      accessibilityLabel={`${title}: ${describeBars(bars, formatValue)}`}
    />
  );
}
