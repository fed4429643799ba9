import { createIntervalWorkout, estimateWorkout, type Workout } from '../recording/workout';

const MIN_FAST_REPEAT_COUNT = 3;
const MAX_FAST_REPEAT_COUNT = 8;
const MAX_RUN_WALK_REPEAT_COUNT = 20;
const MAX_RUN_WALK_COOL_DOWN_MINUTES = 15;

/** The length of a beginner's running step, week by week. Continuous running follows. */
const RUN_WALK_SECONDS = [60, 90, 120, 180, 240, 300];

function toTimeStep(seconds: number) {
  return { kind: 'time', seconds } as const;
}

/** Returns the last of `getCandidate(0)` to `getCandidate(lastIndex)` that is at most `meters` long. */
function findLongestWorkout(
  meters: number,
  lastIndex: number,
  getCandidate: (index: number) => Workout,
): Workout | undefined {
  return Array.from({ length: lastIndex + 1 }, (_, index) => getCandidate(index)).findLast(
    (workout) => estimateWorkout(workout).meters <= meters,
  );
}

/** Returns intervals of about `meters` in all, or null if too few repeats fit. */
export function createFastWorkout(meters: number, fastStepMeters: number): Workout | null {
  const work = { kind: 'distance', meters: fastStepMeters } as const;
  const workout = findLongestWorkout(
    meters,
    MAX_FAST_REPEAT_COUNT - MIN_FAST_REPEAT_COUNT,
    (index) => createIntervalWorkout(MIN_FAST_REPEAT_COUNT + index, work),
  );
  if (!workout) {
    return null;
  }
  // The warm-up and the cool-down take up the rest, from 10 to 45 minutes each.
  const lengthened = findLongestWorkout(meters, 35, (index) => {
    const step = toTimeStep((10 + index) * 60);
    return { ...workout, warmUp: step, coolDown: step };
  });
  return lengthened ?? workout;
}

/** Returns a beginner's workout of about `meters`, or null after the run-walk weeks or if none fits. */
export function createRunWalkWorkout(meters: number, weekIndex: number): Workout | null {
  const runSeconds = RUN_WALK_SECONDS[weekIndex];
  if (runSeconds === undefined) {
    return null;
  }
  const createCandidate = (index: number): Workout => ({
    style: 'runWalk',
    warmUp: toTimeStep(180),
    work: toTimeStep(runSeconds),
    recovery: toTimeStep(60),
    repeatCount: index + 1,
    coolDown: null,
  });
  const workout = findLongestWorkout(meters, MAX_RUN_WALK_REPEAT_COUNT - 1, createCandidate);
  if (!workout) {
    return null;
  }
  // A walk takes up the rest, so that the first week of continuous running is no sudden increase.
  const lengthened = findLongestWorkout(meters, MAX_RUN_WALK_COOL_DOWN_MINUTES - 1, (index) => ({
    ...workout,
    coolDown: toTimeStep((index + 1) * 60),
  }));
  return lengthened ?? workout;
}
