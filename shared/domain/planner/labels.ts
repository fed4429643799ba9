import type { Formatter } from '../formatter';
import { addDays, type LocalDate } from '../localDate';
import type { RunGoal } from '../recording/runGoal';
import { describeSeconds, describeWorkout } from '../recording/workoutText';
import { toUnitDistance } from '../runs/units';
import type { Units } from '../settings';
import { LAST_DAY_OF_MONTH, type MonthlyRepeat, type Repeat } from './repeat';
import { getActivityGoal, type Priority, type TaskSummary } from './task';

const REFERENCE_SUNDAY = '2023-12-31';
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];
const WEEK_NAMES = ['first', 'second', 'third', 'fourth', 'last'];

export const PRIORITY_LABELS: Record<Priority, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
  none: 'None',
};

/** Returns the localized name of an ISO weekday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' | 'weekdayNarrow',
  formatter: Formatter,
): string {
  return formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** Returns "Today", "Sat 23 Jan", or "Someday" for an undated task. */
export function formatDueDate(dueDate: LocalDate | null, formatter: Formatter): string {
  return dueDate === null ? 'Someday' : formatter.formatRelativeDate(dueDate, 'short');
}

function formatOrdinal(dayOfMonth: number): string {
  const isTeen = dayOfMonth > 10 && dayOfMonth < 20;
  return `${dayOfMonth}${(isTeen ? undefined : ORDINAL_SUFFIXES[dayOfMonth % 10]) ?? 'th'}`;
}

/** Returns "the 1st", "the last day" or "the first Monday". */
export function describeMonthlyDay(repeat: MonthlyRepeat, formatter: Formatter): string {
  if (repeat.rule === 'monthlyWeekday') {
    const weekdayName = formatWeekday(repeat.weekday, 'weekday', formatter);
    return `the ${WEEK_NAMES[repeat.weekOfMonth - 1]} ${weekdayName}`;
  }
  const isLastDay = repeat.dayOfMonth === LAST_DAY_OF_MONTH;
  return isLastDay ? 'the last day' : `the ${formatOrdinal(repeat.dayOfMonth)}`;
}

/** Returns a label such as "Daily", "Every Mon, Thu", "Every 3 days" or "Monthly on the 1st". */
export function describeRepeat(repeat: Repeat, formatter: Formatter): string {
  switch (repeat.rule) {
    case 'daily':
      return 'Daily';
    case 'weekdays':
      return 'Weekdays';
    case 'weekly': {
      const names = repeat.weekdays.map((day) => formatWeekday(day, 'weekdayShort', formatter));
      return `Every ${names.join(', ')}`;
    }
    case 'everyN':
      return repeat.intervalDays === 1 ? 'Every day' : `Every ${repeat.intervalDays} days`;
    case 'monthly':
    case 'monthlyWeekday': {
      const { intervalMonths } = repeat;
      const interval = intervalMonths === 1 ? 'Monthly' : `Every ${intervalMonths} months`;
      return `${interval} on ${describeMonthlyDay(repeat, formatter)}`;
    }
    case 'yearly':
      return 'Yearly';
  }
}

/** Returns a task's distance in `units` with at most one decimal, such as "5" or "21.1". */
export function formatTaskDistance(meters: number, units: Units, formatter: Formatter): string {
  const distance = Math.round(toUnitDistance(meters, units) * 10) / 10;
  return formatter.formatNumber(distance, Number.isInteger(distance) ? 0 : 1);
}

function describeRunGoal(goal: RunGoal, units: Units, formatter: Formatter): string {
  switch (goal.mode) {
    case 'open':
      return 'Run';
    case 'target':
      return `${formatTaskDistance(goal.targetMeters, units, formatter)} ${units}`;
    case 'time':
      return describeSeconds(goal.targetSeconds, formatter);
    case 'workout':
      return describeWorkout(goal.workout, units, formatter);
  }
}

/** Returns "Run", "5 km", "6 × 800 m", "Meditation" or the training category, or null for none. */
export function describeActivity(
  { activity, categoryName }: Pick<TaskSummary, 'activity' | 'categoryName'>,
  units: Units,
  formatter: Formatter,
): string | null {
  if (activity?.kind === 'run') {
    return describeRunGoal(getActivityGoal(activity), units, formatter);
  }
  if (activity?.kind === 'meditation') {
    return activity.minutes ? `${formatter.formatNumber(activity.minutes)} min` : 'Meditation';
  }
  return categoryName;
}
