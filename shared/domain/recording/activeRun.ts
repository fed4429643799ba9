import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import { MAX_ACCURACY_METERS } from '@/shared/domain/runs/gpsFilter';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { Position, RunTotals } from '@/shared/domain/runs/run';
import { coversDistance, roundToSeconds } from '@/shared/domain/runs/timeline';
import type { LocationUpdateState } from '@/shared/types/location';

import { getLatestTime, getMovingMs, type Track } from './track';

/** The longest time without a stored point after which a relaunch still continues the segment. */
const MAX_GAP_MS = 30 * MS_PER_SECOND;
/** The same limit when the system is known to be tracking. A standing runner produces no points. */
const MAX_TRACKED_GAP_MS = 15 * MS_PER_MINUTE;

/** The run that is recording or paused. */
export interface ActiveRun {
  id: string;
  targetMeters: number | null;
  targetReachedAt: number | null;
  track: Track;
  /** The run's time minus the phone's time. Positive after the phone's clock was set back. */
  clockOffsetMs: number;
  /** True from a launch that found the run stopped, until it resumes. */
  isInterrupted: boolean;
  /** True while a failed write waits in memory for a retry. */
  hasStorageFailure: boolean;
}

export function isPaused(run: ActiveRun): boolean {
  return run.track.endedAt !== null;
}

export function getLiveTotals({ track, clockOffsetMs }: ActiveRun, clockTime: number): RunTotals {
  const movingMs = getMovingMs(track, Math.max(clockTime + clockOffsetMs, getLatestTime(track)));
  return {
    distanceMeters: track.progress.distanceMeters,
    movingSeconds: roundToSeconds(movingMs),
  };
}

export function coversTarget(track: Track, targetMeters: number | null): boolean {
  return targetMeters !== null && coversDistance(track.progress.distanceMeters, targetMeters);
}

/** What the location source reports at a launch that finds an active run. */
export interface TrackingStatus {
  updateState: LocationUpdateState;
  /** Null unless the GPS was already running before the launch. */
  recentPosition: Position | null;
}

/** Returns true if a stored `track` kept recording while the app was not running. */
export function canReattach(track: Track, status: TrackingStatus, now: number): boolean {
  const { updateState, recentPosition } = status;
  if (track.endedAt !== null || updateState === 'stopped') {
    return false;
  }
  const isAtLastPoint =
    recentPosition !== null &&
    track.lastPoint !== undefined &&
    getDistanceMeters(track.lastPoint, recentPosition) <= MAX_ACCURACY_METERS;
  const isTracked = updateState === 'deliveringInBackground' || isAtLastPoint;
  return now - getLatestTime(track) <= (isTracked ? MAX_TRACKED_GAP_MS : MAX_GAP_MS);
}
