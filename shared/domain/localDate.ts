import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { padWithZeros } from '@/shared/utils/digits';

dayjs.extend(utc);

/** A calendar date as `YYYY-MM-DD`. String comparison orders dates chronologically. */
export type LocalDate = string;

/** An inclusive range of calendar dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type Period = 'week' | 'month' | 'year';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  // Listing a series' dates calls this hundreds of times, and toISOString is several times slower.
  const date = new Date(epochDay * MS_PER_DAY);
  const year = padWithZeros(date.getUTCFullYear(), 4);
  const month = padWithZeros(date.getUTCMonth() + 1, 2);
  const day = padWithZeros(date.getUTCDate(), 2);
  return `${year}-${month}-${day}`;
}

export function isLocalDate(text: string): boolean {
  const epochDay = toEpochDay(text);
  return (
    text.length === DATE_FORMAT.length &&
    Number.isInteger(epochDay) &&
    fromEpochDay(epochDay) === text
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function addPeriods(date: LocalDate, periodCount: number, period: Period): LocalDate {
  return dayjs.utc(date).add(periodCount, period).format(DATE_FORMAT);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(-2));
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns the week (Monday to Sunday, in every locale), month or year that contains `date`. */
export function getPeriodRange(date: LocalDate, period: Period): DateRange {
  if (period === 'week') {
    const startDate = addDays(date, 1 - getWeekday(date));
    return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
  }
  const day = dayjs.utc(date);
  return {
    startDate: day.startOf(period).format(DATE_FORMAT),
    endDate: day.endOf(period).format(DATE_FORMAT),
  };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
