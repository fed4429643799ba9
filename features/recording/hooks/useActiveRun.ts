import { useStore } from 'zustand';

import { useNow, useServices } from '@/features/core';
import { getLiveTotals, type ActiveRun } from '@/shared/domain/recording/activeRun';
import { getWorkoutSteps, type Workout, type WorkoutStep } from '@/shared/domain/recording/workout';
import type { RunTotals } from '@/shared/domain/runs/run';

// The run's seconds are out of phase with the clock's, so a 1 s tick would skip or repeat some.
const TICK_INTERVAL_MS = 250;

/**
 * Returns `selectValue` of the active run, or undefined without one. The component renders again
 * only when that value changes, so it must be a primitive or a stable part of the run.
 */
export function useActiveRun<Value>(selectValue: (run: ActiveRun) => Value): Value | undefined {
  return useStore(useServices().recorder.activeRun, (run) => (run ? selectValue(run) : undefined));
}

/** Changes at every fix and tick, so call it in the smallest component that displays the totals. */
export function useLiveTotals(): RunTotals {
  const now = useNow(TICK_INTERVAL_MS);
  return {
    distanceMeters: useActiveRun((run) => run.track.distanceMeters) ?? 0,
    movingSeconds: useActiveRun((run) => getLiveTotals(run, now).movingSeconds) ?? 0,
  };
}

export interface CurrentStep {
  workout: Workout;
  step: WorkoutStep;
  stepIndex: number;
}

/** Returns null unless a workout is in progress. */
export function useCurrentStep(): CurrentStep | null {
  const goal = useActiveRun((run) => run.goal);
  const stepIndex = useActiveRun((run) => run.stepIndex) ?? 0;
  const step = goal?.mode === 'workout' && getWorkoutSteps(goal.workout)[stepIndex];
  return step ? { workout: goal.workout, step, stepIndex } : null;
}
