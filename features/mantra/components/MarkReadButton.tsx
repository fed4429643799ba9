import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useExclusiveWrite, useServices } from '@/features/core';
import { markMantraRead, type MantraStatus } from '@/repositories/mantra/mantra';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const RIPPLE_DURATION_MS = 650;
const RIPPLE_GROWTH = 0.45;
/** The width of the button that the badge replaces. */
const BADGE_MIN_WIDTH = 96;

interface MarkReadButtonProps {
  status: MantraStatus;
  /** For the card on Today, which shows the streak in the button's place. */
  isCompact?: boolean;
}

/** Records today's read, then shows that it is done. */
export function MarkReadButton({ status, isCompact = false }: MarkReadButtonProps) {
  const styles = useStyles();
  const services = useServices();
  const { formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();
  const rippleProgress = useSharedValue(1);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - rippleProgress.get(),
    transform: [{ scale: 1 + RIPPLE_GROWTH * rippleProgress.get() }],
  }));

  async function markRead() {
    await markMantraRead(services);
    services.adapters.haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(
      `Read today. ${status.currentStreak + 1}-day streak`,
    );
    rippleProgress.set(0);
    rippleProgress.set(withTiming(1, { duration: RIPPLE_DURATION_MS }));
  }

  return (
    <View>
      <Animated.View style={[styles.ripple, rippleStyle]} />
      {status.isReadToday ? (
        <View style={styles.badge}>
          <View style={styles.badgeTitle}>
            <Icon name="check" size={16} color="accentText" />
            <Text variant="label" color="accentText">
              {isCompact ? 'Read' : 'Read today'}
            </Text>
          </View>
          {isCompact && (
            <Text variant="small" color="accentText">
              {`${formatter.formatNumber(status.currentStreak)}-day streak`}
            </Text>
          )}
        </View>
      ) : (
        <Button
          label="Mark read"
          variant={isCompact ? 'plain' : 'primary'}
          onPress={() => void runExclusiveWrite(markRead)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ripple: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentMuted,
    pointerEvents: 'none',
  },
  badge: {
    minWidth: BADGE_MIN_WIDTH,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  badgeTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
