import * as v from 'valibot';

import { createIntegerSchema, idSchema, localDateSchema } from '../fieldSchemas';
import type { LocalDate } from '../localDate';
import { weekdaysSchema } from '../planner/repeat';
import { workoutSchema } from '../recording/workout';
import { NAMED_DISTANCES } from '../runs/distances';

/** Shortest first. */
export const RACES = ['fiveK', 'tenK', 'halfMarathon', 'marathon'] as const;

export type Race = (typeof RACES)[number];

export const RACE_NAMES: Record<Race, string> = {
  fiveK: '5K',
  tenK: '10K',
  halfMarathon: 'Half marathon',
  marathon: 'Marathon',
};

/** For a control with little room. */
export const SHORT_RACE_NAMES: Record<Race, string> = { ...RACE_NAMES, halfMarathon: 'Half' };

const RUNNING_DAY_COUNT_RANGE = { min: 3, max: 5 };
export const MAX_STARTING_METERS = 250_000;

const RUNNING_DAYS_MESSAGE = 'Choose 3 to 5 days.';

/** What the runner chooses. */
export const planChoicesSchema = v.object({
  race: v.picklist(RACES),
  raceDate: localDateSchema,
  weekdays: v.pipe(
    weekdaysSchema,
    v.check(
      ({ length }) =>
        length >= RUNNING_DAY_COUNT_RANGE.min && length <= RUNNING_DAY_COUNT_RANGE.max,
      RUNNING_DAYS_MESSAGE,
    ),
  ),
  longRunWeekday: createIntegerSchema(1, 7, 'Choose a day for the long run.'),
  lifeAreaId: v.nullable(idSchema),
  /** The weekly distance that the runner is used to. */
  startingMeters: createIntegerSchema(
    0,
    MAX_STARTING_METERS,
    'Enter how far you run in a week, up to 250 km or 155 mi.',
  ),
});

export type PlanChoices = v.InferOutput<typeof planChoicesSchema>;

export const racePlanSchema = v.object({
  id: idSchema,
  ...planChoicesSchema.entries,
  /** Week 1 contains this date. A rebuild from a later date keeps it, and `startingMeters`. */
  startDate: localDateSchema,
  /** The first date of the latest build: `startDate`, or the day on which a rebuild resumes. */
  resumeDate: localDateSchema,
  /** Missed runs before this date no longer prompt a rebuild. */
  reviewedDate: localDateSchema,
});

export type RacePlan = v.InferOutput<typeof racePlanSchema>;

const scheduledRunSchema = v.object({
  date: localDateSchema,
  kind: v.picklist(['easy', 'runWalk', 'intervals', 'long', 'race']),
  /** For a workout with timed steps, an estimate. */
  meters: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  workout: v.nullable(workoutSchema),
});

export type ScheduledRun = v.InferOutput<typeof scheduledRunSchema>;

/** Links a task to the plan, and keeps what the plan wrote into it. */
export const planRunSchema = v.object({
  taskId: idSchema,
  planId: idSchema,
  ...scheduledRunSchema.entries,
});

/** A stored run with the present state of its task, whose distance it has. */
export interface PlanRun extends ScheduledRun {
  taskId: string;
  /** Differs from `date` if the user moved the task. Null for Someday. */
  dueDate: LocalDate | null;
  isCompleted: boolean;
  /** True if it is completed, and no saved run completed it. */
  isCheckedByHand: boolean;
  isEdited: boolean;
}

const RUN_TITLES = {
  easy: 'Easy run',
  runWalk: 'Run and walk',
  intervals: 'Intervals',
  long: 'Long run',
};

export function getPlanRunTitle({ kind }: ScheduledRun, race: Race): string {
  return kind === 'race' ? `Race day: ${RACE_NAMES[race]}` : RUN_TITLES[kind];
}

export function getRaceMeters(race: Race): number {
  return Math.round(NAMED_DISTANCES[race]);
}

export function isHardRun({ kind }: ScheduledRun): boolean {
  return kind === 'intervals' || kind === 'long' || kind === 'race';
}
