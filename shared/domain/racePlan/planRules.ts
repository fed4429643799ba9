import type { Race } from './racePlan';

// The numbers behind a plan. docs/race-plan.md explains them.

/** A runner below this weekly distance starts from it, with run-walk intervals. */
export const FLOOR_WEEKLY_METERS = 6000;

/** Leaves room for rounding below the limit of 10%. */
export const WEEKLY_GROWTH_FACTOR = 1.09;

export const LIGHT_WEEK_INTERVAL = 4;
export const LIGHT_WEEK_FACTOR = 0.8;

/** Caps the weekly distance of a runner with few running days. */
export const MAX_MEAN_RUN_METERS = 22_000;

export const MIN_RUN_METERS = 800;

/** The days before the race that have only easy runs. The last of them has none. */
export const EASY_DAY_COUNT_BEFORE_RACE = 6;

export const MIN_PLAN_DAY_COUNT = 21;
export const MAX_PLAN_DAY_COUNT = 365;

/** The long run's fraction of the week, by the number of running days. */
export const LONG_RUN_SHARES: Partial<Record<number, number>> = { 3: 0.5, 4: 0.46, 5: 0.42 };

interface RaceRules {
  /** A plan whose longest run stays below this does not prepare for the race. */
  minLongRunMeters: number;
  /** The weekly distance stops growing when the long run reaches this. */
  maxLongRunMeters: number;
  /** Scales the runs of the six days before the race, the seven before those, and so on. */
  taperFactors: readonly number[];
  fastStepMeters: number;
}

export const RACE_RULES: Record<Race, RaceRules> = {
  fiveK: {
    minLongRunMeters: 4000,
    maxLongRunMeters: 8000,
    taperFactors: [0.7],
    fastStepMeters: 400,
  },
  tenK: {
    minLongRunMeters: 8000,
    maxLongRunMeters: 14_000,
    taperFactors: [0.6],
    fastStepMeters: 600,
  },
  halfMarathon: {
    minLongRunMeters: 14_000,
    maxLongRunMeters: 19_000,
    taperFactors: [0.55, 0.75],
    fastStepMeters: 800,
  },
  marathon: {
    minLongRunMeters: 26_000,
    maxLongRunMeters: 32_000,
    taperFactors: [0.45, 0.6, 0.8],
    fastStepMeters: 1000,
  },
};
