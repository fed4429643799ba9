import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';
import { FONTS } from '@/shared/constants/typography';
import { fitRoute, toPathData, type RouteShape } from '@/shared/domain/runs/routeShape';
import type { RunTotals } from '@/shared/domain/runs/run';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

import { useRunFigures } from '../hooks/useRunFigures';
import { listDistanceMarkers, sliceRoute } from '../routeMarkers';
import { RouteLine } from './RouteLine';

const MARKER_RADIUS = 9;
const MARKER_FONT_SIZE = 11;

interface RouteMapProps {
  route: RouteShape;
  /** The part of `route` beyond `run.distanceMeters` is drawn dotted, as trimmed. */
  run: RunTotals;
  height: number;
}

/** The route with one line per segment, and marks for the start, pauses, distances and finish. */
export function RouteMap({ route, run, height }: RouteMapProps) {
  const { colors } = useTheme();
  const { formatter } = useLocalContext();
  const { distance, units } = useRunFigures(run);
  const [width, setWidth] = useState(0);

  const fullLines = fitRoute(route, { width, height, padding: SPACING.xxl });
  const lines = sliceRoute(fullLines, run.distanceMeters);
  const markers = listDistanceMarkers(lines, METERS_PER_UNIT[units], 2 * MARKER_RADIUS);
  const start = lines[0]?.[0];
  const finish = lines.at(-1)?.at(-1);
  const pauses = lines.slice(0, -1).flatMap((line) => line.slice(-1));

  return (
    <Card
      accessible
      role="img"
      aria-label={`Route of ${distance} ${units} in ${formatter.formatCount(lines.length, 'segment')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.card}
    >
      <Svg width={width} height={height}>
        {width > 0 && start && finish && (
          <G>
            <RouteLine
              d={toPathData(fullLines)}
              stroke={colors.switchOff}
              strokeWidth={2}
              strokeDasharray="1 6"
            />
            <RouteLine d={toPathData(lines)} stroke={colors.accentText} strokeWidth={3.5} />
            {pauses.map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={4.5}
                fill={colors.warning}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
            {markers.map(({ x, y, unitCount }) => (
              <G key={unitCount} transform={`translate(${x} ${y})`}>
                <Circle r={MARKER_RADIUS} fill={colors.surfaceRaised} />
                <SvgText
                  dy={MARKER_FONT_SIZE * 0.35}
                  fill={colors.text}
                  fontFamily={FONTS.semibold}
                  fontSize={MARKER_FONT_SIZE}
                  textAnchor="middle"
                >
                  {unitCount}
                </SvgText>
              </G>
            ))}
            <Circle
              cx={start.x}
              cy={start.y}
              r={7}
              fill={colors.surface}
              stroke={colors.accentText}
              strokeWidth={3}
            />
            <Circle
              cx={finish.x}
              cy={finish.y}
              r={6}
              fill={colors.text}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          </G>
        )}
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
