import {
  addDays,
  DAYS_PER_WEEK,
  getPeriodRange,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { listOccurrenceDates } from './repeat';
import type { Series } from './series';

export const HEAT_MAP_WEEK_COUNT = 14;
export const RATE_DAY_COUNT = 30;

/** `due` is today's open occurrence. A `skipped` one was deleted, or fell in a break. */
export type DayOutcome = 'done' | 'missed' | 'skipped' | 'due';

/** Returns whole weeks that end with the current one, which stops at `today`. */
export function getHeatMapRange(today: LocalDate): DateRange {
  const firstWeekDate = addDays(today, (1 - HEAT_MAP_WEEK_COUNT) * DAYS_PER_WEEK);
  return { startDate: getPeriodRange(firstWeekDate, 'week').startDate, endDate: today };
}

/** Returns the dates in `range` on which a break kept the series from occurring. */
export function listSkippedDates({ versions }: Series, range: DateRange): LocalDate[] {
  return versions.flatMap(({ schedule: { skipUntil, ...schedule } }) =>
    skipUntil ? listOccurrenceDates(schedule, range).filter((date) => date < skipUntil) : [],
  );
}

/** `doneFlags` has "1" for each day that was done and "0" for each miss, oldest first. */
export function countStreaks(doneFlags: string) {
  const streakCounts = doneFlags.split('0').map((streak) => streak.length);
  return { streakCount: streakCounts.at(-1) ?? 0, bestStreakCount: Math.max(...streakCounts) };
}

/** Returns the share of the last 30 days' occurrences that were done, or null without any. */
export function getCompletionRate(
  outcomes: Record<LocalDate, DayOutcome>,
  today: LocalDate,
): number | null {
  const startDate = addDays(today, 1 - RATE_DAY_COUNT);
  const countDays = (expected: DayOutcome) =>
    Object.entries(outcomes).filter(([date, outcome]) => date >= startDate && outcome === expected)
      .length;
  const totalCount = countDays('done') + countDays('missed');
  return totalCount > 0 ? countDays('done') / totalCount : null;
}
