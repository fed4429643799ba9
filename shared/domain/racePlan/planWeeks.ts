import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getPeriodRange,
  type DateRange,
  type LocalDate,
} from '../localDate';
import type { ScheduledRun } from './racePlan';

export interface PlanWeek extends DateRange {
  /** Counts from 1. */
  weekNumber: number;
  /** Without the race. */
  plannedMeters: number;
}

/** Returns the number of the Monday-to-Sunday week of `date`. The week of `startDate` is 1. */
export function getWeekNumber(startDate: LocalDate, date: LocalDate): number {
  const firstMonday = getPeriodRange(startDate, 'week').startDate;
  return Math.floor(countDaysBetween(firstMonday, date) / DAYS_PER_WEEK) + 1;
}

export function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function sumMeters(items: readonly { meters: number }[]): number {
  return items.reduce((sum, { meters }) => sum + meters, 0);
}

/** Returns the distance of the `runs` within `range`, without the race. */
export function sumTrainingMeters(runs: readonly ScheduledRun[], range: DateRange): number {
  return sumMeters(runs.filter(({ date, kind }) => kind !== 'race' && isInRange(date, range)));
}

/** Returns every week from `startDate` to `raceDate`, with the distance that `runs` plan in it. */
export function listPlanWeeks(
  { startDate, raceDate }: { startDate: LocalDate; raceDate: LocalDate },
  runs: readonly ScheduledRun[],
): PlanWeek[] {
  return Array.from({ length: getWeekNumber(startDate, raceDate) }, (_, index) => {
    const range = getPeriodRange(addDays(startDate, index * DAYS_PER_WEEK), 'week');
    return { ...range, weekNumber: index + 1, plannedMeters: sumTrainingMeters(runs, range) };
  });
}
