import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { BarChart, describeBars } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { PlanWeek } from '@/shared/domain/racePlan/planWeeks';
import { METERS_PER_UNIT, toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

import { usePlanText } from '../usePlanText';

const CHART_HEIGHT = 104;
const MAX_LABEL_COUNT = 6;
/** A thinner part is invisible, yet would take the bar's rounded corners. */
const MIN_REMAINDER_FRACTION = 0.05;

interface PlanChartProps {
  title: string;
  summary: string;
  /** A week that has not begun has no `actualMeters`. */
  weeks: readonly (PlanWeek & { actualMeters?: number })[];
  /** The planned distance of every other week is grey. Default: none is. */
  currentWeekNumber?: number;
}

/** Each week's planned distance, filled as far as it was run. */
export function PlanChart({ title, summary, weeks, currentWeekNumber }: PlanChartProps) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { formatAmount, formatDistance } = usePlanText();
  const labelInterval = Math.ceil(weeks.length / MAX_LABEL_COUNT);

  const bars = weeks.map(({ weekNumber, plannedMeters, actualMeters }, index) => {
    const numberText = formatter.formatNumber(weekNumber);
    const actualDistance = toUnitDistance(actualMeters ?? 0, units);
    const plannedDistance = toUnitDistance(plannedMeters, units);
    const remainder = plannedDistance - actualDistance;
    const plannedText = formatDistance(plannedMeters);
    const isGrey = currentWeekNumber !== undefined && weekNumber !== currentWeekNumber;
    const hasLabel = index % labelInterval === 0 && index + labelInterval < weeks.length;
    return {
      name: `Week ${numberText}`,
      label: index === weeks.length - 1 ? 'Race' : hasLabel ? numberText : '',
      valueText:
        actualMeters === undefined
          ? plannedText
          : `${formatAmount(actualMeters)} of ${plannedText}`,
      parts: [
        { value: actualDistance, color: colors.accentText },
        {
          value: remainder < MIN_REMAINDER_FRACTION * plannedDistance ? 0 : remainder,
          color: isGrey ? colors.border : colors.accentMuted,
        },
      ],
    };
  });
  const formatValue = (distance: number) => formatDistance(distance * METERS_PER_UNIT[units]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {summary}
        </Text>
      </View>
      <BarChart
        bars={bars}
        height={CHART_HEIGHT}
        formatValue={formatValue}
        accessibilityLabel={`Distance by week: ${describeBars(bars, formatValue)}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
