import type { PlannedDay } from '@/repositories/review/planning';
import type { Formatter } from '@/shared/domain/formatter';
import {
  addDays,
  getPeriodRange,
  getWeekday,
  type DateRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import { getLaterDate } from '@/shared/domain/planner/dateOrder';

/** A day is full from this many tasks, if it also stands out from the week's mean. */
const FULL_DAY_TASK_COUNT = 6;
const FULL_DAY_FACTOR = 1.5;

/** Returns the week to plan after reviewing `week`. It is never one that has ended. */
export function getWeekAhead(week: DateRange, today: LocalDate): DateRange {
  return getPeriodRange(getLaterDate(addDays(week.endDate, 1), today), 'week');
}

/** Returns the weekday of `dueDate` in `weekAhead`, or today if that day has passed. */
export function getPostponedDate(
  dueDate: LocalDate,
  weekAhead: DateRange,
  today: LocalDate,
): LocalDate {
  return getLaterDate(addDays(weekAhead.startDate, getWeekday(dueDate) - 1), today);
}

function describeDays(days: readonly PlannedDay[], state: string, formatter: Formatter) {
  const names = days.map(({ date }) => formatter.formatDate(date, 'weekday'));
  if (names.length > 2) {
    return [`${formatter.formatCount(names.length, 'day')} are ${state}`];
  }
  return names.length > 0
    ? [`${names.join(' and ')} ${names.length > 1 ? 'are' : 'is'} ${state}`]
    : [];
}

/** Returns a sentence such as "Thursday is full, and Saturday is free." */
export function describeLoad(days: readonly PlannedDay[], formatter: Formatter): string {
  const taskCount = days.reduce((sum, { tasks }) => sum + tasks.length, 0);
  if (taskCount === 0) {
    return 'The whole week is free.';
  }
  const fullCount = Math.max(FULL_DAY_TASK_COUNT, (FULL_DAY_FACTOR * taskCount) / days.length);
  const clauses = [
    ...describeDays(
      days.filter(({ tasks }) => tasks.length >= fullCount),
      'full',
      formatter,
    ),
    ...describeDays(
      days.filter(({ tasks }) => tasks.length === 0),
      'free',
      formatter,
    ),
  ];
  return clauses.length > 0
    ? `${clauses.join(', and ')}.`
    : `${formatter.formatCount(taskCount, 'task')}, and no day stands out.`;
}
