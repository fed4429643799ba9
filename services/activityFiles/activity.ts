import { MS_PER_DAY } from '@/shared/domain/localDate';
import type { LocationFix } from '@/shared/domain/runs/run';

// A device without a clock dates its records from 1970, or from 1989 in a FIT file.
export const MIN_RECORDED_TIME = Date.UTC(2000, 0, 1);
export const MAX_DURATION_MS = 7 * MS_PER_DAY;

export interface Interval {
  startedAt: number;
  endedAt: number;
}

/** An interval in which the timer ran, with its fixes in file order. */
export interface TrackSegment extends Interval {
  fixes: LocationFix[];
}

/** One activity as its file states it, independent of the file format. */
export interface Activity {
  segments: TrackSegment[];
  /** The number of positions that have no usable time. */
  untimedPointCount: number;
  /** The declared sport if it is not done on foot, such as "cycling". */
  otherSport: string | null;
  isIndoor: boolean;
  timerSeconds: number | null;
  deviceDistanceMeters: number | null;
  utcOffsetMinutes: number | null;
}

/** A missing or unreadable value is NaN. */
export interface TrackRecord {
  t: number;
  lat: number;
  lon: number;
  accuracyM: number;
}

export function createActivity(): Activity {
  return {
    segments: [],
    untimedPointCount: 0,
    otherSport: null,
    isIndoor: false,
    timerSeconds: null,
    deviceDistanceMeters: null,
    utcOffsetMinutes: null,
  };
}

export function createTrackRecord(): TrackRecord {
  return { t: NaN, lat: NaN, lon: NaN, accuracyM: NaN };
}

/** Appends a segment that has no interval until a record with a time is added to it. */
export function startSegment(activity: Activity): TrackSegment {
  const segment = { startedAt: Infinity, endedAt: -Infinity, fixes: [] };
  activity.segments.push(segment);
  return segment;
}

export function listTimedSegments(activity: Activity): TrackSegment[] {
  return activity.segments.filter(({ startedAt, endedAt }) => startedAt <= endedAt);
}

/** Extends the last segment to the record's time, and adds a fix if the record has a position. */
export function addRecord(activity: Activity, { t, lat, lon, accuracyM }: TrackRecord): void {
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (Number.isNaN(t) || t < MIN_RECORDED_TIME) {
    activity.untimedPointCount += hasPosition ? 1 : 0;
    return;
  }
  const segment = activity.segments.at(-1) ?? startSegment(activity);
  segment.startedAt = Math.min(segment.startedAt, t);
  segment.endedAt = Math.max(segment.endedAt, t);
  if (hasPosition) {
    segment.fixes.push({ t, lat, lon, accuracyM: accuracyM > 0 ? accuracyM : null });
  }
}

/** Records that the timer was running at `t`. */
export function addTimerInstant(activity: Activity, t: number): void {
  addRecord(activity, { ...createTrackRecord(), t });
}

/** Adds `value` to a device total. A missing, zero or negative `value` leaves it unchanged. */
export function addToTotal(total: number | null, value: number | null | undefined): number | null {
  return value && value > 0 && Number.isFinite(value) ? (total ?? 0) + value : total;
}
