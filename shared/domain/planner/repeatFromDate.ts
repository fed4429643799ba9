import { DAYS_PER_WEEK, getDayOfMonth, getWeekday, type LocalDate } from '../localDate';
import {
  findCycleDate,
  LAST_DAY_OF_MONTH,
  LAST_WEEK_OF_MONTH,
  type MonthlyRepeat,
  type Repeat,
} from './repeat';

const DEFAULT_INTERVAL_DAYS = 2;

/** Returns the form of `rule` that falls on `date`. */
export function createRepeat(rule: Repeat['rule'], date: LocalDate): Repeat {
  const dayOfMonth = getDayOfMonth(date);
  const weekday = getWeekday(date);
  switch (rule) {
    case 'daily':
    case 'weekdays':
      return { rule };
    case 'weekly':
      return { rule, weekdays: [weekday] };
    case 'everyN':
      return { rule, intervalDays: DEFAULT_INTERVAL_DAYS };
    case 'monthly':
      return { rule, intervalMonths: 1, dayOfMonth };
    case 'monthlyWeekday':
      return {
        rule,
        intervalMonths: 1,
        weekOfMonth: Math.ceil(dayOfMonth / DAYS_PER_WEEK),
        weekday,
      };
    case 'yearly':
      return { rule, month: Number(date.slice(5, 7)), dayOfMonth };
  }
}

/** Returns the monthly rules to offer for `date`: its date, its weekday, and the last of each. */
export function listMonthlyRepeats(date: LocalDate, intervalMonths: number): MonthlyRepeat[] {
  const dayOfMonth = getDayOfMonth(date);
  const byWeekday = { rule: 'monthlyWeekday', intervalMonths, weekday: getWeekday(date) } as const;
  return [
    { rule: 'monthly', intervalMonths, dayOfMonth },
    { ...byWeekday, weekOfMonth: Math.ceil(dayOfMonth / DAYS_PER_WEEK) },
    { ...byWeekday, weekOfMonth: LAST_WEEK_OF_MONTH },
    { rule: 'monthly', intervalMonths, dayOfMonth: LAST_DAY_OF_MONTH },
  ];
}

/** True if `repeat` names a day of a month, which the editor takes from the due date. */
export function isDateBasedRepeat(repeat: Repeat): boolean {
  return repeat.rule === 'yearly' || 'intervalMonths' in repeat;
}

/**
 * Returns `repeat` after its occurrence moved from `oldDate` to `newDate`: weekly on Thursday
 * becomes weekly on Friday. A rule that names no day, or already falls on `newDate`, stays.
 */
export function moveRepeat(repeat: Repeat, oldDate: LocalDate, newDate: LocalDate): Repeat {
  if (findCycleDate(repeat, newDate, newDate) === newDate) {
    return repeat;
  }
  if (repeat.rule === 'weekly' && repeat.weekdays.length > 1) {
    const otherWeekdays = repeat.weekdays.filter((weekday) => weekday !== getWeekday(oldDate));
    return { ...repeat, weekdays: [...otherWeekdays, getWeekday(newDate)].sort((a, b) => a - b) };
  }
  const movedRepeat = createRepeat(repeat.rule, newDate);
  return 'intervalMonths' in repeat && 'intervalMonths' in movedRepeat
    ? { ...movedRepeat, intervalMonths: repeat.intervalMonths }
    : movedRepeat;
}
