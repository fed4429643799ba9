import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';

import { SPACING } from '@/shared/constants/layout';
import { FONTS } from '@/shared/constants/typography';
import type { ProfilePoint } from '@/shared/domain/runs/profile';
import {
  fitRoute,
  toPathData,
  type RouteShape,
  type RouteVertex,
} from '@/shared/domain/runs/routeShape';
import type { RunTotals } from '@/shared/domain/runs/run';
import { METERS_PER_UNIT } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

import { useRunFigures } from '../hooks/useRunFigures';
import { findVertex, listDistanceMarkers, sliceRoute } from '../routeMarkers';
import { PaceRoute } from './PaceRoute';
import { RouteLine } from './RouteLine';

const MARKER_RADIUS = 8;
const MARKER_FONT_SIZE = 10;

interface RouteMapProps {
  route: RouteShape;
  /** The part of `route` beyond `run.distanceMeters` is drawn dotted, as trimmed. */
  run: RunTotals;
  height: number;
  /** Colours the route by pace. */
  profile?: readonly ProfilePoint[];
  /** The distance at which a marker stands on the route. */
  selectedMeters?: number;
}

/** Marks the pauses, the round distances, the finish and the start. */
function RouteMarks({ lines, unitMeters }: { lines: RouteVertex[][]; unitMeters: number }) {
  const { routeGround, onImage } = useTheme().colors;
  const start = lines[0]?.[0];
  const finish = lines.at(-1)?.at(-1);
  const pauses = lines.slice(0, -1).flatMap((line) => line.slice(-1));
  const dotProps = { fill: onImage, stroke: routeGround, strokeWidth: 2 };
  return (
    <G>
      {pauses.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3.5} {...dotProps} />
      ))}
      {listDistanceMarkers(lines, unitMeters, 3 * MARKER_RADIUS).map(({ x, y, unitCount }) => (
        <G key={unitCount} transform={`translate(${x} ${y})`}>
          <Circle r={MARKER_RADIUS} fill={routeGround} stroke={onImage} strokeOpacity={0.45} />
          <SvgText
            dy={MARKER_FONT_SIZE * 0.35}
            fill={onImage}
            fontFamily={FONTS.semibold}
            fontSize={MARKER_FONT_SIZE}
            textAnchor="middle"
          >
            {unitCount}
          </SvgText>
        </G>
      ))}
      {start && (
        <Circle
          cx={start.x}
          cy={start.y}
          r={6}
          fill={routeGround}
          stroke={onImage}
          strokeWidth={2.5}
        />
      )}
      {finish && <Circle cx={finish.x} cy={finish.y} r={5} {...dotProps} />}
    </G>
  );
}

function SelectionMarker({ lines, meters }: { lines: RouteVertex[][]; meters: number }) {
  const { onImage } = useTheme().colors;
  const vertex = findVertex(lines, meters);
  return (
    vertex && (
      <G testID="routeSelection" transform={`translate(${vertex.x} ${vertex.y})`}>
        <Circle r={14} fill={onImage} opacity={0.25} />
        <Circle r={8} fill={onImage} />
      </G>
    )
  );
}

/** The route with one line per segment. Its parent supplies the `routeGround` behind it. */
export function RouteMap({ route, run, height, profile, selectedMeters }: RouteMapProps) {
  const { colors } = useTheme();
  const { formatter } = useLocalContext();
  const { distance, units } = useRunFigures(run);
  const [width, setWidth] = useState(0);
  const fullLines = fitRoute(route, { width, height, padding: SPACING.lg });
  const lines = sliceRoute(fullLines, 0, run.distanceMeters);

  return (
    <View
      accessible
      role="img"
      aria-label={`Route of ${distance} ${units} in ${formatter.formatCount(lines.length, 'segment')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        {width > 0 && (
          <G>
            <RouteLine
              d={toPathData(fullLines)}
              stroke={colors.onImage}
              strokeWidth={2}
              strokeDasharray="1 6"
              opacity={0.6}
            />
            <PaceRoute lines={lines} profile={profile} strokeWidth={4.5} />
            <RouteMarks lines={lines} unitMeters={METERS_PER_UNIT[units]} />
            {selectedMeters !== undefined && (
              <SelectionMarker lines={lines} meters={selectedMeters} />
            )}
          </G>
        )}
      </Svg>
    </View>
  );
}
