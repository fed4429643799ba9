import * as v from 'valibot';

import { createIntegerSchema } from '@/shared/domain/fieldSchemas';

const STEP_METERS_RANGE = { min: 50, max: 50_000 };
const STEP_SECONDS_RANGE = { min: 10, max: 7200 };
export const MAX_REPEAT_COUNT = 50;

const stepLengthSchema = v.variant('kind', [
  v.object({
    kind: v.literal('distance'),
    meters: createIntegerSchema(
      STEP_METERS_RANGE.min,
      STEP_METERS_RANGE.max,
      'Choose a step between 50 m and 50 km.',
    ),
  }),
  v.object({
    kind: v.literal('time'),
    seconds: createIntegerSchema(
      STEP_SECONDS_RANGE.min,
      STEP_SECONDS_RANGE.max,
      'Choose a step between 10 seconds and 2 hours.',
    ),
  }),
]);

export const workoutSchema = v.object({
  /** `runWalk` calls the work step Run and the recovery Walk. */
  style: v.picklist(['intervals', 'runWalk']),
  warmUp: v.nullable(stepLengthSchema),
  work: stepLengthSchema,
  recovery: stepLengthSchema,
  repeatCount: createIntegerSchema(
    1,
    MAX_REPEAT_COUNT,
    `Choose between 1 and ${MAX_REPEAT_COUNT} repeats.`,
  ),
  coolDown: v.nullable(stepLengthSchema),
});

export type StepLength = v.InferOutput<typeof stepLengthSchema>;
export type Workout = v.InferOutput<typeof workoutSchema>;
export type StepRole = 'warmUp' | 'work' | 'recovery' | 'coolDown';

export interface WorkoutStep {
  role: StepRole;
  length: StepLength;
  /** Counts from 1. Null for the warm-up and the cool-down. */
  repeatNumber: number | null;
}

/** Each step's pace as a multiple of the runner's easy pace. */
const PACE_FACTORS: Record<Workout['style'], Record<StepRole, number>> = {
  intervals: { warmUp: 1, work: 0.8, recovery: 1.25, coolDown: 1 },
  runWalk: { warmUp: 1.6, work: 1, recovery: 1.6, coolDown: 1.6 },
};

/** The easy pace that estimates use when the runner's own is unknown. */
const DEFAULT_PACE_SECONDS_PER_KM = 360;

export function createIntervalWorkout(repeatCount: number, work: StepLength): Workout {
  return {
    style: 'intervals',
    warmUp: { kind: 'time', seconds: 600 },
    work,
    recovery: { kind: 'time', seconds: 90 },
    repeatCount,
    coolDown: { kind: 'time', seconds: 600 },
  };
}

/** Returns the steps in order. No recovery follows the last repeat. */
export function getWorkoutSteps(workout: Workout): WorkoutStep[] {
  const { warmUp, work, recovery, repeatCount, coolDown } = workout;
  const steps: WorkoutStep[] = [];
  if (warmUp) {
    steps.push({ role: 'warmUp', length: warmUp, repeatNumber: null });
  }
  for (let repeatNumber = 1; repeatNumber <= repeatCount; repeatNumber += 1) {
    steps.push({ role: 'work', length: work, repeatNumber });
    if (repeatNumber < repeatCount) {
      steps.push({ role: 'recovery', length: recovery, repeatNumber });
    }
  }
  if (coolDown) {
    steps.push({ role: 'coolDown', length: coolDown, repeatNumber: null });
  }
  return steps;
}

/** Returns the likely distance and duration of `step` for a runner with that easy pace. */
export function estimateStep(
  { style }: Workout,
  { role, length }: WorkoutStep,
  paceSecondsPerKm = DEFAULT_PACE_SECONDS_PER_KM,
) {
  const secondsPerMeter = (paceSecondsPerKm * PACE_FACTORS[style][role]) / 1000;
  return length.kind === 'distance'
    ? { meters: length.meters, seconds: length.meters * secondsPerMeter }
    : { meters: length.seconds / secondsPerMeter, seconds: length.seconds };
}

/** Returns the likely distance and duration of `workout` for a runner with that easy pace. */
export function estimateWorkout(workout: Workout, paceSecondsPerKm = DEFAULT_PACE_SECONDS_PER_KM) {
  const estimates = getWorkoutSteps(workout).map((step) =>
    estimateStep(workout, step, paceSecondsPerKm),
  );
  return {
    meters: estimates.reduce((sum, { meters }) => sum + meters, 0),
    seconds: estimates.reduce((sum, { seconds }) => sum + seconds, 0),
  };
}
