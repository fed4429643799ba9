import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const HOLD_DURATION_MS = 1000;

// The fill tells how long to keep holding, so it also runs when the system reduces motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'End run' }];

interface HoldToEndButtonProps {
  onEnd: () => void;
  style?: StyleProp<ViewStyle>;
}

export function HoldToEndButton({ onEnd, style }: HoldToEndButtonProps) {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const fillFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fillFraction.get() }] }));

  return (
    <Touchable
      accessibilityLabel="Hold to end"
      accessibilityHint="Ends the run"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onEnd()}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={() => onEnd()}
      onPressIn={() => {
        setIsHeld(true);
        fillFraction.set(withTiming(1, FILL_TIMING));
      }}
      onPressOut={() => {
        setIsHeld(false);
        fillFraction.set(withTiming(0, { duration: FADE_DURATION_MS }));
      }}
      style={[styles.button, style]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <Icon name="square" size={16} />
      <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4} style={styles.label}>
        {isHeld ? 'Keep holding' : 'Hold to end'}
      </Text>
    </Touchable>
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
