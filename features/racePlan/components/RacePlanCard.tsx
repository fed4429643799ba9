import { View } from 'react-native';

import { useLiveQuery, useSettings } from '@/features/core';
import { StartActivityButton } from '@/features/planner';
import { loadPlanSummary } from '@/repositories/racePlan/planOverview';
import { Icon } from '@/shared/components/Icon';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { describeActivity } from '@/shared/domain/planner/labels';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { RACE_NAMES } from '@/shared/domain/racePlan/racePlan';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { usePlanText } from '../usePlanText';

/** The plan's next run, on the Run tab. Renders nothing without a plan. */
export function RacePlanCard() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { units } = useSettings();
  const { today, formatter } = useLocalContext();
  const { formatDay } = usePlanText();
  const summary = useLiveQuery(loadPlanSummary, today);
  if (!summary.data) {
    return summary.hasError && <QueryFallback query={summary} />;
  }

  const { plan, weekNumber, weekCount, nextTasks, hasMissedWeek } = summary.data;
  const [nextTask, laterTask] = nextTasks;
  const describeRun = (task: TaskListItem) =>
    `${formatDay(task.dueDate ?? today)}: ${describeActivity(task, units, formatter) ?? task.title}`;
  const overline = `${RACE_NAMES[plan.race]} · Week ${formatter.formatNumber(weekNumber)} of ${formatter.formatNumber(weekCount)}`;
  const title = nextTask ? describeRun(nextTask) : 'Your plan is complete';
  const detail = hasMissedWeek
    ? 'Missed a week? Tap to rebuild.'
    : [nextTask?.title, laterTask && describeRun(laterTask)].filter(Boolean).join(' · ');
  const startableTask = nextTask?.dueDate === today ? nextTask : null;

  return (
    <View>
      <Touchable
        accessibilityLabel={`Race plan, ${overline}, ${title}`}
        onPress={() => navigation.navigate('RacePlan')}
        style={styles.card}
      >
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="subheading">{title}</Text>
            {detail !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {detail}
              </Text>
            )}
          </View>
          {startableTask?.activity ? (
            <View style={styles.startSpace} />
          ) : (
            <Icon name="chevron-right" color="accentText" />
          )}
        </View>
      </Touchable>
      {/* A screen reader cannot reach a button inside another, so this one lies above the card. */}
      {startableTask?.activity && (
        <View style={styles.start}>
          <StartActivityButton
            isPrimary
            taskId={startableTask.id}
            title={startableTask.title}
            activity={startableTask.activity}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs / 2 },
  startSpace: { width: TARGET_SIZE, height: TARGET_SIZE },
  start: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
}));
