import type { LocalDate } from '@/shared/domain/localDate';

export const RUN_SOURCES = ['phone', 'watch', 'file', 'manual'] as const;
export const RUN_MODES = ['open', 'target'] as const;
export const RUN_STATES = ['recording', 'paused', 'finished', 'saved'] as const;

export const RUN_TYPES = ['run', 'walk'] as const;
export const RUN_FEELINGS = ['hard', 'okay', 'good', 'great'] as const;

export type RunFeeling = (typeof RUN_FEELINGS)[number];
export type RunType = (typeof RUN_TYPES)[number];
export type RunSource = (typeof RUN_SOURCES)[number];
type RunMode = (typeof RUN_MODES)[number];
type RunState = (typeof RUN_STATES)[number];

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
  name: string | null;
  note: string | null;
  feeling: RunFeeling | null;
  /** A walk is in neither the running totals nor the personal bests. */
  runType: RunType;
  isExcludedFromBests: boolean;
  elevationGainMeters: number | null;
  averageHeartRateBpm: number | null;
}

export type RunTotals = Pick<Run, 'distanceMeters' | 'movingSeconds'>;

export interface RunListItem extends Run {
  /** SVG path data in a square of `THUMBNAIL_SIZE`; null for a run with no route. */
  thumbnailPath: string | null;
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
  /** From the phone or the watch. It is stored as a `RunSample`, so a stored point has none. */
  altitudeMeters?: number | null;
}

export interface RunPoint extends LocationFix {
  segment: number;
}

/** What a device measured at one instant, apart from the position. */
export interface RunSample {
  /** Epoch milliseconds. */
  t: number;
  /** The device's own distance since the start of the run. */
  distanceMeters: number | null;
  altitudeMeters: number | null;
  heartRateBpm: number | null;
}

/** The interval from Start or Resume to Pause or End. Segment durations sum to the moving time. */
export interface RunSegment {
  segment: number;
  startedAt: number;
  endedAt: number;
}

/** What a run recorded. Both arrays are in chronological order. */
export interface RunTrack {
  segments: RunSegment[];
  points: RunPoint[];
}

/** Everything that a run's figures derive from. A reported total is a device's, or typed in. */
export interface RunRecording extends RunTrack {
  samples: RunSample[];
  reportedMeters: number | null;
  reportedGainMeters: number | null;
  reportedHeartRateBpm: number | null;
}
