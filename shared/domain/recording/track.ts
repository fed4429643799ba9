import type { RunPoint } from '@/shared/domain/runs/run';

export interface TrackSegment {
  segment: number;
  startedAt: number;
  /** Null while the segment is recording. */
  endedAt: number | null;
}

/** The current segment of a recording, with the totals of the whole run. */
export interface Track extends TrackSegment {
  /** The moving time of the earlier segments. */
  priorMovingMs: number;
  distanceMeters: number;
  /** The last kept point of the current segment. */
  lastPoint?: RunPoint;
  /** The time of the run's last kept point, in any segment. */
  lastPointTime: number;
  /** True if the segment ended because the runner stopped, and the next starts by itself. */
  isAutoPaused: boolean;
}

/** Returns the latest timestamp in the track. No later event may precede it. */
export function getLatestTime(track: Track): number {
  return Math.max(track.endedAt ?? track.startedAt, track.lastPointTime);
}

export function getMovingMs(track: Track, now: number): number {
  return track.priorMovingMs + Math.max(0, (track.endedAt ?? now) - track.startedAt);
}

/** Returns the instant at which the moving time was `movingMs`, within the current segment. */
export function getTimeAt(track: Track, movingMs: number): number {
  return track.startedAt + Math.max(0, Math.round(movingMs - track.priorMovingMs));
}
