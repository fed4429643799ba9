import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@/repositories/review/weeklyReview';
import { getChartFill } from '@/shared/constants/colors';
import { RADII } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

const PREVIOUS_WEEK_OPACITY = 0.35;

interface ComparisonBarsProps {
  comparison: Comparison;
  /** The value of a bar that fills the width. */
  maxValue: number;
  /** A stored colour. */
  color: string;
}

/** The reviewed week's bar above a paler one for the week before. Decorative: text gives the values. */
export function ComparisonBars({ comparison, maxValue, color }: ComparisonBarsProps) {
  const { scheme } = useTheme();
  const getBarStyle = (value: number) =>
    ({
      width: `${(value / Math.max(1, maxValue)) * 100}%`,
      backgroundColor: getChartFill(color, scheme),
    }) as const;
  return (
    <View aria-hidden style={styles.bars}>
      <View style={[styles.bar, getBarStyle(comparison.current)]} />
      <View style={[styles.bar, styles.previous, getBarStyle(comparison.previous)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 3 },
  bar: { height: 6, minWidth: 6, borderRadius: RADII.pill },
  previous: { opacity: PREVIOUS_WEEK_OPACITY },
});
