import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/shared/components/BarChart';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { getPeriodRange, listDates, type LocalDate } from '@/shared/domain/localDate';
import type { DayProgress } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

import { describeDay, describeProgress } from '../../describeProgress';

const CHART_HEIGHT = 64;
const FULL_PERCENT = 100;

/** The share of tasks done on each day of the week that contains `date`. */
export function WeekChart({ date, progress }: { date: LocalDate; progress: DayProgress[] }) {
  const { colors } = useTheme();
  const { today, formatter } = useLocalContext();
  const week = getPeriodRange(date, 'week');
  const isCurrentWeek = week.startDate <= today && today <= week.endDate;
  const doneCount = progress.reduce((sum, day) => sum + day.doneCount, 0);
  const totalCount = progress.reduce((sum, day) => sum + day.totalCount, 0);
  const emptySummary = week.startDate > today ? 'Still to come' : 'No tasks';
  const summary = totalCount > 0 ? describeProgress({ doneCount, totalCount }) : emptySummary;
  const bars = listDates(week).map((barDate) => {
    const day = progress.find((other) => other.date === barDate);
    const value = day ? Math.round((day.doneCount / day.totalCount) * FULL_PERCENT) : 0;
    return {
      label: formatter.formatDate(barDate, 'weekdayNarrow'),
      name: formatter.formatDate(barDate, 'short'),
      parts: [{ value, color: colors.accentFill }],
    };
  });
  const dayLabels = progress.map((day) => describeDay(day.date, day, formatter));
  return (
    <View style={styles.section}>
      <SectionHeader title={isCurrentWeek ? 'This week' : formatter.formatDateRange(week)}>
        <Text variant="bodyStrong" isTabular>
          {summary}
        </Text>
      </SectionHeader>
      <BarChart
        bars={bars}
        height={CHART_HEIGHT}
        formatValue={(percent) => `${formatter.formatNumber(percent)}%`}
        maxValue={FULL_PERCENT}
        accessibilityLabel={[`Weekly completion, ${summary}`, ...dayLabels].join('. ')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
