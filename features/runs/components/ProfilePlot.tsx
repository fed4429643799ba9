import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useSettings } from '@/features/core';
import { FONTS } from '@/shared/constants/typography';
import { getFraction } from '@/shared/domain/runs/timeline';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';
import { listAxisValues } from '@/shared/utils/chartScale';

import type { ProfileMetric } from '../profileMetrics';
import { RouteLine } from './RouteLine';

export const PLOT_LEFT = 40;
/** Room for the upper half of the top label. */
const PLOT_TOP = 8;
const PLOT_HEIGHT = 112;
const AXIS_HEIGHT = 20;
const FONT_SIZE = 12;
const VALUE_LABEL_COUNT = 4;
const DISTANCE_LABEL_COUNT = 5;
const DISTANCE_STEPS = [0.1, 0.2, 0.5, 1, 2, 4, 5, 10, 20, 50];
/** Half the width of a distance label, which is not centred on the plot's edge. */
const LABEL_MARGIN = 20;
const BACKDROP_HEIGHT = 0.45 * PLOT_HEIGHT;

interface ProfilePlotProps {
  metric: ProfileMetric;
  /** Drawn as a low silhouette behind `metric`. */
  backdropMetric: ProfileMetric | undefined;
  distanceMeters: number;
  selectedIndex: number | null;
  width: number;
}

/** Returns the y of `value` in a plot of `height` that stands on the axis. */
function getY({ range: [bottom, top] }: ProfileMetric, value: number, height = PLOT_HEIGHT) {
  const fraction =
    bottom < top ? getFraction(value, bottom, top) : 1 - getFraction(value, top, bottom);
  return PLOT_HEIGHT - fraction * height;
}

/** Returns the line through the metric's values and the area below it, with gaps at null. */
function createPaths(metric: ProfileMetric, getX: (index: number) => number, height?: number) {
  const paths = { line: '', area: '' };
  metric.values.forEach((value, index, values) => {
    if (value === null) {
      return;
    }
    const x = getX(index).toFixed(1);
    const vertex = `${x} ${getY(metric, value, height).toFixed(1)}`;
    const isFirst = (values[index - 1] ?? null) === null;
    const isLast = (values[index + 1] ?? null) === null;
    paths.line += `${isFirst ? 'M' : 'L'}${vertex}`;
    paths.area += `${isFirst ? `M${x} ${PLOT_HEIGHT}` : ''}L${vertex}`;
    paths.area += isLast ? `L${x} ${PLOT_HEIGHT}Z` : '';
  });
  return paths;
}

export function ProfilePlot(props: ProfilePlotProps) {
  const { metric, backdropMetric, distanceMeters, selectedIndex, width } = props;
  const { colors } = useTheme();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const plotWidth = width - PLOT_LEFT;
  const getX = (index: number) => PLOT_LEFT + (plotWidth * index) / (metric.values.length - 1);
  const { line, area } = createPaths(metric, getX);
  const valueRange = [Math.min(...metric.range), Math.max(...metric.range)] as const;
  const distance = toUnitDistance(distanceMeters, units);
  const distanceLabels = listAxisValues([0, distance], DISTANCE_STEPS, DISTANCE_LABEL_COUNT);
  const fractionDigits = distanceLabels.every(Number.isInteger) ? 0 : 1;
  const selectedValue = selectedIndex === null ? null : (metric.values[selectedIndex] ?? null);
  const labelProps = { fill: colors.textSecondary, fontFamily: FONTS.regular, fontSize: FONT_SIZE };

  function renderValueLabel(value: number) {
    const y = getY(metric, value);
    return (
      <G key={value}>
        <Line x1={PLOT_LEFT} x2={width} y1={y} y2={y} stroke={colors.border} />
        <SvgText {...labelProps} dy={y + FONT_SIZE / 3}>
          {metric.formatValue(value)}
        </SvgText>
      </G>
    );
  }

  function renderDistanceLabel(value: number, index: number) {
    const x = Math.min(width - LABEL_MARGIN, PLOT_LEFT + (plotWidth * value) / distance);
    const text = formatter.formatNumber(value, index === 0 ? 0 : fractionDigits);
    return (
      <SvgText
        key={value}
        {...labelProps}
        transform={`translate(${x} ${PLOT_HEIGHT + 16})`}
        textAnchor="middle"
      >
        {index === distanceLabels.length - 1 ? `${text} ${units}` : text}
      </SvgText>
    );
  }

  return (
    <Svg width={width} height={PLOT_TOP + PLOT_HEIGHT + AXIS_HEIGHT}>
      {width > 0 && (
        <G transform={`translate(0 ${PLOT_TOP})`}>
          {backdropMetric ? (
            <Path
              d={createPaths(backdropMetric, getX, BACKDROP_HEIGHT).area}
              fill={colors.surfaceRaised}
            />
          ) : (
            <Path d={area} fill={colors.accentSurface} />
          )}
          {listAxisValues(valueRange, metric.axisSteps, VALUE_LABEL_COUNT).map(renderValueLabel)}
          {distanceLabels.map(renderDistanceLabel)}
          <RouteLine d={line} stroke={colors.accentText} strokeWidth={2.5} />
          {selectedIndex !== null && (
            <G transform={`translate(${getX(selectedIndex)} 0)`}>
              <Line y2={PLOT_HEIGHT} stroke={colors.text} />
              {selectedValue !== null && (
                <Circle
                  cy={getY(metric, selectedValue)}
                  r={4.5}
                  fill={colors.accentText}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              )}
            </G>
          )}
        </G>
      )}
    </Svg>
  );
}
