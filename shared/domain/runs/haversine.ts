import type { Position } from './run';

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const { asin, cos, sin, sqrt } = Math;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const latitudeSine = sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * asin(haversine > 1 ? 1 : sqrt(haversine));
}
