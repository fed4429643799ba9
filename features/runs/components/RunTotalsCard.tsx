import { StyleSheet } from 'react-native';

import { useSettings } from '@/features/core';
import type { RunTabSummary } from '@/repositories/runs/runList';
import { BarChart, describeBars } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { SPACING } from '@/shared/constants/layout';
import { addDays, DAYS_PER_WEEK, getDayOfMonth, type LocalDate } from '@/shared/domain/localDate';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { useTheme } from '@/shared/hooks/useTheme';

import { formatTotalDistance } from '../runText';
import { WeeklyGoalProgress } from './WeeklyGoalProgress';

const CHART_HEIGHT = 68;

function isFirstWeekOfMonth(monday: LocalDate): boolean {
  return getDayOfMonth(monday) <= DAYS_PER_WEEK;
}

/** This week, this month and twelve weeks of distance. The totals open Progress. */
export function RunTotalsCard({ summary }: { summary: RunTabSummary }) {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const formatValue = (distance: number) => formatTotalDistance(distance, units, formatter);
  const totals = [
    { label: 'This week', meters: summary.weekMeters },
    { label: 'This month', meters: summary.monthMeters },
  ].map(({ label, meters }) => ({
    label,
    value: formatter.formatNumber(toUnitDistance(meters, units), 1),
  }));
  const bars = summary.weeks.map(({ startDate, distanceMeters }, index, weeks) => {
    const weeksAgo = weeks.length - 1 - index;
    // The week before the current one has no room for a label beside "Now".
    const hasMonthLabel = weeksAgo > 1 && isFirstWeekOfMonth(startDate);
    const monthLabel = hasMonthLabel ? formatter.formatDate(startDate, 'monthShort') : '';
    const color = weeksAgo === 0 ? colors.accentFill : colors.accentMuted;
    return {
      label: weeksAgo === 0 ? 'Now' : monthLabel,
      name: formatter.formatDateRange({
        startDate,
        endDate: addDays(startDate, DAYS_PER_WEEK - 1),
      }),
      parts: [{ value: toUnitDistance(distanceMeters, units), color }],
    };
  });
  const totalTexts = totals.map(({ label, value }) => `${label}, ${value} ${units}`);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`Progress. ${totalTexts.join('. ')}`}
        onPress={() => navigation.navigate('RunProgress')}
        style={styles.totals}
      >
        {totals.map((total) => (
          <Figure
            key={total.label}
            {...total}
            variant="display"
            unit={units}
            style={styles.total}
          />
        ))}
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </Touchable>
      <WeeklyGoalProgress weekMeters={summary.weekMeters} />
      <BarChart
        bars={bars}
        height={CHART_HEIGHT}
        formatValue={formatValue}
        accessibilityLabel={`Distance in the last twelve weeks: ${describeBars(bars, formatValue)}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  totals: { flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1 },
});
