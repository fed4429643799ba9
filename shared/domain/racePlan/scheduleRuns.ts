import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  type LocalDate,
} from '../localDate';
import type { Units } from '../settings';
import { omitConflicts, toCurrentDates } from './adaptation';
import {
  EASY_DAY_COUNT_BEFORE_RACE,
  FLOOR_WEEKLY_METERS,
  LIGHT_WEEK_FACTOR,
  LIGHT_WEEK_INTERVAL,
  MIN_RUN_METERS,
  RACE_RULES,
  WEEKLY_GROWTH_FACTOR,
} from './planRules';
import { listPlanWeeks, sumMeters, sumTrainingMeters, type PlanWeek } from './planWeeks';
import { createFastWorkout, createRunWalkWorkout } from './planWorkouts';
import { getRaceMeters, type PlanChoices, type PlanRun, type ScheduledRun } from './racePlan';
import { countSteps, divideWeek, getMaxWeeklyMeters, getStepMeters } from './weeklyDistances';

export interface ScheduleRequest extends PlanChoices {
  /** Week 1 contains this date. */
  startDate: LocalDate;
  /** The first date that may have a run. */
  resumeDate: LocalDate;
  /** Distances are round numbers in these units. */
  units: Units;
}

interface TrainingWeek extends PlanWeek {
  /** Counts from 0 at `resumeDate`. */
  weekIndex: number;
  /** The distance before a light week or the taper reduces it. */
  fullMeters: number;
}

function isLightWeek({ weekNumber }: PlanWeek): boolean {
  return weekNumber % LIGHT_WEEK_INTERVAL === 0;
}

function getTaperFactor({ race, raceDate }: PlanChoices, date: LocalDate): number {
  const weeksBeforeRace = Math.floor(countDaysBetween(date, raceDate) / DAYS_PER_WEEK);
  return RACE_RULES[race].taperFactors[weeksBeforeRace] ?? 1;
}

/** Returns the running day farthest from the long run, or null if all others are next to it. */
function findIntervalWeekday({ weekdays, longRunWeekday }: PlanChoices): number | null {
  function countDaysFromLongRun(weekday: number) {
    const dayCount = Math.abs(weekday - longRunWeekday);
    return Math.min(dayCount, DAYS_PER_WEEK - dayCount);
  }
  const maxDayCount = Math.max(...weekdays.map(countDaysFromLongRun));
  const weekday = weekdays.find((day) => countDaysFromLongRun(day) === maxDayCount);
  return maxDayCount > 1 ? (weekday ?? null) : null;
}

function createRun(
  request: ScheduleRequest,
  week: TrainingWeek,
  date: LocalDate,
  meters: number,
): ScheduledRun {
  const isBeginner = request.startingMeters < FLOOR_WEEKLY_METERS;
  const runWalk = isBeginner ? createRunWalkWorkout(meters, week.weekIndex) : null;
  if (runWalk) {
    return { date, meters, kind: 'runWalk', workout: runWalk };
  }
  const weekday = getWeekday(date);
  const mayBeHard = countDaysBetween(date, request.raceDate) > EASY_DAY_COUNT_BEFORE_RACE;
  if (mayBeHard && weekday === request.longRunWeekday) {
    return { date, meters, kind: 'long', workout: null };
  }
  const hasIntervals = mayBeHard && !isLightWeek(week) && weekday === findIntervalWeekday(request);
  const workout = hasIntervals
    ? createFastWorkout(meters, RACE_RULES[request.race].fastStepMeters)
    : null;
  return { date, meters, kind: workout ? 'intervals' : 'easy', workout };
}

/** Returns the run of `date`, rounded down, or none if that is too short to be worth a task. */
function createRoundedRun(
  request: ScheduleRequest,
  week: TrainingWeek,
  date: LocalDate,
  exactMeters: number,
): ScheduledRun[] {
  const stepMeters = getStepMeters(week.fullMeters, request.units);
  const meters = Math.round(countSteps(exactMeters, stepMeters) * stepMeters);
  return meters < MIN_RUN_METERS ? [] : [createRun(request, week, date, meters)];
}

/** Returns the runs from Monday to Sunday, also those before `resumeDate`. */
function scheduleWholeWeek(request: ScheduleRequest, week: TrainingWeek): ScheduledRun[] {
  const stepMeters = getStepMeters(week.fullMeters, request.units);
  const metersByWeekday = divideWeek(request, week.fullMeters, stepMeters);
  const weekFactor = isLightWeek(week) ? LIGHT_WEEK_FACTOR : 1;
  return listDates(week)
    .filter((date) => countDaysBetween(date, request.raceDate) > 1)
    .flatMap((date) => {
      const fullMeters = metersByWeekday.get(getWeekday(date)) ?? 0;
      const reducedMeters = fullMeters * weekFactor * getTaperFactor(request, date);
      return createRoundedRun(request, week, date, reducedMeters);
    });
}

/** Shortens the week's new runs until they and its `keptRuns` together are no longer than the week. */
function scheduleWeek(request: ScheduleRequest, week: TrainingWeek, keptRuns: readonly PlanRun[]) {
  const wholeWeekRuns = scheduleWholeWeek(request, week);
  const maxMeters = sumMeters(wholeWeekRuns);
  const keptMeters = Math.min(maxMeters, sumTrainingMeters(toCurrentDates(keptRuns), week));
  const newRuns = omitConflicts(
    wholeWeekRuns.filter(({ date }) => date >= request.resumeDate),
    keptRuns,
  );
  const factor = (maxMeters - keptMeters) / sumMeters(newRuns);
  const runs =
    factor < 1
      ? newRuns.flatMap(({ date, meters }) =>
          createRoundedRun(request, week, date, meters * factor),
        )
      : newRuns;
  return { runs, weekMeters: keptMeters + sumMeters(runs) };
}

/**
 * Returns the new runs from `resumeDate` to the race, in date order. In a rebuild they are planned
 * around `keptRuns`, which are done or still to come.
 */
export function scheduleRuns(
  request: ScheduleRequest,
  keptRuns: readonly PlanRun[] = [],
): ScheduledRun[] {
  const { race, raceDate, resumeDate, startingMeters } = request;
  const maxWeeklyMeters = getMaxWeeklyMeters(request);
  const weeks = listPlanWeeks(request, []).filter(({ endDate }) => endDate >= resumeDate);
  const runs: ScheduledRun[] = [];
  let fullMeters = Math.min(Math.max(startingMeters, FLOOR_WEEKLY_METERS), maxWeeklyMeters);
  let highestWeekMeters = 0;
  for (const [weekIndex, week] of weeks.entries()) {
    const isTapering = week.endDate >= raceDate || getTaperFactor(request, week.endDate) < 1;
    if (!isLightWeek(week) && !isTapering) {
      const grownMeters = Math.min(highestWeekMeters * WEEKLY_GROWTH_FACTOR, maxWeeklyMeters);
      fullMeters = Math.max(fullMeters, grownMeters);
    }
    const scheduledWeek = scheduleWeek(request, { ...week, weekIndex, fullMeters }, keptRuns);
    highestWeekMeters = Math.max(highestWeekMeters, scheduledWeek.weekMeters);
    runs.push(...scheduledWeek.runs);
  }
  runs.push({ date: raceDate, kind: 'race', meters: getRaceMeters(race), workout: null });
  return omitConflicts(runs, keptRuns);
}
