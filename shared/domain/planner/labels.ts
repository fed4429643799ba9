import type { Formatter } from '../formatter';
import { addDays } from '../localDate';
import { toUnitDistance } from '../runs/units';
import type { Units } from '../settings';
import type { Repeat } from './repeat';
import type { Priority, TaskSummary } from './task';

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

/** Returns "Run", "5 km", "Meditation" or the training category; null without an activity. */
export function describeActivity(
  { activity, categoryName }: Pick<TaskSummary, 'activity' | 'categoryName'>,
  units: Units,
  formatter: Formatter,
): string | null {
  if (activity?.kind === 'run') {
    return activity.distanceMeters === null
      ? 'Run'
      : `${formatTaskDistance(activity.distanceMeters, units, formatter)} ${units}`;
  }
  return activity?.kind === 'meditation' ? 'Meditation' : categoryName;
}
