import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/shared/constants/typography';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useScrubGesture } from '@/shared/hooks/useScrubGesture';
import { useTheme } from '@/shared/hooks/useTheme';
import { listAxisValues } from '@/shared/utils/chartScale';

const HEIGHT = 140;
const PLOT_LEFT = 44;
const PLOT_MARGIN = 8;
const FONT_SIZE = 12;
const AXIS_STEPS = [1, 2, 5, 10, 20, 25, 50, 100];
const AXIS_LABEL_COUNT = 4;
/** With more points than this, their dots would merge into the line. */
const MAX_DOT_COUNT = 40;

interface TrendPlotProps {
  /** At least one, oldest first. */
  points: readonly { at: number; value: number }[];
  selectedIndex: number;
  accessibilityLabel: string;
  onSelect: (index: number) => void;
}

/** A line of values over time. A tap or a drag selects the nearest point. */
export function TrendPlot({ points, selectedIndex, accessibilityLabel, onSelect }: TrendPlotProps) {
  const { colors } = useTheme();
  const { formatter } = useLocalContext();
  const [width, setWidth] = useState(0);
  const values = points.map(({ value }) => value);
  const minValue = Math.max(0, Math.min(...values) - 1);
  const maxValue = Math.max(...values) + 1;
  const startTime = points[0]?.at ?? 0;
  const durationMs = (points.at(-1)?.at ?? 0) - startTime;
  const getY = (value: number) =>
    PLOT_MARGIN + ((HEIGHT - 2 * PLOT_MARGIN) * (maxValue - value)) / (maxValue - minValue);
  const vertices = points.map(({ at, value }) => {
    const fraction = durationMs > 0 ? (at - startTime) / durationMs : 0.5;
    return { x: PLOT_LEFT + (width - PLOT_LEFT - PLOT_MARGIN) * fraction, y: getY(value) };
  });
  const selected = vertices[selectedIndex];
  const gesture = useScrubGesture((touchX) => {
    const distances = vertices.map(({ x }) => Math.abs(x - touchX));
    onSelect(distances.indexOf(Math.min(...distances)));
  });

  function renderAxisValue(value: number) {
    const y = getY(value);
    return (
      <G key={value}>
        <Line x1={PLOT_LEFT - PLOT_MARGIN} x2={width} y1={y} y2={y} stroke={colors.border} />
        <SvgText
          transform={`translate(0 ${y + FONT_SIZE / 3})`}
          fill={colors.textSecondary}
          fontFamily={FONTS.regular}
          fontSize={FONT_SIZE}
        >
          {formatter.formatNumber(value)}
        </SvgText>
      </G>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {listAxisValues([minValue, maxValue], AXIS_STEPS, AXIS_LABEL_COUNT).map(renderAxisValue)}
          <Polyline
            points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {vertices.length <= MAX_DOT_COUNT &&
            vertices.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={3} fill={colors.accentText} />
            ))}
          {selected && (
            <Circle
              cx={selected.x}
              cy={selected.y}
              r={6}
              fill={colors.surface}
              stroke={colors.accentText}
              strokeWidth={3}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
