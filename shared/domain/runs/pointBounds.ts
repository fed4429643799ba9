import { MAX_ACCURACY_METERS } from './gpsFilter';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export function isNumberBetween(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

export function isValidPosition(lat: unknown, lon: unknown): boolean {
  return (
    isNumberBetween(lat, -MAX_LATITUDE, MAX_LATITUDE) &&
    isNumberBetween(lon, -MAX_LONGITUDE, MAX_LONGITUDE)
  );
}

/** Returns true for the `accuracyM` of a point that has passed the GPS filter. */
export function isStorableAccuracy(accuracyM: unknown): boolean {
  return accuracyM === null || isNumberBetween(accuracyM, 0, MAX_ACCURACY_METERS);
}
