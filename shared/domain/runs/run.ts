import type { LocalDate } from '@/shared/domain/localDate';

export type RunSource = 'phone' | 'watch' | 'file' | 'manual';
export type RunMode = 'open' | 'target';
export type RunState = 'recording' | 'paused' | 'finished' | 'saved';

export interface Run {
  id: string;
  source: RunSource;
  mode: RunMode;
  targetMeters: number | null;
  targetReachedAt: number | null;
  startedAt: number;
  /** Null while the run is recording or paused. */
  endedAt: number | null;
  utcOffsetMinutes: number;
  /** The local date of `startedAt` where the run was recorded. */
  date: LocalDate;
  movingSeconds: number;
  distanceMeters: number;
  state: RunState;
}

export interface Position {
  lat: number;
  lon: number;
}

export interface LocationFix extends Position {
  /** Epoch milliseconds. */
  t: number;
  /** Null when the source does not report accuracy. */
  accuracyM: number | null;
}

export interface RunPoint extends LocationFix {
  segment: number;
}

/** The interval from Start or Resume to Pause or End. Segment durations sum to the moving time. */
export interface RunSegment {
  segment: number;
  startedAt: number;
  endedAt: number;
}
