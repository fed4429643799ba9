import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import type { RunTotals } from '@/shared/domain/runs/run';
import { DISTANCE_TOLERANCE_METERS } from '@/shared/domain/runs/timeline';
import type { LocationUpdateState } from '@/shared/types/location';

import { getLatestTime, getMovingMs, type Track } from './track';

/**
 * The longest time without a stored point after which a relaunch still continues the segment.
 * A background launch proves that the system kept tracking, and the runner may have stood still.
 */
const MAX_REATTACH_GAP_MS: Record<LocationUpdateState, number> = {
  stopped: -Infinity,
  registered: 30 * MS_PER_SECOND,
  deliveringInBackground: 15 * MS_PER_MINUTE,
};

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
    movingSeconds: Math.round(movingMs / MS_PER_SECOND),
  };
}

export function coversTarget(track: Track, targetMeters: number | null): boolean {
  return (
    targetMeters !== null &&
    track.progress.distanceMeters + DISTANCE_TOLERANCE_METERS >= targetMeters
  );
}

/** Returns true if a stored `track` kept recording while the app was not running. */
export function canReattach(track: Track, updateState: LocationUpdateState, now: number): boolean {
  return track.endedAt === null && now - getLatestTime(track) <= MAX_REATTACH_GAP_MS[updateState];
}
