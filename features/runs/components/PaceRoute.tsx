import { G } from 'react-native-svg';

import { ROUTE_PACE_COLORS } from '@/shared/constants/colors';
import type { ProfilePoint } from '@/shared/domain/runs/profile';
import { toPathData, type RouteVertex } from '@/shared/domain/runs/routeShape';

import { listPacePaths } from '../paceColors';
import { RouteLine } from './RouteLine';

interface PaceRouteProps {
  lines: readonly RouteVertex[][];
  /** Without a profile, the route has one colour. */
  profile?: readonly ProfilePoint[];
  strokeWidth: number;
}

/** The line of a route, lighter where the run was faster. For a dark background. */
export function PaceRoute({ lines, profile, strokeWidth }: PaceRouteProps) {
  const paths = profile
    ? listPacePaths(lines, profile)
    : [{ color: ROUTE_PACE_COLORS[2], pathData: toPathData(lines) }];
  return (
    <G>
      {paths.map(({ color, pathData }, index) => (
        <RouteLine key={index} d={pathData} stroke={color} strokeWidth={strokeWidth} />
      ))}
    </G>
  );
}
