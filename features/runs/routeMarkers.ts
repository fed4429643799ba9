import type { RouteVertex } from '@/shared/domain/runs/routeShape';
import { getFraction } from '@/shared/domain/runs/timeline';

export interface DistanceMarker extends RouteVertex {
  /** The number of kilometers or miles. */
  unitCount: number;
}

const MAX_MARKER_COUNT = 10;
const MARKER_INTERVALS = [1, 2, 5, 10, 20, 50];

/** Returns the part of `lines` that covers the first `meters` of the route. */
export function sliceRoute(lines: readonly RouteVertex[][], meters: number): RouteVertex[][] {
  const slicedLines: RouteVertex[][] = [];
  for (const line of lines) {
    const index = line.findIndex((vertex) => vertex.meters > meters);
    if (index === -1) {
      slicedLines.push(line);
      continue;
    }
    const [from, to] = [line[index - 1], line[index]];
    if (from && to) {
      const fraction = getFraction(meters, from.meters, to.meters);
      const x = from.x + fraction * (to.x - from.x);
      const y = from.y + fraction * (to.y - from.y);
      slicedLines.push([...line.slice(0, index), { x, y, meters }]);
    }
    break;
  }
  return slicedLines;
}

/**
 * Returns at most ten markers at a round interval of `unitMeters`. A marker within `minSpacing` of
 * the start, the finish or an earlier marker is omitted, as happens on laps of a track.
 */
export function listDistanceMarkers(
  lines: readonly RouteVertex[][],
  unitMeters: number,
  minSpacing: number,
): DistanceMarker[] {
  const start = lines[0]?.[0];
  const finish = lines.at(-1)?.at(-1);
  if (!start || !finish) {
    return [];
  }
  const totalUnits = finish.meters / unitMeters;
  const minInterval = Math.floor(totalUnits) / MAX_MARKER_COUNT;
  const interval = MARKER_INTERVALS.find((units) => units >= minInterval) ?? Math.ceil(minInterval);
  const markers: DistanceMarker[] = [];
  for (let unitCount = interval; unitCount < totalUnits; unitCount += interval) {
    const vertex =
      sliceRoute(lines, unitCount * unitMeters)
        .at(-1)
        ?.at(-1) ?? start;
    const hasSpace = [start, finish, ...markers].every(
      (other) => Math.hypot(other.x - vertex.x, other.y - vertex.y) >= minSpacing,
    );
    if (hasSpace) {
      markers.push({ ...vertex, unitCount });
    }
  }
  return markers;
}
