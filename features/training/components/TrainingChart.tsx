import { BarChart } from '@/shared/components/BarChart';
import { resolveColor } from '@/shared/constants/colors';
import type { Formatter } from '@/shared/domain/formatter';
import { getWeekday, type LocalDate, type Period } from '@/shared/domain/localDate';
import type { TrainingTotals } from '@/shared/domain/training/trainingTotals';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

const CHART_HEIGHT = 96;
const MONDAY = 1;

function formatAxisLabel(date: LocalDate, period: Period, formatter: Formatter): string {
  switch (period) {
    case 'week':
      return formatter.formatDate(date, 'weekdayNarrow');
    case 'month':
      return getWeekday(date) === MONDAY ? String(Number(date.slice(-2))) : '';
    case 'year':
      return formatter.formatDate(date, 'monthNarrow');
  }
}

function describeChart({ period, buckets }: TrainingTotals, formatter: Formatter): string {
  const dateStyle = ({ week: 'weekday', month: 'dayMonth', year: 'month' } as const)[period];
  const descriptions = buckets.flatMap(({ startDate, minutesByCategory }) => {
    const minutes = minutesByCategory.reduce((sum, value) => sum + value, 0);
    return minutes === 0
      ? []
      : `${formatter.formatDate(startDate, dateStyle)} ${formatter.formatCount(minutes, 'minute')}`;
  });
  return `Training chart: ${descriptions.join(', ') || 'no entries'}`;
}

export function TrainingChart({ totals }: { totals: TrainingTotals }) {
  const { formatter } = useLocalContext();
  const { scheme } = useTheme();
  const bars = totals.buckets.map(({ startDate, minutesByCategory }) => ({
    label: formatAxisLabel(startDate, totals.period, formatter),
    parts: totals.categories.map((category, index) => ({
      value: minutesByCategory[index] ?? 0,
      color: resolveColor(category.color, scheme),
    })),
  }));
  return (
    <BarChart
      bars={bars}
      height={CHART_HEIGHT}
      accessibilityLabel={describeChart(totals, formatter)}
    />
  );
}
