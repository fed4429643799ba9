import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import type { RunTabSummary } from '@/repositories/runs/runList';
import { BarChart } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { SPACING } from '@/shared/constants/layout';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

const CHART_HEIGHT = 48;

export function RunTotalsCard({ summary }: { summary: RunTabSummary }) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const formatDistance = (meters: number) =>
    formatter.formatNumber(toUnitDistance(meters, units), 1);
  const dayTexts = summary.weekDays
    .filter((day) => day.distanceMeters > 0)
    .map(
      (day) =>
        `${formatter.formatDate(day.date, 'weekday')} ${formatDistance(day.distanceMeters)} ${units}`,
    );
  const totals = [
    { label: 'This week', meters: summary.weekMeters },
    { label: 'This month', meters: summary.monthMeters },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        {totals.map(({ label, meters }) => (
          <Figure
            key={label}
            variant="display"
            value={formatDistance(meters)}
            unit={units}
            label={label}
            style={styles.total}
          />
        ))}
      </View>
      <BarChart
        height={CHART_HEIGHT}
        accessibilityLabel={`Distance this week: ${dayTexts.join(', ') || 'no runs yet'}`}
        formatValue={(value) => `${formatter.formatNumber(value, 1)} ${units}`}
        bars={summary.weekDays.map((day) => ({
          label: formatter.formatDate(day.date, 'weekdayNarrow'),
          name: formatter.formatDate(day.date, 'short'),
          parts: [{ value: toUnitDistance(day.distanceMeters, units), color: colors.accentFill }],
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.md },
  totals: { flexDirection: 'row', gap: SPACING.md },
  total: { flex: 1 },
});
