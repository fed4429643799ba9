import type { RepositoryContext } from '@/repositories/database';
import type { StoredActiveRun } from '@/repositories/recording/activeRun';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import { isPaused, type ActiveRun } from '@/shared/domain/recording/activeRun';
import { getLatestTime, getMovingMs } from '@/shared/domain/recording/track';
import { isAccurate } from '@/shared/domain/runs/gpsFilter';
import type { LocationFix } from '@/shared/domain/runs/run';

import { createChangeQueue } from './createChangeQueue';
import { createFixProcessor } from './createFixProcessor';
import { createMilestoneTracker } from './createMilestoneTracker';
import { createRunClock } from './createRunClock';
import { createTrackLog } from './createTrackLog';

const SIGNAL_LOSS_MS = MS_PER_MINUTE;

interface SessionOptions {
  minSpacingMeters: number;
  isAutoPauseOn: boolean;
  onChange: (run: ActiveRun) => void;
}

/**
 * One active run. A change applies in memory first and is then committed, so a storage failure
 * loses nothing while the app lives. Calls must not overlap.
 */
export function createRunSession(
  context: RepositoryContext,
  stored: StoredActiveRun,
  { minSpacingMeters, isAutoPauseOn, onChange }: SessionOptions,
) {
  const queue = createChangeQueue(context, stored.key);
  const log = createTrackLog(stored.track, queue.addChange);
  const milestones = createMilestoneTracker(stored, log, queue.addChange);
  const runClock = createRunClock(context.clock, getLatestTime(log.getTrack()));
  let processor = createFixProcessor(log, minSpacingMeters);
  let lastSignalTime = runClock.getTime();
  let isInterrupted = false;

  const getMovingSeconds = (time: number) => getMovingMs(log.getTrack(), time) / MS_PER_SECOND;

  function createSnapshot(): ActiveRun {
    const now = runClock.getTime();
    const track = log.getTrack();
    return {
      ...milestones.getMilestones(),
      id: stored.id,
      goal: stored.goal,
      track,
      currentSpeed: track.endedAt === null ? processor.getCurrentSpeed(now) : null,
      isSignalLost: !isPaused({ track }) && now - lastSignalTime >= SIGNAL_LOSS_MS,
      clockOffsetMs: runClock.getClockOffsetMs(),
      isInterrupted,
      hasStorageFailure: queue.hasFailure(),
    };
  }

  let run = createSnapshot();

  function publishRun() {
    run = createSnapshot();
    onChange(run);
  }

  async function commitChanges() {
    publishRun();
    await queue.commitChanges();
    if (run.hasStorageFailure !== queue.hasFailure()) {
      publishRun();
    }
  }

  /** Standing is part of a timed recovery, which must end on time. */
  function endAutoPauseInRecovery(time: number) {
    if (log.getTrack().isAutoPaused && milestones.isInTimedRecovery()) {
      log.startNextSegment(time);
    }
  }

  function advanceMilestones(time: number) {
    milestones.advanceTo({
      meters: processor.getConfirmedMeters(),
      seconds: getMovingSeconds(time),
    });
    endAutoPauseInRecovery(time);
  }

  function addFixes(fixes: readonly LocationFix[]) {
    const now = runClock.getTime();
    for (const fix of runClock.alignFixes(fixes.filter(isAccurate), log.getTrack())) {
      lastSignalTime = now;
      processor.addFix(fix);
      advanceMilestones(Math.min(fix.t, now));
      if (isAutoPauseOn && log.getTrack().endedAt === null && !milestones.isInTimedRecovery()) {
        processor.pauseIfStopped(milestones.getStepStartTime());
      }
    }
  }

  function endSegment(time: number) {
    log.endSegment(time);
    // No later fix can contradict the segment's last points.
    milestones.advanceTo({
      meters: log.getTrack().distanceMeters,
      seconds: getMovingSeconds(time),
    });
    return commitChanges();
  }

  onChange(run);
  return {
    getRun: () => run,
    commitChanges,
    pause: () => endSegment(runClock.getTime()),

    resume() {
      isInterrupted = false;
      lastSignalTime = runClock.getTime();
      log.startNextSegment(lastSignalTime);
      processor = createFixProcessor(log, minSpacingMeters);
      return commitChanges();
    },

    /** Ends the segment at its last stored point or step, since nothing is known of the time after. */
    interrupt() {
      isInterrupted = true;
      return endSegment(milestones.getStepStartTime());
    },

    skipStep() {
      const now = runClock.getTime();
      milestones.endStep(getMovingSeconds(now));
      endAutoPauseInRecovery(now);
      return commitChanges();
    },

    /** An empty batch lets timed steps end, and a lost signal be noticed. */
    async recordFixes(fixes: readonly LocationFix[]) {
      if (!isPaused(run)) {
        addFixes(fixes);
        advanceMilestones(runClock.getTime());
      }
      if (queue.isCommitDue()) {
        await commitChanges();
      } else {
        publishRun();
      }
    },

    /** Advances only to the last of `fixes`, since tracking may have stopped long before now. */
    recordQueuedFixes(fixes: readonly LocationFix[]) {
      if (!isPaused(run)) {
        addFixes(fixes);
      }
      return commitChanges();
    },

    /** Stores the paused run as finished. After a rejection it is still paused and complete. */
    finish: () => queue.commitWith({ type: 'finish', time: getLatestTime(run.track) }),
  };
}

export type RunSession = ReturnType<typeof createRunSession>;
