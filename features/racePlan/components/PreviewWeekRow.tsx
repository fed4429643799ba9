import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { PlanWeek } from '@/shared/domain/racePlan/planWeeks';
import type { ScheduledRun } from '@/shared/domain/racePlan/racePlan';
import { describeWorkout } from '@/shared/domain/recording/workoutText';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { usePlanText } from '../usePlanText';

/** A week with all of its `runs`. A line breaks only between two runs. */
export function PreviewWeekRow({ week, runs }: { week: PlanWeek; runs: readonly ScheduledRun[] }) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { formatDistance } = usePlanText();

  function describeRun({ kind, meters, workout }: ScheduledRun) {
    if (kind === 'race') {
      return 'race';
    }
    return workout ? describeWorkout(workout, units, formatter) : formatDistance(meters);
  }

  return (
    <View accessible style={styles.week}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{formatter.formatDateRange(week)}</Text>
        <Text color="textSecondary">{formatDistance(week.plannedMeters)}</Text>
      </View>
      <View style={styles.runs}>
        {runs.map((run, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            <Text variant="caption" weight="semibold" color="textSecondary">
              {formatter.formatDate(run.date, 'weekdayShort')}
            </Text>
            {` ${describeRun(run)}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.xs / 2, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  runs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
