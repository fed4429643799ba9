import * as v from 'valibot';

import { createIntegerSchema } from '../fieldSchemas';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  fromEpochDay,
  getWeekday,
  getYear,
  MS_PER_DAY,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { getEarlierDate, getLaterDate } from './dateOrder';

/** Occurrences are created at most this many days after today. */
export const MAX_DAYS_AHEAD = 60;

const MAX_INTERVAL_DAYS = 365;
export const MONTHS_PER_YEAR = 12;

/** The `dayOfMonth` of a month's last day, since a shorter month uses its last day instead. */
export const LAST_DAY_OF_MONTH = 31;

/** The `weekOfMonth` of a weekday's last occurrence in a month, which may be its fourth. */
export const LAST_WEEK_OF_MONTH = 5;

/** A date after every other, as the end of an unbounded range. */
const MAX_DATE = '9998-12-31';

const MONDAY = 1;
const FRIDAY = 5;

export const intervalDaysSchema = createIntegerSchema(
  1,
  MAX_INTERVAL_DAYS,
  `Choose between 1 and ${MAX_INTERVAL_DAYS} days.`,
);

export const intervalMonthsSchema = createIntegerSchema(
  1,
  MONTHS_PER_YEAR,
  `Choose between 1 and ${MONTHS_PER_YEAR} months.`,
);

export const monthSchema = createIntegerSchema(1, MONTHS_PER_YEAR, 'Choose a month.');
export const dayOfMonthSchema = createIntegerSchema(1, LAST_DAY_OF_MONTH, 'Choose a day.');
export const weekOfMonthSchema = createIntegerSchema(1, LAST_WEEK_OF_MONTH, 'Choose a week.');

const weekdaySchema = createIntegerSchema(1, DAYS_PER_WEEK, 'Choose a day of the week.');

/** ISO weekdays (1 is Monday), sorted and without duplicates. */
export const weekdaysSchema = v.pipe(
  v.array(weekdaySchema),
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
  v.object({
    rule: v.literal('monthly'),
    intervalMonths: intervalMonthsSchema,
    dayOfMonth: dayOfMonthSchema,
  }),
  v.object({
    rule: v.literal('monthlyWeekday'),
    intervalMonths: intervalMonthsSchema,
    weekOfMonth: weekOfMonthSchema,
    weekday: weekdaySchema,
  }),
  v.object({ rule: v.literal('yearly'), month: monthSchema, dayOfMonth: dayOfMonthSchema }),
]);

export type Repeat = v.InferOutput<typeof repeatSchema>;

export type MonthlyRepeat = Extract<Repeat, { intervalMonths: number }>;

export interface Schedule {
  repeat: Repeat;
  /** No occurrence precedes this date, and an interval counts from the first one. */
  startDate: LocalDate;
  /** No occurrence follows this date. */
  endDate: LocalDate | null;
  /** The occurrences before this date are skipped. */
  skipUntil?: LocalDate | null;
}

/** Returns the remainder of a floored division, which is never negative. */
function getModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the number of months from January 1970 to the month of `date`. */
function toEpochMonth(date: LocalDate): number {
  return (getYear(date) - 1970) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function getMonthStart(epochMonth: number): LocalDate {
  return fromEpochDay(Date.UTC(1970, epochMonth) / MS_PER_DAY);
}

function findWeekday(weekday: number, fromDate: LocalDate): LocalDate {
  return addDays(fromDate, getModulo(weekday - getWeekday(fromDate), DAYS_PER_WEEK));
}

function getDateInMonth(repeat: MonthlyRepeat, epochMonth: number): LocalDate {
  const firstDate = getMonthStart(epochMonth);
  const lastDate = addDays(getMonthStart(epochMonth + 1), -1);
  if (repeat.rule === 'monthly') {
    return getEarlierDate(addDays(firstDate, repeat.dayOfMonth - 1), lastDate);
  }
  const weekStart = addDays(firstDate, (repeat.weekOfMonth - 1) * DAYS_PER_WEEK);
  const lastWeekStart = addDays(lastDate, 1 - DAYS_PER_WEEK);
  return findWeekday(repeat.weekday, getEarlierDate(weekStart, lastWeekStart));
}

function findMonthlyDate(repeat: MonthlyRepeat, anchorMonth: number, fromDate: LocalDate) {
  const fromMonth = toEpochMonth(fromDate);
  const epochMonth = fromMonth + getModulo(anchorMonth - fromMonth, repeat.intervalMonths);
  const date = getDateInMonth(repeat, epochMonth);
  return date >= fromDate ? date : getDateInMonth(repeat, epochMonth + repeat.intervalMonths);
}

/**
 * Returns the first date on or after `fromDate` that matches `repeat`. An interval counts from the
 * day or month of `anchorDate`, which may be on either side of `fromDate`.
 */
export function findCycleDate(
  repeat: Repeat,
  anchorDate: LocalDate,
  fromDate: LocalDate,
): LocalDate {
  switch (repeat.rule) {
    case 'daily':
      return fromDate;
    case 'weekdays':
      return getWeekday(fromDate) <= FRIDAY ? fromDate : findWeekday(MONDAY, fromDate);
    case 'weekly':
      return repeat.weekdays.map((day) => findWeekday(day, fromDate)).reduce(getEarlierDate);
    case 'everyN': {
      const dayCount = getModulo(countDaysBetween(fromDate, anchorDate), repeat.intervalDays);
      return addDays(fromDate, dayCount);
    }
    case 'monthly':
    case 'monthlyWeekday':
      return findMonthlyDate(repeat, toEpochMonth(anchorDate), fromDate);
    case 'yearly':
      return findMonthlyDate(
        { rule: 'monthly', intervalMonths: MONTHS_PER_YEAR, dayOfMonth: repeat.dayOfMonth },
        repeat.month - 1,
        fromDate,
      );
  }
}

/**
 * Returns the first date on or after `fromDate` that matches the rule, ignoring `endDate` and
 * `skipUntil`.
 */
export function findMatchingDate({ repeat, startDate }: Schedule, fromDate: LocalDate): LocalDate {
  const anchorDate =
    'intervalMonths' in repeat
      ? findCycleDate({ ...repeat, intervalMonths: 1 }, startDate, startDate)
      : startDate;
  return findCycleDate(repeat, anchorDate, getLaterDate(fromDate, startDate));
}

/** Returns the occurrence dates in `range`, at most `maxCount` of them. */
export function listOccurrenceDates(
  schedule: Schedule,
  range: DateRange,
  maxCount = Infinity,
): LocalDate[] {
  const lastDate = getEarlierDate(schedule.endDate ?? range.endDate, range.endDate);
  const dates: LocalDate[] = [];
  let fromDate = getLaterDate(schedule.skipUntil ?? range.startDate, range.startDate);
  while (fromDate <= lastDate && dates.length < maxCount) {
    const date = findMatchingDate(schedule, fromDate);
    if (date <= lastDate) {
      dates.push(date);
    }
    fromDate = addDays(date, 1);
  }
  return dates;
}

/** Returns the first `count` occurrence dates on or after `fromDate`; fewer if the schedule ends. */
export function listNextDates(schedule: Schedule, fromDate: LocalDate, count: number): LocalDate[] {
  return listOccurrenceDates(schedule, { startDate: fromDate, endDate: MAX_DATE }, count);
}

export function isOccurrenceDate(schedule: Schedule, date: LocalDate): boolean {
  return listOccurrenceDates(schedule, { startDate: date, endDate: date }).length > 0;
}

export function isDailyRepeat(repeat: Repeat): boolean {
  return (
    repeat.rule === 'daily' ||
    (repeat.rule === 'everyN' && repeat.intervalDays === 1) ||
    (repeat.rule === 'weekly' && repeat.weekdays.length === DAYS_PER_WEEK)
  );
}
