import { useEffect, useId, type ReactNode } from 'react';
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
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { getTint } from '@/shared/constants/colors';
import { MS_PER_SECOND } from '@/shared/domain/localDate';

import { NIGHT_COLORS } from './NightSky';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SIZE = 260;
/** Leaves room for the mantra on a small phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.38;
const STROKE_WIDTH = 4;
const DISC_FRACTION = 0.78;
const BREATH_PERIOD_MS = 10_000;
const BREATH_SCALE = 0.14;

interface TimerRingProps {
  /** Updated every second; the ring interpolates between updates. */
  elapsedMs: number;
  /** The time in which the ring fills. */
  periodMs: number;
  isRunning: boolean;
  children: ReactNode;
}

/** A ring that fills with time, around a disc that swells at the pace of slow breathing. */
export function TimerRing({ elapsedMs, periodMs, isRunning, children }: TimerRingProps) {
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedMs = useSharedValue(elapsedMs);

  useEffect(() => {
    if (!isRunning || isMotionReduced) {
      animatedMs.set(elapsedMs);
      return;
    }
    animatedMs.set(
      withSequence(
        withTiming(elapsedMs, { duration: 0 }),
        withTiming(elapsedMs + MS_PER_SECOND, { duration: MS_PER_SECOND, easing: Easing.linear }),
      ),
    );
  }, [animatedMs, elapsedMs, isRunning, isMotionReduced]);

  const completedMs = periodMs * Math.max(0, Math.ceil(elapsedMs / periodMs) - 1);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * Math.max(0, 1 - (animatedMs.get() - completedMs) / periodMs),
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
          <Circle {...circle} stroke={getTint(NIGHT_COLORS.sun)} />
          <AnimatedCircle
            {...circle}
            stroke={NIGHT_COLORS.sun}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Animated.View aria-hidden style={[styles.disc, discStyle]}>
        <Svg width={discSize} height={discSize}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset="0" stopColor={NIGHT_COLORS.sun} stopOpacity={0.2} />
              <Stop offset="1" stopColor={NIGHT_COLORS.sun} stopOpacity={0.06} />
            </RadialGradient>
          </Defs>
          <Circle cx="50%" cy="50%" r={discSize / 2} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
      <View style={{ width: discSize }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  disc: { position: 'absolute' },
});
