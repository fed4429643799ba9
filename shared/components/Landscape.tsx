import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { LANDSCAPE_COLORS } from '@/shared/constants/landscapeColors';
import {
  HEADER_SUN,
  HORIZON_Y,
  LANDSCAPE_REGIONS,
  STARS,
  SUN,
  SUN_Y,
} from '@/shared/constants/landscapeShapes';
import type { TimeOfDay } from '@/shared/domain/timeOfDay';
import { useTheme } from '@/shared/hooks/useTheme';

import { Hills } from './Hills';

interface LandscapeProps {
  region: keyof typeof LANDSCAPE_REGIONS;
  timeOfDay: TimeOfDay;
}

const FADE_HEIGHT = 56;

function getRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}H${x}Z`;
}

/** The app's illustration. Fills its parent; the `header` region fades into the background. */
export function Landscape({ region, timeOfDay }: LandscapeProps) {
  const { scheme, colors } = useTheme();
  const id = useId();
  const palette = LANDSCAPE_COLORS[scheme][timeOfDay];
  const { x, y, width, height } = LANDSCAPE_REGIONS[region];
  const sun = region === 'header' ? HEADER_SUN : SUN;
  const sunY = SUN_Y[timeOfDay];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.skyTop} />
            <Stop offset={(HORIZON_Y - y) / height} stopColor={palette.skyBottom} />
          </LinearGradient>
          <LinearGradient id={`${id}fade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.9" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Path d={getRectanglePath(x, y, width, height)} fill={`url(#${id}sky)`} />
        {timeOfDay === 'night' &&
          STARS.map(([cx, cy]) => (
            <Circle key={cx} cx={cx} cy={cy} r={1} fill={palette.sun} opacity={0.7} />
          ))}
        <Circle cx={sun.x} cy={sunY} r={sun.haloRadius} fill={palette.sun} opacity={0.2} />
        <Circle cx={sun.x} cy={sunY} r={sun.radius} fill={palette.sun} />
        {/* On a shared image, the trail would look like the runner's route. A card would cut it short. */}
        <Hills colors={palette} hasTrail={region !== 'poster' && region !== 'card'} />
        {region === 'header' && (
          <Path
            d={getRectanglePath(x, height - FADE_HEIGHT, width, FADE_HEIGHT + 1)}
            fill={`url(#${id}fade)`}
          />
        )}
      </Svg>
    </View>
  );
}
