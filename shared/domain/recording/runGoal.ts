import * as v from 'valibot';

import { targetMetersSchema, targetSecondsSchema } from './target';
import {
  createIntervalWorkout,
  getWorkoutSteps,
  workoutSchema,
  type StepLength,
  type Workout,
} from './workout';

/** The last choices in Run Setup. Each mode keeps its own, so that changing modes loses none. */
export const runSetupSchema = v.object({
  mode: v.picklist(['open', 'target', 'time', 'workout']),
  targetMeters: targetMetersSchema,
  targetSeconds: targetSecondsSchema,
  workout: workoutSchema,
});

export type RunSetup = v.InferOutput<typeof runSetupSchema>;

export const DEFAULT_RUN_SETUP: RunSetup = {
  mode: 'open',
  targetMeters: 5000,
  targetSeconds: 1800,
  workout: createIntervalWorkout(4, { kind: 'distance', meters: 400 }),
};

export type RunGoal =
  | { mode: 'open' }
  | { mode: 'target'; targetMeters: number }
  | { mode: 'time'; targetSeconds: number }
  | { mode: 'workout'; workout: Workout };

/** A goal as it is stored. At most one field is set. */
export interface GoalFields {
  targetMeters: number | null;
  targetSeconds: number | null;
  workout: Workout | null;
}

export function toRunGoal({ targetMeters, targetSeconds, workout }: GoalFields): RunGoal {
  if (workout !== null) {
    return { mode: 'workout', workout };
  }
  if (targetSeconds !== null) {
    return { mode: 'time', targetSeconds };
  }
  return targetMeters === null ? { mode: 'open' } : { mode: 'target', targetMeters };
}

export function toGoalFields(goal: RunGoal): GoalFields {
  return {
    targetMeters: goal.mode === 'target' ? goal.targetMeters : null,
    targetSeconds: goal.mode === 'time' ? goal.targetSeconds : null,
    workout: goal.mode === 'workout' ? goal.workout : null,
  };
}

/** Returns the lengths of the steps that make up `goal`. A target is a single step. */
export function getStepLengths(goal: RunGoal): StepLength[] {
  switch (goal.mode) {
    case 'open':
      return [];
    case 'target':
      return [{ kind: 'distance', meters: goal.targetMeters }];
    case 'time':
      return [{ kind: 'time', seconds: goal.targetSeconds }];
    case 'workout':
      return getWorkoutSteps(goal.workout).map(({ length }) => length);
  }
}
