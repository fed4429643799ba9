import type { RepositoryContext } from '@/repositories/database';
import {
  storeRunChanges,
  type ActiveRunRow,
  type RunChange,
} from '@/repositories/recording/activeRun';
import { coversTarget, isPaused, type ActiveRun } from '@/shared/domain/recording/activeRun';
import {
  addFix,
  endSegment,
  getLatestTime,
  startNextSegment,
  type Track,
} from '@/shared/domain/recording/track';
import type { LocationFix, RunPoint } from '@/shared/domain/runs/run';
import { logError } from '@/shared/utils/errors';

import { createRunClock } from './createRunClock';

/** A retry writes the whole backlog, so it does not happen at every fix. */
const RETRY_INTERVAL_MS = 5000;

/**
 * One active run. A change applies in memory first and is then committed, so a storage failure
 * loses nothing while the app lives. Calls must not overlap.
 */
export function createRunSession(
  context: RepositoryContext,
  { key, id, targetMeters, targetReachedAt }: ActiveRunRow,
  initialTrack: Track,
  onChange: (run: ActiveRun) => void,
) {
  const runClock = createRunClock(context.clock, getLatestTime(initialTrack));
  let run: ActiveRun = {
    id,
    targetMeters,
    targetReachedAt,
    track: initialTrack,
    clockOffsetMs: 0,
    isInterrupted: false,
    hasStorageFailure: false,
  };
  let pendingChanges: RunChange[] = [];
  let nextRetryTime = -Infinity;

  function updateRun(changes: Partial<ActiveRun>) {
    run = { ...run, ...changes, clockOffsetMs: runClock.getClockOffsetMs() };
    onChange(run);
  }

  async function commitChanges() {
    try {
      await storeRunChanges(context, key, pendingChanges);
      pendingChanges = [];
      nextRetryTime = -Infinity;
      if (run.hasStorageFailure) {
        updateRun({ hasStorageFailure: false });
      }
    } catch (error) {
      nextRetryTime = runClock.getTime() + RETRY_INTERVAL_MS;
      if (!run.hasStorageFailure) {
        logError(error);
        updateRun({ hasStorageFailure: true });
      }
    }
  }

  function changeSegment(track: Track, isInterrupted = false) {
    pendingChanges.push({ type: 'putSegment', segment: track });
    updateRun({ track, isInterrupted });
    return commitChanges();
  }

  /** Consecutive points share one change, so that a batch or a backlog is one statement. */
  function queuePoint(point: RunPoint) {
    const lastChange = pendingChanges.at(-1);
    if (lastChange?.type === 'addPoints') {
      lastChange.points.push(point);
    } else {
      pendingChanges.push({ type: 'addPoints', points: [point] });
    }
  }

  function addFixes(fixes: readonly LocationFix[]) {
    let { track, targetReachedAt } = run;
    for (const fix of runClock.alignFixes(fixes, track)) {
      const update = addFix(track, fix);
      track = update.track;
      if (update.isRepair) {
        pendingChanges.push({ type: 'clearSegment', segment: track });
      }
      update.addedPoints.forEach(queuePoint);
      if (targetReachedAt === null && coversTarget(track, targetMeters)) {
        targetReachedAt = track.lastPointTime;
        pendingChanges.push({ type: 'reachTarget', time: targetReachedAt });
      }
    }
    updateRun({ track, targetReachedAt });
  }

  onChange(run);
  return {
    getRun: () => run,
    commitChanges,
    pause: () => changeSegment(endSegment(run.track, runClock.getTime())),
    resume: () => changeSegment(startNextSegment(run.track, runClock.getTime())),
    /** Ends the segment at its last stored point, since nothing is known of the time after it. */
    interrupt: () => changeSegment(endSegment(run.track, getLatestTime(run.track)), true),

    async recordFixes(fixes: readonly LocationFix[]) {
      if (!isPaused(run)) {
        addFixes(fixes);
      }
      if (pendingChanges.length > 0 && runClock.getTime() >= nextRetryTime) {
        await commitChanges();
      }
    },

    /** Stores the paused run as finished. After a rejection it is still paused and complete. */
    finish: () =>
      storeRunChanges(context, key, [
        ...pendingChanges,
        { type: 'finish', time: getLatestTime(run.track) },
      ]),
  };
}

export type RunSession = ReturnType<typeof createRunSession>;
