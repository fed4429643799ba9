import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { useServices } from '@/features/core';
import type { RankedEffort } from '@/repositories/runs/personalBests';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { SPRING } from '@/shared/constants/motion';
import { formatDuration } from '@/shared/domain/formatter';
import { getBestDistance } from '@/shared/domain/runs/efforts';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

import { formatImprovement } from '../runText';

const MEDAL_SIZE = 44;
const BURST_SIZE = 72;
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
// Starts once the screen has slid into view.
const ENTRANCE_DELAY_MS = 250;

/** Celebrates the personal bests that a run has just set. */
export function NewBestsCard({ bests }: { bests: readonly RankedEffort[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices().adapters;
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.5 + progress.get() / 2 }, { rotate: `${60 * progress.get()}deg` }],
  }));

  useEffect(() => {
    haptics.playFeedback('success');
    progress.set(withDelay(ENTRANCE_DELAY_MS, withSpring(1, { ...SPRING, damping: 12 })));
  }, [haptics, progress]);

  return (
    <View accessible aria-live="polite" style={styles.card}>
      <View aria-hidden style={styles.art}>
        <Animated.View style={burstStyle}>
          <Svg width={BURST_SIZE} height={BURST_SIZE} viewBox="-36 -36 72 72">
            {RAY_ANGLES.map((angle, index) => (
              <Line
                key={angle}
                y1={28}
                y2={index % 2 === 0 ? 34 : 30}
                stroke={index % 2 === 0 ? colors.accentText : colors.warning}
                strokeWidth={2.5}
                strokeLinecap="round"
                transform={`rotate(${angle})`}
              />
            ))}
          </Svg>
        </Animated.View>
        <View style={styles.medal}>
          <Icon name="award" size={22} color="onAccent" />
        </View>
      </View>
      <View style={styles.text}>
        <Text variant="subheading" color="accentText">
          {bests.length === 1 ? 'New personal best' : 'New personal bests'}
        </Text>
        {bests.map((best) => (
          <Text key={best.distanceMeters} variant="detail" color="textSecondary">
            <Text variant="label">
              {getBestDistance(best.distanceMeters).name} in {formatDuration(best.seconds)}
            </Text>
            {` · ${formatImprovement(best.seconds, best.otherBestSeconds)}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  art: { alignItems: 'center', justifyContent: 'center' },
  medal: {
    position: 'absolute',
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1, gap: SPACING.xs / 2 },
}));
