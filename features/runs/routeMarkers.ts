import type { RouteVertex } from '@/shared/domain/runs/routeShape';
import { findFirstIndex } from '@/shared/domain/runs/series';
import { getFraction } from '@/shared/domain/runs/timeline';

export interface DistanceMarker extends RouteVertex {
  /** The number of kilometers or miles. */
  unitCount: number;
}

const MAX_MARKER_COUNT = 10;
const MARKER_INTERVALS = [1, 2, 5, 10, 20, 50];

/** Returns the position at `meters` on `line`, clamped to its ends. */
function interpolateVertex(line: readonly RouteVertex[], meters: number): RouteVertex | undefined {
  const index = findFirstIndex(line, (vertex) => vertex.meters >= meters);
  const [from, to] = [line[index - 1], line[index]];
  if (!from || !to) {
    return from ?? to;
  }
  const fraction = getFraction(meters, from.meters, to.meters);
  return { x: from.x + fraction * (to.x - from.x), y: from.y + fraction * (to.y - from.y), meters };
}

/** Returns the position on the route that is nearest to `meters` from its start. */
export function findVertex(lines: readonly RouteVertex[][], meters: number) {
  const line = lines.findLast(([first]) => first && first.meters <= meters) ?? lines[0];
  return line && interpolateVertex(line, meters);
}

/** Returns the part of `lines` between two distances from the start of the route. */
export function sliceRoute(
  lines: readonly RouteVertex[][],
  startMeters: number,
  endMeters: number,
): RouteVertex[][] {
  return lines.flatMap((line) => {
    const [first, last] = [
      interpolateVertex(line, startMeters),
      interpolateVertex(line, endMeters),
    ];
    if (!first || !last || first.meters > endMeters || last.meters < startMeters) {
      return [];
    }
    const innerVertices = line.filter(
      ({ meters }) => meters > first.meters && meters < last.meters,
    );
    return [[first, ...innerVertices, last]];
  });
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
    const vertex = findVertex(lines, unitCount * unitMeters) ?? start;
    const hasSpace = [start, finish, ...markers].every(
      (other) => Math.hypot(other.x - vertex.x, other.y - vertex.y) >= minSpacing,
    );
    if (hasSpace) {
      markers.push({ ...vertex, unitCount });
    }
  }
  return markers;
}
