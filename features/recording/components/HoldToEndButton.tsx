import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/features/core';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const HOLD_DURATION_MS = 1000;
/** A runner's thumb drifts. Leaving the button cancels the hold at any distance. */
const MAX_DRIFT = 100;

// The fill tells how long to keep holding, so it also runs when the system reduces motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const LABELS = { idle: 'Hold to end', filling: 'Keep holding', filled: 'Let go to end' };

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'End run' }];

interface HoldToEndButtonProps {
  onEnd: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Ends on release, so that the next screen's buttons never appear under a finger that is down.
 * Sliding off cancels it.
 */
export function HoldToEndButton({ onEnd, style }: HoldToEndButtonProps) {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const [phase, setPhase] = useState<keyof typeof LABELS>('idle');
  const fillFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fillFraction.get() }] }));

  const hold = useLongPressGesture({
    runOnJS: true,
    minDuration: HOLD_DURATION_MS,
    maxDistance: MAX_DRIFT,
    shouldCancelWhenOutside: true,
    onBegin: () => {
      setPhase('filling');
      fillFraction.set(withTiming(1, FILL_TIMING));
    },
    onActivate: () => {
      setPhase('filled');
      haptics.playFeedback('success');
    },
    onDeactivate: ({ canceled }) => {
      if (!canceled) {
        onEnd();
      }
    },
    onFinalize: () => {
      setPhase('idle');
      fillFraction.set(withTiming(0, { duration: FADE_DURATION_MS }));
    },
  });

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        accessibilityLabel="Hold to end"
        accessibilityHint="Ends the run"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onEnd()}
        style={[styles.button, style]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
        <Icon name="square" size={16} />
        <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4} style={styles.label}>
          {LABELS[phase]}
        </Text>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { backgroundColor: colors.danger, opacity: 0.4, transformOrigin: 'left' },
  label: { flexShrink: 1 },
}));
