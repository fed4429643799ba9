import { formatDuration } from '@/shared/domain/formatter';
import type { Units } from '@/shared/domain/settings';

export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

export const UNIT_NAMES: Record<Units, { singular: string; plural: string }> = {
  km: { singular: 'kilometre', plural: 'kilometres' },
  mi: { singular: 'mile', plural: 'miles' },
};

export const SHORT_UNITS: Record<Units, string> = { km: 'm', mi: 'ft' };

const METERS_PER_FOOT = 0.3048;

export const MIN_PACE_DISTANCE_METERS = 50;
const UNKNOWN_PACE = '–:––';

export function toUnitDistance(meters: number, units: Units): number {
  return meters / METERS_PER_UNIT[units];
}

/** Converts a climb or a short distance to metres, or to feet for a user of miles. */
export function toShortDistance(meters: number, units: Units): number {
  return units === 'mi' ? meters / METERS_PER_FOOT : meters;
}

/** Returns the time per kilometer or mile as `m:ss`, or a placeholder below 50 m. */
export function formatPace(seconds: number, meters: number, units: Units): string {
  return meters < MIN_PACE_DISTANCE_METERS
    ? UNKNOWN_PACE
    : formatDuration(seconds / toUnitDistance(meters, units));
}
