import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { RADII } from '@/shared/constants/layout';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import { useTheme } from '@/shared/hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SIZE = 232;
/** Keeps the button below the ring in view on a small phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.33;
const STROKE_WIDTH = 6;
const DISC_FRACTION = 0.72;
const BREATH_PERIOD_MS = 10_000;
const BREATH_SCALE = 0.14;

interface TimerRingProps {
  /** Updated every second; the ring interpolates between updates. Null while stopped. */
  elapsedMs: number | null;
  children: ReactNode;
}

/** A ring that sweeps once a minute, around a disc that swells at the pace of slow breathing. */
export function TimerRing({ elapsedMs, children }: TimerRingProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedMs = useSharedValue(elapsedMs ?? 0);

  useEffect(() => {
    if (elapsedMs === null || isMotionReduced) {
      animatedMs.set(elapsedMs ?? 0);
      return;
    }
    animatedMs.set(
      withSequence(
        withTiming(elapsedMs, { duration: 0 }),
        withTiming(elapsedMs + MS_PER_SECOND, { duration: MS_PER_SECOND, easing: Easing.linear }),
      ),
    );
  }, [animatedMs, elapsedMs, isMotionReduced]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - (animatedMs.get() % MS_PER_MINUTE) / MS_PER_MINUTE),
  }));
  const discStyle = useAnimatedStyle(() => {
    const phase = Math.sin((Math.PI * animatedMs.get()) / BREATH_PERIOD_MS) ** 2;
    return { transform: [{ scale: isMotionReduced ? 1 : 1 + BREATH_SCALE * phase }] };
  });

  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const discSize = size * DISC_FRACTION;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {elapsedMs !== null && (
            <AnimatedCircle
              {...circle}
              stroke={colors.accentText}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Animated.View
        style={[
          styles.disc,
          { width: discSize, height: discSize, backgroundColor: colors.accentSurface },
          discStyle,
        ]}
      />
      <View style={{ width: discSize }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  disc: { position: 'absolute', borderRadius: RADII.pill },
});
