import type { RunTotals } from '@/shared/domain/runs/run';
import type { CompletedSplit } from '@/shared/domain/runs/splits';
import { roundToSeconds, type Progress } from '@/shared/domain/runs/timeline';
import type { Units } from '@/shared/domain/settings';

import type { RunGoal } from './runGoal';
import { getLatestTime, getMovingMs, type Track } from './track';

/** What a run has reached so far. None of it is ever undone, so none of it is announced twice. */
export interface Milestones {
  /** Both units are tracked, since the setting can change. */
  lastSplits: Record<Units, CompletedSplit>;
  /** The number of the goal's steps that have ended. */
  stepIndex: number;
  /** Where the current step began, or where the last one ended. */
  stepStart: Progress;
  isGoalReached: boolean;
}

/** The run that is recording or paused. */
export interface ActiveRun extends Milestones {
  id: string;
  goal: RunGoal;
  track: Track;
  /** In metres per second, smoothed. Null when paused, standing or without a signal. */
  currentSpeed: number | null;
  /** True after a minute of recording without an accurate fix. */
  isSignalLost: boolean;
  /** The run's time minus the phone's time. Not 0 after the phone's clock was changed. */
  clockOffsetMs: number;
  /** True from a launch that found the run stopped, until it resumes. */
  isInterrupted: boolean;
  /** True while a failed write waits in memory for a retry. */
  hasStorageFailure: boolean;
}

/** Returns true for a pause that only Resume ends, which an auto-pause is not. */
export function isPaused({ track }: Pick<ActiveRun, 'track'>): boolean {
  return track.endedAt !== null && !track.isAutoPaused;
}

export function getLiveTotals({ track, clockOffsetMs }: ActiveRun, clockTime: number): RunTotals {
  const movingMs = getMovingMs(track, Math.max(clockTime + clockOffsetMs, getLatestTime(track)));
  return { distanceMeters: track.distanceMeters, movingSeconds: roundToSeconds(movingMs) };
}
