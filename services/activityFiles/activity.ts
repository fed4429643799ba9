import { MS_PER_DAY } from '@/shared/domain/localDate';
import { isValidPosition } from '@/shared/domain/runs/pointBounds';

import type { Sport } from './sports';

// A device without a clock dates its records from 1970, or from 1989 in a FIT file.
export const MIN_RECORDED_TIME = Date.UTC(2000, 0, 1);
export const MAX_DURATION_MS = 7 * MS_PER_DAY;

export interface Interval {
  startedAt: number;
  endedAt: number;
}

/** What a device wrote at one instant. A missing or unreadable value is NaN. */
export interface TrackRecord {
  t: number;
  lat: number;
  lon: number;
  accuracyM: number;
  /** The device's cumulative distance. */
  distanceMeters: number;
  altitudeMeters: number;
  heartRateBpm: number;
}

/** The records of an interval in which the timer ran. The first and the last are its bounds. */
export type Segment = TrackRecord[];

/** The figures that the device showed. */
export interface DeviceTotals {
  timerSeconds: number | null;
  distanceMeters: number | null;
  elevationGainMeters: number | null;
  averageHeartRateBpm: number | null;
}

/** One activity as its file states it, independent of the file format. */
export interface Activity {
  /** In file order. */
  segments: Segment[];
  /** The number of positions that have no usable time. */
  untimedPointCount: number;
  sport: Sport | null;
  isIndoor: boolean;
  name: string | null;
  note: string | null;
  totals: DeviceTotals;
  utcOffsetMinutes: number | null;
}

export function createTotals(): DeviceTotals {
  return {
    timerSeconds: null,
    distanceMeters: null,
    elevationGainMeters: null,
    averageHeartRateBpm: null,
  };
}

export function createActivity(): Activity {
  return {
    segments: [],
    untimedPointCount: 0,
    sport: null,
    isIndoor: false,
    name: null,
    note: null,
    totals: createTotals(),
    utcOffsetMinutes: null,
  };
}

/** With no other value, the record says only that the timer was running at `t`. */
export function createTrackRecord(t = NaN): TrackRecord {
  return {
    t,
    lat: NaN,
    lon: NaN,
    accuracyM: NaN,
    distanceMeters: NaN,
    altitudeMeters: NaN,
    heartRateBpm: NaN,
  };
}

export function hasPosition(record: TrackRecord): boolean {
  return !Number.isNaN(record.lat);
}

export function removePosition(record: TrackRecord): void {
  record.lat = NaN;
  record.lon = NaN;
}

/** Appends `record` to the last segment, if it has a usable time. */
export function addRecord(activity: Activity, record: TrackRecord): void {
  if (!isValidPosition(record.lat, record.lon)) {
    removePosition(record);
  }
  if (!(record.t >= MIN_RECORDED_TIME)) {
    activity.untimedPointCount += hasPosition(record) ? 1 : 0;
    return;
  }
  if (activity.segments.length === 0) {
    activity.segments.push([]);
  }
  activity.segments.at(-1)?.push(record);
}

/** Returns null for a missing, zero or negative `value`, which devices write for "not measured". */
export function toTotal(value: number): number | null {
  return value > 0 && Number.isFinite(value) ? value : null;
}

/** Returns `totals` with each missing figure taken from `fallback`. */
export function fillTotals(totals: DeviceTotals, fallback: DeviceTotals): DeviceTotals {
  return {
    timerSeconds: totals.timerSeconds ?? fallback.timerSeconds,
    distanceMeters: totals.distanceMeters ?? fallback.distanceMeters,
    elevationGainMeters: totals.elevationGainMeters ?? fallback.elevationGainMeters,
    averageHeartRateBpm: totals.averageHeartRateBpm ?? fallback.averageHeartRateBpm,
  };
}

/** Combines the totals of consecutive parts. A figure that any part lacks is unknown. */
export function sumTotals(parts: readonly DeviceTotals[]): DeviceTotals {
  const sumValues = (getValue: (part: DeviceTotals) => number | null) =>
    parts.reduce((sum, part) => sum + (getValue(part) ?? NaN), 0);
  const timerSeconds = sumValues((part) => part.timerSeconds);
  const beatSum = sumValues((part) => (part.averageHeartRateBpm ?? NaN) * (part.timerSeconds ?? 0));
  return {
    timerSeconds: toTotal(timerSeconds),
    distanceMeters: toTotal(sumValues((part) => part.distanceMeters)),
    elevationGainMeters: toTotal(sumValues((part) => part.elevationGainMeters)),
    averageHeartRateBpm: toTotal(beatSum / timerSeconds),
  };
}
