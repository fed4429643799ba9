import type { Position } from './run';

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

const { abs, asin, cos, sin, sqrt } = Math;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const latitudeSine = sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * asin(haversine > 1 ? 1 : sqrt(haversine));
}

/** Returns true if the great-circle distance exceeds `meters`. */
export function isFartherThan(from: Position, to: Position, meters: number): boolean {
  // A path along a meridian and a parallel is never shorter, and needs no trigonometry.
  const upperBoundMeters = (abs(to.lat - from.lat) + abs(to.lon - from.lon)) * METERS_PER_DEGREE;
  return upperBoundMeters > meters && getDistanceMeters(from, to) > meters;
}
