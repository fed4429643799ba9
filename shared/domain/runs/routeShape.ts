import simplify from 'simplify-js';

import { RADIANS_PER_DEGREE } from './haversine';
import type { Position } from './run';
import { getProgressAt, type Progress, type TimelineSample } from './timeline';

export interface RouteVertex {
  x: number;
  y: number;
  /** Cumulative distance since the start of the run. */
  meters: number;
}

/** A route on a plane with north up. It starts at x = 0 and y = 0, and its longer side is 1. */
export interface RouteShape {
  width: number;
  height: number;
  /** One simplified polyline per segment. */
  lines: RouteVertex[][];
}

interface ProjectedSample {
  x: number;
  y: number;
  seconds: number;
}

interface ShapeOptions {
  /** The run's distances, where they differ from those between the route's positions. */
  progress?: readonly Progress[];
  tolerance?: number;
}

/** As a fraction of the route's longer side: under one point at the largest drawn size. */
const DEFAULT_TOLERANCE = 1 / 500;

/**
 * Projects `samples` orthographically around `origin`, which preserves the aspect ratio at every
 * latitude and has no discontinuity at the antimeridian.
 */
function projectSamples(samples: readonly TimelineSample[], origin: Position) {
  const { cos, sin } = Math;
  const originSine = sin(origin.lat * RADIANS_PER_DEGREE);
  const originCosine = cos(origin.lat * RADIANS_PER_DEGREE);
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  const lines: ProjectedSample[][] = [];
  let line: ProjectedSample[] = [];
  let lineSegment = -1;
  for (const { point, seconds } of samples) {
    const latitude = point.lat * RADIANS_PER_DEGREE;
    const longitude = (point.lon - origin.lon) * RADIANS_PER_DEGREE;
    const cosine = cos(latitude);
    const x = cosine * sin(longitude);
    const y = originSine * cosine * cos(longitude) - originCosine * sin(latitude);
    minX = x < minX ? x : minX;
    maxX = x > maxX ? x : maxX;
    minY = y < minY ? y : minY;
    maxY = y > maxY ? y : maxY;
    if (point.segment !== lineSegment) {
      line = [];
      lines.push(line);
      lineSegment = point.segment;
    }
    line.push({ x, y, seconds });
  }
  return { lines, minX, maxX, minY, maxY };
}

/** Returns null when `samples` cover no distance. */
export function createRouteShape(
  samples: readonly TimelineSample[],
  { progress = samples, tolerance = DEFAULT_TOLERANCE }: ShapeOptions = {},
): RouteShape | null {
  const origin = samples[0]?.point;
  if (!origin || samples.at(-1)?.meters === 0) {
    return null;
  }
  const { lines, minX, maxX, minY, maxY } = projectSamples(samples, origin);
  const extent = Math.max(maxX - minX, maxY - minY, Number.EPSILON);
  return {
    width: (maxX - minX) / extent,
    height: (maxY - minY) / extent,
    lines: lines.map((line) =>
      // simplify-js returns a subset of the objects that it receives.
      (simplify(line, tolerance * extent) as ProjectedSample[]).map(({ x, y, seconds }) => ({
        x: (x - minX) / extent,
        y: (y - minY) / extent,
        meters: getProgressAt(progress, seconds).meters,
      })),
    ),
  };
}

/** Scales `shape` uniformly and centres it in a box, at least `padding` from each edge. */
export function fitRoute(
  shape: RouteShape,
  box: { width: number; height: number; padding: number },
): RouteVertex[][] {
  const scale = Math.min(
    (box.width - 2 * box.padding) / shape.width,
    (box.height - 2 * box.padding) / shape.height,
  );
  const left = (box.width - shape.width * scale) / 2;
  const top = (box.height - shape.height * scale) / 2;
  return shape.lines.map((line) =>
    line.map(({ x, y, meters }) => ({ x: left + x * scale, y: top + y * scale, meters })),
  );
}

/** Returns SVG path data with one subpath per line. */
export function toPathData(lines: readonly RouteVertex[][]): string {
  const round = (value: number) => Math.round(value * 10) / 10;
  return lines
    .map((line) => `M${line.map(({ x, y }) => `${round(x)} ${round(y)}`).join('L')}`)
    .join('');
}
