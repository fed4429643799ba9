import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { RADII, SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { Text } from './Text';

export interface Bar {
  /** Empty for a bar without an axis label. */
  label: string;
  /** Stacked from the bottom. Each `color` is a resolved colour value. */
  parts: readonly { value: number; color: string }[];
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The text that a screen reader reads instead of the chart. */
  accessibilityLabel: string;
  height: number;
  /** The value of a full bar. Defaults to the largest bar. */
  maxValue?: number;
}

const MAX_BAR_WIDTH = 22;
const LABEL_WIDTH = 40;

function getBarTotal(bar: Bar): number {
  return bar.parts.reduce((total, part) => total + part.value, 0);
}

/** Returns the bar's parts, followed by one in `trackColor` that fills it up to `maxValue`. */
function toStacks(bar: Bar, maxValue: number, trackColor: string, radius: number) {
  const track = { value: maxValue - getBarTotal(bar), color: trackColor };
  const parts = [...bar.parts, track].filter((part) => part.value > 0);
  return parts.map((part, index) => {
    const bottomRadius = index === 0 ? radius : 0;
    const topRadius = index === parts.length - 1 ? radius : 0;
    return {
      ...part,
      borderBottomLeftRadius: bottomRadius,
      borderBottomRightRadius: bottomRadius,
      borderTopLeftRadius: topRadius,
      borderTopRightRadius: topRadius,
    };
  });
}

/** Evenly spaced bars on rounded tracks, as wide as the parent. */
export function BarChart({ bars, accessibilityLabel, height, maxValue }: BarChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const fullValue = maxValue ?? Math.max(1, ...bars.map(getBarTotal));
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.62);
  const spacing = columnWidth - barWidth;
  const radius = Math.min(RADII.chip, barWidth / 2);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { height, paddingLeft: spacing / 2 }]}>
        {width > 0 && (
          <GiftedBarChart
            stackData={bars.map((bar) => ({
              stacks: toStacks(bar, fullValue, colors.surfaceRaised, radius),
            }))}
            width={width}
            height={height}
            maxValue={fullValue}
            barWidth={barWidth}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideRules
            hideYAxisText
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.labels}>
        {bars.map((bar, index) => (
          <View key={index} style={styles.column}>
            <Text
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {bar.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  labels: { flexDirection: 'row', marginTop: SPACING.sm },
  column: { flex: 1, alignItems: 'center' },
  label: { width: LABEL_WIDTH },
});
