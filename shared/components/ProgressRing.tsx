import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/shared/hooks/useTheme';

interface ProgressRingProps {
  fraction: number;
  size: number;
  strokeWidth?: number;
  /** A resolved colour value. Default: the accent. */
  colorValue?: string;
}

/** A ring that fills clockwise from the top. It covers a parent that is `size` points square. */
export function ProgressRing({ fraction, size, strokeWidth = 2.5, colorValue }: ProgressRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colorValue ?? colors.accentText}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
