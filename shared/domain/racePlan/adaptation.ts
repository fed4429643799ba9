import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../localDate';
import { EASY_DAY_COUNT_BEFORE_RACE } from './planRules';
import { getWeekNumber, isInRange, sumMeters } from './planWeeks';
import {
  isHardRun,
  MAX_STARTING_METERS,
  type PlanRun,
  type RacePlan,
  type ScheduledRun,
} from './racePlan';

const MIN_BUSY_TASK_COUNT = 6;
const MAX_FREE_TASK_COUNT = 2;

/** A week counts as missed if less than this fraction of its planned distance was run. */
const MISSED_WEEK_FRACTION = 1 / 3;

const VOLUME_WEEK_COUNT = 4;
export const VOLUME_DAY_COUNT = VOLUME_WEEK_COUNT * DAYS_PER_WEEK;

/** The distance that was really run on one date. */
export interface DayDistance {
  date: LocalDate;
  meters: number;
}

export interface MoveSuggestion {
  run: PlanRun;
  toDate: LocalDate;
  /** The other one-off tasks on the run's date, and on `toDate`. */
  busyTaskCount: number;
  freeTaskCount: number;
}

/** Returns true if the plan may still change or remove the run. */
export function isAdjustable({ isCompleted, isEdited }: PlanRun): boolean {
  return !isCompleted && !isEdited;
}

/** Returns the runs at the dates that their tasks have now, without those moved to Someday. */
export function toCurrentDates(runs: readonly PlanRun[]): PlanRun[] {
  return runs.flatMap((run) => (run.dueDate === null ? [] : [{ ...run, date: run.dueDate }]));
}

/** Returns true if `run` shares a day with one of `otherRuns`, or both are hard and adjacent. */
function hasConflict(run: ScheduledRun, otherRuns: readonly ScheduledRun[]): boolean {
  return otherRuns.some((other) => {
    const dayCount = Math.abs(countDaysBetween(run.date, other.date));
    return dayCount === 0 || (dayCount === 1 && isHardRun(run) && isHardRun(other));
  });
}

/** Returns the `runs` of a rebuild that neither replace nor conflict with one of `keptRuns`. */
export function omitConflicts(
  runs: readonly ScheduledRun[],
  keptRuns: readonly PlanRun[],
): ScheduledRun[] {
  const currentRuns = toCurrentDates(keptRuns);
  return runs.filter((run) => {
    const isRace = run.kind === 'race';
    const isReplaced = keptRuns.some(
      (kept) => kept.date === run.date && (kept.kind === 'race') === isRace,
    );
    return !isReplaced && (isRace || !hasConflict(run, currentRuns));
  });
}

/**
 * Returns the first long or hard run on a busy day that can move to a free day next to it.
 * `taskCounts` has the one-off tasks of each date, without the plan's own.
 */
export function findMoveSuggestion(
  plan: RacePlan,
  runs: readonly PlanRun[],
  taskCounts: ReadonlyMap<LocalDate, number>,
  today: LocalDate,
): MoveSuggestion | null {
  const countTasks = (date: LocalDate) => taskCounts.get(date) ?? 0;
  const currentRuns = toCurrentDates(runs);

  function canMove(run: PlanRun, date: LocalDate) {
    const otherRuns = currentRuns.filter(({ taskId }) => taskId !== run.taskId);
    return (
      countTasks(date) <= MAX_FREE_TASK_COUNT &&
      date >= today &&
      date >= plan.resumeDate &&
      // Another week's distance could exceed its limit.
      getWeekNumber(plan.startDate, date) === getWeekNumber(plan.startDate, run.date) &&
      countDaysBetween(date, plan.raceDate) > EASY_DAY_COUNT_BEFORE_RACE &&
      !hasConflict({ ...run, date }, otherRuns)
    );
  }

  for (const run of currentRuns) {
    const busyTaskCount = countTasks(run.date);
    const isMovable = isHardRun(run) && run.kind !== 'race' && isAdjustable(run);
    if (isMovable && run.date >= today && busyTaskCount >= MIN_BUSY_TASK_COUNT) {
      const toDate = [addDays(run.date, -1), addDays(run.date, 1)].find((date) =>
        canMove(run, date),
      );
      if (toDate) {
        return { run, toDate, busyTaskCount, freeTaskCount: countTasks(toDate) };
      }
    }
  }
  return null;
}

/**
 * Returns `dayDistances` with the planned distance of each run that was checked off by hand, on a
 * day without a recording.
 */
export function addCheckedRuns(
  dayDistances: readonly DayDistance[],
  runs: readonly PlanRun[],
): DayDistance[] {
  const checkedRuns = toCurrentDates(runs).filter(
    (run) => run.isCheckedByHand && !dayDistances.some(({ date }) => date === run.date),
  );
  return [...dayDistances, ...checkedRuns];
}

/** Returns true if the runner did little or nothing of the seven days before `today`. */
export function hasMissedWeek(
  plan: RacePlan,
  runs: readonly PlanRun[],
  dayDistances: readonly DayDistance[],
  today: LocalDate,
): boolean {
  const range = { startDate: addDays(today, -DAYS_PER_WEEK), endDate: addDays(today, -1) };
  if (range.startDate < plan.reviewedDate || today >= plan.raceDate) {
    return false;
  }
  const plannedRuns = toCurrentDates(runs).filter(({ date }) => isInRange(date, range));
  // A completed run counts as planned, also if its recording is shorter or missing.
  const doneMeters = Math.max(
    sumMeters(dayDistances.filter(({ date }) => isInRange(date, range))),
    sumMeters(plannedRuns.filter(({ isCompleted }) => isCompleted)),
  );
  return doneMeters < MISSED_WEEK_FRACTION * sumMeters(plannedRuns);
}

/**
 * Returns the mean weekly distance of the four weeks before `date`. Days before the start of
 * `plan` count at its starting distance, which may include runs that were never recorded.
 */
export function getRecentWeeklyMeters(
  dayDistances: readonly DayDistance[],
  date: LocalDate,
  plan: RacePlan | null,
): number {
  const windowStartDate = addDays(date, -VOLUME_DAY_COUNT);
  const assumedDayCount = plan ? Math.max(0, countDaysBetween(windowStartDate, plan.startDate)) : 0;
  const assumedMeters = (assumedDayCount * (plan?.startingMeters ?? 0)) / DAYS_PER_WEEK;
  const range = {
    startDate: addDays(windowStartDate, assumedDayCount),
    endDate: addDays(date, -1),
  };
  const recordedMeters = sumMeters(dayDistances.filter((day) => isInRange(day.date, range)));
  const meanMeters = Math.round((assumedMeters + recordedMeters) / VOLUME_WEEK_COUNT);
  return Math.min(meanMeters, MAX_STARTING_METERS);
}
