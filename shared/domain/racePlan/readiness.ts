import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../localDate';
import { MAX_PLAN_DAY_COUNT, MIN_PLAN_DAY_COUNT, RACE_RULES } from './planRules';
import { RACES, type Race } from './racePlan';
import { scheduleRuns, type ScheduleRequest } from './scheduleRuns';

export interface PlanRequest extends ScheduleRequest {
  isRebuild: boolean;
  /** For a rebuild, the longest recent run. It counts toward the race's longest run. Otherwise 0. */
  longestRunMeters: number;
}

/** What would make a plan possible. Each is null if it does not help. */
export interface PlanAlternatives {
  shorterRace: Race | null;
  laterDate: LocalDate | null;
}

export function isTooFar({ resumeDate, raceDate }: PlanRequest): boolean {
  return countDaysBetween(resumeDate, raceDate) > MAX_PLAN_DAY_COUNT;
}

/** Returns true if the runner can reach the race's longest run by its date within the rules. */
export function canPrepare(request: PlanRequest): boolean {
  const { race, raceDate, startDate, resumeDate, longestRunMeters } = request;
  if (raceDate < resumeDate || countDaysBetween(startDate, raceDate) < MIN_PLAN_DAY_COUNT) {
    return false;
  }
  const { minLongRunMeters } = RACE_RULES[race];
  return (
    longestRunMeters >= minLongRunMeters ||
    scheduleRuns(request).some(({ kind, meters }) => kind !== 'race' && meters >= minLongRunMeters)
  );
}

/** Returns the first date from `raceDate` on, in whole weeks, that leaves enough time. */
function findReachableDate(request: PlanRequest): LocalDate | null {
  let candidate = request;
  while (!isTooFar(candidate)) {
    if (canPrepare(candidate)) {
      return candidate.raceDate;
    }
    candidate = { ...candidate, raceDate: addDays(candidate.raceDate, DAYS_PER_WEEK) };
  }
  return null;
}

export function findAlternatives(request: PlanRequest): PlanAlternatives {
  const shorterRaces = RACES.slice(0, RACES.indexOf(request.race));
  return {
    shorterRace: shorterRaces.findLast((race) => canPrepare({ ...request, race })) ?? null,
    laterDate: findReachableDate(request),
  };
}
