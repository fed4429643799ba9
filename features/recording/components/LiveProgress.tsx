import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useSettings } from '@/features/core';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { describeSeconds } from '@/shared/domain/recording/workoutText';
import type { RunTotals } from '@/shared/domain/runs/run';
import { getWholeSeconds } from '@/shared/domain/runs/splits';
import { toUnitDistance, UNIT_NAMES } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { useActiveRun } from '../hooks/useActiveRun';

const BAR_HEIGHT = 10;
/** In kilometers or miles. Keeps the last meters from reading as 0.00 before the cue. */
const MIN_REMAINING_DISTANCE = 0.01;

interface LabeledBarProps {
  accessibilityLabel: string;
  fraction: number;
  startLabel: string;
  endLabel: string;
}

function LabeledBar({ startLabel, endLabel, ...barProps }: LabeledBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <ProgressBar {...barProps} height={BAR_HEIGHT} />
      <View style={styles.labels}>
        <Text color="textSecondary" isTabular>
          {startLabel}
        </Text>
        <Text color="textSecondary" isTabular>
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

function GoalReachedBadge({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <Animated.View entering={ZoomIn.springify()} aria-live="polite" style={styles.badge}>
        <Icon name="flag" color="accentText" />
        <Text variant="subheading" color="accentText" style={styles.badgeLabel}>
          {label}
        </Text>
      </Animated.View>
    </View>
  );
}

/** Shows the way to the target, or in an open run the way through the current kilometre or mile. */
export function LiveProgress({ totals }: { totals: RunTotals }) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { formatNumber } = formatter;
  const goal = useActiveRun((run) => run.goal);
  const lastSplit = useActiveRun((run) => run.lastSplits[units]);
  const isGoalReached = useActiveRun((run) => run.isGoalReached);
  if (!goal || !lastSplit) {
    return null;
  }
  const distance = toUnitDistance(totals.distanceMeters, units);

  function renderTarget(targetLabel: string, fraction: number, remainderText: string) {
    return isGoalReached ? (
      <GoalReachedBadge label={`${targetLabel} target reached`} />
    ) : (
      <LabeledBar
        accessibilityLabel="Progress to target"
        fraction={fraction}
        startLabel={`${remainderText} to go`}
        endLabel={targetLabel}
      />
    );
  }

  switch (goal.mode) {
    case 'open': {
      const { count } = lastSplit;
      const lastSplitTime = formatDuration(getWholeSeconds(lastSplit));
      return (
        <LabeledBar
          accessibilityLabel={`Progress through this ${UNIT_NAMES[units].singular}`}
          fraction={distance - count}
          startLabel={count === 0 ? 'Open run' : `Last ${units} ${lastSplitTime}`}
          endLabel={`Next: ${formatNumber(count + 1)} ${units}`}
        />
      );
    }
    case 'target': {
      const target = toUnitDistance(goal.targetMeters, units);
      const remainder = Math.max(MIN_REMAINING_DISTANCE, target - distance);
      return renderTarget(
        `${formatNumber(target, 1)} ${units}`,
        distance / target,
        `${formatNumber(remainder, 2)} ${units}`,
      );
    }
    case 'time':
      return renderTarget(
        describeSeconds(goal.targetSeconds, formatter),
        totals.movingSeconds / goal.targetSeconds,
        formatDuration(goal.targetSeconds - totals.movingSeconds),
      );
    case 'workout':
      return <GoalReachedBadge label="Workout complete" />;
  }
}

const useStyles = createThemedStyles((colors) => ({
  progress: { minHeight: 48, justifyContent: 'center', gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  badge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: colors.accentSurface,
  },
  badgeLabel: { flexShrink: 1 },
}));
