import { METERS_PER_UNIT } from '../runs/units';
import type { Units } from '../settings';
import { LONG_RUN_SHARES, MAX_MEAN_RUN_METERS, RACE_RULES } from './planRules';
import type { PlanChoices } from './racePlan';

/** From this many kilometres or miles a week, runs are multiples of 0.5 instead of 0.1. */
const COARSE_ROUNDING_WEEKLY_DISTANCE = 15;

/** The long run is at least this multiple of the week's mean run. */
const MIN_LONG_RUN_FACTOR = 1.2;

/** Keeps a quotient such as 49.999999 from being rounded down to 49. */
const ROUNDING_EPSILON = 1e-3;

function getLongRunShare({ weekdays }: PlanChoices): number {
  const share = LONG_RUN_SHARES[weekdays.length];
  if (share === undefined) {
    throw new RangeError(`weekdays must have 3 to 5 days, received ${weekdays.length}`);
  }
  return share;
}

/** Returns the weekly distance at which a plan stops growing. */
export function getMaxWeeklyMeters(choices: PlanChoices): number {
  const raceMeters = RACE_RULES[choices.race].maxLongRunMeters / getLongRunShare(choices);
  return Math.min(
    Math.max(raceMeters, choices.startingMeters),
    choices.weekdays.length * MAX_MEAN_RUN_METERS,
  );
}

/** Returns the unit of rounding for the runs of a week of `weeklyMeters`. */
export function getStepMeters(weeklyMeters: number, units: Units): number {
  const isCoarse = weeklyMeters >= COARSE_ROUNDING_WEEKLY_DISTANCE * METERS_PER_UNIT[units];
  return METERS_PER_UNIT[units] * (isCoarse ? 0.5 : 0.1);
}

export function countSteps(meters: number, stepMeters: number): number {
  return Math.floor(meters / stepMeters + ROUNDING_EPSILON);
}

/** Divides a week's distance among the running days, in whole steps. The keys are weekdays. */
export function divideWeek(
  choices: PlanChoices,
  weeklyMeters: number,
  stepMeters: number,
): Map<number, number> {
  const { race, weekdays, longRunWeekday } = choices;
  const longRunMeters = Math.max(
    Math.min(weeklyMeters * getLongRunShare(choices), RACE_RULES[race].maxLongRunMeters),
    (weeklyMeters / weekdays.length) * MIN_LONG_RUN_FACTOR,
  );
  const longStepCount = countSteps(longRunMeters, stepMeters);
  const otherStepCount = countSteps(weeklyMeters, stepMeters) - longStepCount;
  const otherWeekdays = weekdays.filter((weekday) => weekday !== longRunWeekday);
  const metersByWeekday = new Map([[longRunWeekday, longStepCount * stepMeters]]);
  for (const [index, weekday] of otherWeekdays.entries()) {
    // Adding the index spreads the remainder over the days, one step each.
    const stepCount = Math.floor((otherStepCount + index) / otherWeekdays.length);
    metersByWeekday.set(weekday, stepCount * stepMeters);
  }
  return metersByWeekday;
}
