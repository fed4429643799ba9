import type { RunChange } from '@/repositories/recording/activeRun';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { Milestones } from '@/shared/domain/recording/activeRun';
import { getLastSplit, getStepEndSeconds } from '@/shared/domain/recording/progress';
import { getStepLengths, type RunGoal } from '@/shared/domain/recording/runGoal';
import { getTimeAt } from '@/shared/domain/recording/track';
import { getWorkoutSteps } from '@/shared/domain/recording/workout';
import { NO_SPLIT } from '@/shared/domain/runs/splits';
import { getProgressAt, type Progress } from '@/shared/domain/runs/timeline';
import type { Units } from '@/shared/domain/settings';

import type { TrackLog } from './createTrackLog';

interface StoredMilestones {
  goal: RunGoal;
  stepEndSeconds: readonly number[] | null;
  targetReachedAt: number | null;
}

/** Follows the splits and the goal's steps along `log`. Reports each step's end for storage. */
export function createMilestoneTracker(
  stored: StoredMilestones,
  log: TrackLog,
  onChange: (change: RunChange) => void,
) {
  const { goal } = stored;
  const stepLengths = getStepLengths(goal);
  const workoutSteps = goal.mode === 'workout' ? getWorkoutSteps(goal.workout) : [];
  let stepEndSeconds = stored.stepEndSeconds ?? [];
  let isGoalReached = stored.targetReachedAt !== null;
  let lastSplits = { km: NO_SPLIT, mi: NO_SPLIT };

  const getStepLength = () => (isGoalReached ? undefined : stepLengths[stepEndSeconds.length]);
  const getStepStart = () => getProgressAt(log.samples, stepEndSeconds.at(-1) ?? 0);
  const getStepStartTime = () => getTimeAt(log.getTrack(), getStepStart().seconds * MS_PER_SECOND);

  function endStep(seconds: number) {
    stepEndSeconds = [...stepEndSeconds, Math.max(seconds, getStepStart().seconds)];
    isGoalReached = stepEndSeconds.length === stepLengths.length;
    const targetReachedAt = isGoalReached ? getStepStartTime() : null;
    onChange({ type: 'endStep', stepEndSeconds: [...stepEndSeconds], targetReachedAt });
  }

  function advanceSplits(meters: number) {
    const getLaterSplit = (units: Units) => {
      const split = getLastSplit(log.samples, meters, units);
      return split.count > lastSplits[units].count ? split : lastSplits[units];
    };
    lastSplits = { km: getLaterSplit('km'), mi: getLaterSplit('mi') };
  }

  advanceSplits(log.getTrack().distanceMeters);
  return {
    endStep,
    /** Returns the instant at which the step began, or the current segment if that is later. */
    getStepStartTime,

    advanceTo(now: Progress) {
      advanceSplits(now.meters);
      for (let length = getStepLength(); length; length = getStepLength()) {
        const endSeconds = getStepEndSeconds(log.samples, length, getStepStart(), now);
        if (endSeconds === null) {
          return;
        }
        endStep(endSeconds);
      }
    },

    isInTimedRecovery() {
      const step = workoutSteps[stepEndSeconds.length];
      return step?.role === 'recovery' && step.length.kind === 'time';
    },

    getMilestones: (): Milestones => ({
      lastSplits,
      stepIndex: stepEndSeconds.length,
      stepStart: getStepStart(),
      isGoalReached,
    }),
  };
}
