import type { Formatter } from '../formatter';
import { addDays } from '../localDate';
import type { RunGoal } from '../recording/runGoal';
import { describeSeconds, describeWorkout } from '../recording/workoutText';
import { toUnitDistance } from '../runs/units';
import type { Units } from '../settings';
import type { Repeat } from './repeat';
import { getActivityGoal, type Priority, type TaskSummary } from './task';

const REFERENCE_SUNDAY = '2023-12-31';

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

/** Returns "Daily", "Weekdays", "Every Mon, Thu" or "Every 3 days". */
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
  return activity?.kind === 'meditation' ? 'Meditation' : categoryName;
}
