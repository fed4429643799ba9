import { PeriodChart } from '@/shared/components/periods/PeriodChart';
import { getChartFill } from '@/shared/constants/colors';
import type { TrainingTotals } from '@/shared/domain/training/trainingTotals';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

export function TrainingChart({ totals }: { totals: TrainingTotals }) {
  const { formatter } = useLocalContext();
  const { scheme } = useTheme();
  const buckets = totals.buckets.map(({ startDate, minutesByCategory }) => ({
    startDate,
    parts: totals.categories.map((category, index) => ({
      value: minutesByCategory[index] ?? 0,
      color: getChartFill(category.color, scheme),
    })),
  }));
  return (
    <PeriodChart
      title="Training chart"
      period={totals.period}
      buckets={buckets}
      formatValue={(minutes) => formatter.formatCount(minutes, 'minute')}
    />
  );
}
