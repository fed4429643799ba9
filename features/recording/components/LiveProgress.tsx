import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useSettings } from '@/features/core';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { getWholeSeconds } from '@/shared/domain/runs/splits';
import { toUnitDistance, UNIT_NAMES } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { useActiveRun } from '../hooks/useActiveRun';

const BAR_HEIGHT = 10;
/** In kilometers or miles. Keeps the last meters from reading as 0.00 before the cue. */
const MIN_REMAINING_DISTANCE = 0.01;

interface LabelledBarProps {
  accessibilityLabel: string;
  fraction: number;
  startLabel: string;
  endLabel: string;
}

function LabelledBar({ startLabel, endLabel, ...barProps }: LabelledBarProps) {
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

function TargetReachedBadge({ targetLabel }: { targetLabel: string }) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <Animated.View entering={ZoomIn.springify()} aria-live="polite" style={styles.badge}>
        <Icon name="flag" color="accentText" />
        <Text variant="subheading" color="accentText" style={styles.badgeLabel}>
          {targetLabel} target reached
        </Text>
      </Animated.View>
    </View>
  );
}

/** Shows the way to the target, or in an open run the way through the current kilometer or mile. */
export function LiveProgress() {
  const { units } = useSettings();
  const { formatNumber } = useLocalContext().formatter;
  const progress = useActiveRun((run) => run.track.progress);
  const targetMeters = useActiveRun((run) => run.targetMeters) ?? null;
  const isTargetReached = useActiveRun((run) => run.targetReachedAt !== null);
  if (!progress) {
    return null;
  }
  const distance = toUnitDistance(progress.distanceMeters, units);

  if (targetMeters === null) {
    const lastSplit = progress.lastSplits[units];
    const { count } = lastSplit;
    const lastSplitTime = formatDuration(getWholeSeconds(lastSplit));
    return (
      <LabelledBar
        accessibilityLabel={`Progress through this ${UNIT_NAMES[units].singular}`}
        fraction={distance - count}
        startLabel={count === 0 ? 'Open run' : `Last ${units} ${lastSplitTime}`}
        endLabel={`${formatNumber(count + 1)} ${units}`}
      />
    );
  }
  const target = toUnitDistance(targetMeters, units);
  const targetLabel = `${formatNumber(target, 1)} ${units}`;
  return isTargetReached ? (
    <TargetReachedBadge targetLabel={targetLabel} />
  ) : (
    <LabelledBar
      accessibilityLabel="Progress to target"
      fraction={distance / target}
      startLabel={`${formatNumber(Math.max(MIN_REMAINING_DISTANCE, target - distance), 2)} ${units} to go`}
      endLabel={targetLabel}
    />
  );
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
