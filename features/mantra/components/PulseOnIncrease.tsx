import { useEffect, useRef, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { FADE_DURATION_MS, SPRING } from '@/shared/constants/motion';

const PULSE_SCALE = 1.22;

interface PulseOnIncreaseProps {
  value: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Enlarges its children briefly each time `value` increases. */
export function PulseOnIncrease({ value, style, children }: PulseOnIncreaseProps) {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);

  useEffect(() => {
    if (value > previousValue.current) {
      scale.set(
        withSequence(
          withTiming(PULSE_SCALE, { duration: FADE_DURATION_MS }),
          withSpring(1, SPRING),
        ),
      );
    }
    previousValue.current = value;
  }, [scale, value]);

  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}
