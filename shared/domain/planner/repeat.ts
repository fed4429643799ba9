import * as v from 'valibot';

import { createIntegerSchema } from '../fieldSchemas';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { getEarlierDate, getLaterDate } from './dateOrder';

/** Occurrences are created at most this many days after today. */
export const MAX_DAYS_AHEAD = 60;

const MAX_INTERVAL_DAYS = 365;

const FRIDAY = 5;

export const intervalDaysSchema = createIntegerSchema(
  1,
  MAX_INTERVAL_DAYS,
  `Choose between 1 and ${MAX_INTERVAL_DAYS} days.`,
);

/** ISO weekdays (1 is Monday), sorted and without duplicates. */
export const weekdaysSchema = v.pipe(
  v.array(createIntegerSchema(1, DAYS_PER_WEEK, 'Choose a day of the week.')),
  v.transform((weekdays) => [...new Set(weekdays)].sort((a, b) => a - b)),
);

export const repeatSchema = v.variant('rule', [
  v.object({ rule: v.literal('daily') }),
  v.object({ rule: v.literal('weekdays') }),
  v.object({
    rule: v.literal('weekly'),
    weekdays: v.pipe(weekdaysSchema, v.nonEmpty('Choose at least one day.')),
  }),
  v.object({ rule: v.literal('everyN'), intervalDays: intervalDaysSchema }),
]);

export type Repeat = v.InferOutput<typeof repeatSchema>;

export interface Schedule {
  repeat: Repeat;
  /** No occurrence precedes this date, and an `everyN` rule counts from it. */
  startDate: LocalDate;
  /** No occurrence follows this date. */
  endDate: LocalDate | null;
}

function countDaysToOccurrence({ repeat, startDate }: Schedule, date: LocalDate): number {
  switch (repeat.rule) {
    case 'daily':
      return 0;
    case 'weekdays':
      return getWeekday(date) <= FRIDAY ? 0 : DAYS_PER_WEEK + 1 - getWeekday(date);
    case 'weekly': {
      const offset = DAYS_PER_WEEK - getWeekday(date);
      return Math.min(...repeat.weekdays.map((weekday) => (weekday + offset) % DAYS_PER_WEEK));
    }
    case 'everyN': {
      const remainder = countDaysBetween(startDate, date) % repeat.intervalDays;
      return remainder === 0 ? 0 : repeat.intervalDays - remainder;
    }
  }
}

/** Returns the first date on or after `fromDate` that matches the rule, ignoring `endDate`. */
export function findMatchingDate(schedule: Schedule, fromDate: LocalDate): LocalDate {
  const date = getLaterDate(fromDate, schedule.startDate);
  return addDays(date, countDaysToOccurrence(schedule, date));
}

/** Returns the occurrence dates in `range`, at most `maxCount` of them. */
export function listOccurrenceDates(
  schedule: Schedule,
  range: DateRange,
  maxCount = Infinity,
): LocalDate[] {
  const lastDate = getEarlierDate(schedule.endDate ?? range.endDate, range.endDate);
  const dates: LocalDate[] = [];
  let date = findMatchingDate(schedule, range.startDate);
  while (date <= lastDate && dates.length < maxCount) {
    dates.push(date);
    date = findMatchingDate(schedule, addDays(date, 1));
  }
  return dates;
}

/** Returns the first `count` occurrence dates on or after `fromDate`; fewer if the schedule ends. */
export function listNextDates(schedule: Schedule, fromDate: LocalDate, count: number): LocalDate[] {
  const startDate = findMatchingDate(schedule, fromDate);
  const endDate = addDays(startDate, count * MAX_INTERVAL_DAYS);
  return listOccurrenceDates(schedule, { startDate, endDate }, count);
}
