import { ROUTE_PACE_COLORS } from '@/shared/constants/colors';
import type { ProfilePoint } from '@/shared/domain/runs/profile';
import { toPathData, type RouteVertex } from '@/shared/domain/runs/routeShape';
import { getFraction } from '@/shared/domain/runs/timeline';

import { sliceRoute } from './routeMarkers';

/** In seconds per kilometer. */
export interface PaceRange {
  fastest: number;
  slowest: number;
}

/** A narrower range would show the small changes of a steady run as large ones. */
const MIN_RANGE_SECONDS_PER_KM = 45;

/** Returns the range of the paces without `outlierFraction` of them at each end, such as stops. */
export function getPaceRange(profile: readonly ProfilePoint[], outlierFraction: number): PaceRange {
  const paces = profile.map((point) => point.paceSecondsPerKm).sort((a, b) => a - b);
  const outlierCount = Math.floor(outlierFraction * paces.length);
  const [fastest = 0, slowest = 0] = [paces[outlierCount], paces.at(-1 - outlierCount)];
  const padding = Math.max(0, MIN_RANGE_SECONDS_PER_KM - (slowest - fastest)) / 2;
  return { fastest: fastest - padding, slowest: slowest + padding };
}

export function getColorRange(profile: readonly ProfilePoint[]): PaceRange {
  return getPaceRange(profile, 0.1);
}

function getPaceColor(paceSecondsPerKm: number, { fastest, slowest }: PaceRange): string {
  const fraction = 1 - getFraction(paceSecondsPerKm, fastest, slowest);
  const index = Math.round(fraction * (ROUTE_PACE_COLORS.length - 1));
  return ROUTE_PACE_COLORS[index] ?? ROUTE_PACE_COLORS[0];
}

/** Cuts the route wherever the colour of its pace changes, and returns the pieces in order. */
export function listPacePaths(lines: readonly RouteVertex[][], profile: readonly ProfilePoint[]) {
  const range = getColorRange(profile);
  const pieces: { color: string; startMeters: number }[] = [];
  for (const { meters, paceSecondsPerKm } of profile.slice(0, -1)) {
    const color = getPaceColor(paceSecondsPerKm, range);
    if (pieces.at(-1)?.color !== color) {
      pieces.push({ color, startMeters: meters });
    }
  }
  return pieces
    .map(({ color, startMeters }, index) => {
      const endMeters = pieces[index + 1]?.startMeters ?? Infinity;
      return { color, pathData: toPathData(sliceRoute(lines, startMeters, endMeters)) };
    })
    .filter(({ pathData }) => pathData !== '');
}
