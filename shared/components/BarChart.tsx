import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';

import { RADII, SPACING } from '@/shared/constants/layout';
import { useScrubGesture } from '@/shared/hooks/useScrubGesture';
import { useTheme } from '@/shared/hooks/useTheme';
import { getScaleMaximum } from '@/shared/utils/chartScale';

import { Text } from './Text';

export interface Bar {
  /** Empty for a bar without an axis label. */
  label: string;
  /** Shown with the value while the bar is selected, such as "Monday". */
  name: string;
  /** Shown while the bar is selected. Defaults to its formatted total. */
  valueText?: string;
  /** Stacked from the bottom. Each `color` is a resolved colour value. */
  parts: readonly { value: number; color: string }[];
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The text that a screen reader reads instead of the chart. */
  accessibilityLabel: string;
  height: number;
  /** Returns a value with its unit, for the scale and the selected bar. */
  formatValue: (value: number) => string;
  /** The value of a full bar. Defaults to a round number above the largest bar. */
  maxValue?: number;
}

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_FRACTION = 0.76;
const EMPTY_BAR_HEIGHT = 3;
const LABEL_WIDTH = 40;
const MAX_FONT_SCALE = 1.3;

function getBarTotal(bar: Bar): number {
  return bar.parts.reduce((total, part) => total + part.value, 0);
}

/** Returns the name and value of each bar that has one, for a chart's `accessibilityLabel`. */
export function describeBars(bars: readonly Bar[], formatValue: BarChartProps['formatValue']) {
  const descriptions = bars
    .filter((bar) => getBarTotal(bar) > 0)
    .map((bar) => `${bar.name} ${bar.valueText ?? formatValue(getBarTotal(bar))}`);
  return descriptions.join(', ') || 'no entries';
}

/** Returns the parts that have a value, with the bar's outer corners rounded. */
function toStacks(bar: Bar, emptyPart: Bar['parts'][number], radius: number) {
  const parts = getBarTotal(bar) > 0 ? bar.parts.filter((part) => part.value > 0) : [emptyPart];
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

function AxisLabels({ bars }: Pick<BarChartProps, 'bars'>) {
  return (
    <View style={styles.labels}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.column}>
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {bar.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Evenly spaced bars below a labelled scale line. A tap or a drag shows the value of a bar. */
export function BarChart(props: BarChartProps) {
  const { bars, accessibilityLabel, height, formatValue, maxValue } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // A selection by name ends by itself when the chart shows another period.
  const [selectedName, setSelectedName] = useState<string>();
  const selectedIndex = bars.findIndex((bar) => bar.name === selectedName);
  const selectedBar = bars[selectedIndex];
  const largestTotal = Math.max(...bars.map(getBarTotal));
  const fullValue = maxValue ?? getScaleMaximum(largestTotal);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
  const spacing = columnWidth - barWidth;
  const radius = Math.min(RADII.chip, barWidth / 4);
  const emptyPart = { value: (fullValue * EMPTY_BAR_HEIGHT) / height, color: colors.border };
  const gesture = useScrubGesture((x) =>
    setSelectedName((name) => bars[Math.floor(x / columnWidth)]?.name ?? name),
  );
  const selectedX = (selectedIndex + 0.5) * columnWidth;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.scale}>
          <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {/* Empty bars have no scale. A non-breaking space keeps the line's height. */}
            {largestTotal > 0 ? formatValue(fullValue) : '\u00A0'}
          </Text>
          {selectedBar && (
            <Text variant="small" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {`${selectedBar.name} · ${selectedBar.valueText ?? formatValue(getBarTotal(selectedBar))}`}
            </Text>
          )}
        </View>
        <View style={[styles.plot, { height, paddingLeft: spacing / 2 }]}>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Line x2={width} y1={0.5} y2={0.5} stroke={colors.switchOff} strokeDasharray="1 4" />
            {selectedBar && (
              <Line x1={selectedX} x2={selectedX} y2={height} stroke={colors.textSecondary} />
            )}
          </Svg>
          {width > 0 && (
            <GiftedBarChart
              stackData={bars.map((bar) => ({ stacks: toStacks(bar, emptyPart, radius) }))}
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
        <AxisLabels bars={bars} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  labels: { flexDirection: 'row', marginTop: SPACING.xs },
  column: { flex: 1, alignItems: 'center' },
  label: { width: LABEL_WIDTH },
});
