import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { LANDSCAPE_COLORS } from '@/shared/constants/landscapeColors';
import { HILL_PATHS } from '@/shared/constants/landscapeShapes';

export const NIGHT_COLORS = LANDSCAPE_COLORS.dark.night;

const STAR_COUNT = 48;
/** Multiples of these irrational numbers scatter points evenly, and the same way each time. */
const STAR_STEPS = { x: 0.754877666, y: 0.569840291, size: Math.SQRT2 };
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  cx: `${((index * STAR_STEPS.x + Math.sin(index * index) / 20 + 1) % 1) * 100}%`,
  cy: `${((index * STAR_STEPS.y + Math.cos(index * index) / 20 + 1) % 1) * 68}%`,
  r: 0.5 + ((index * STAR_STEPS.size) % 1) * 0.9,
}));

/** The landscape at night, filling the screen. It is the same in both colour schemes. */
export function NightSky() {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor={NIGHT_COLORS.skyTop} />
            <Stop offset="0.95" stopColor={NIGHT_COLORS.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={NIGHT_COLORS.sun} opacity={star.r * 0.4} />
        ))}
      </Svg>
      <View style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 116 390 122" preserveAspectRatio="none">
          {HILL_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={NIGHT_COLORS.hills[index]} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '28%' },
});
