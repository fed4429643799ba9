import { getProgressAt, type Progress, type Timeline } from '@/shared/domain/runs/timeline';

import { getWorkoutSteps, type Workout, type WorkoutStep } from './workout';

export interface MeasuredStep extends Progress {
  step: WorkoutStep;
}

export interface MeasuredWorkout {
  workout: Workout;
  steps: MeasuredStep[];
}

/** Measures the steps that began within `timeline`. An End or a trim cuts the last one short. */
export function measureWorkout(
  workout: Workout,
  stepEndSeconds: readonly number[],
  { samples, movingSeconds }: Timeline,
): MeasuredWorkout {
  const steps = getWorkoutSteps(workout).flatMap((step, index) => {
    const startSeconds = index === 0 ? 0 : (stepEndSeconds[index - 1] ?? Infinity);
    if (Math.round(startSeconds) >= movingSeconds) {
      return [];
    }
    const start = getProgressAt(samples, startSeconds);
    const end = getProgressAt(samples, Math.min(stepEndSeconds[index] ?? Infinity, movingSeconds));
    return { step, meters: end.meters - start.meters, seconds: end.seconds - start.seconds };
  });
  return { workout, steps };
}
