import { formatDuration, type Formatter } from '@/shared/domain/formatter';
import type { Run, RunFeeling, RunSource, RunTotals } from '@/shared/domain/runs/run';
import {
  formatPace,
  SHORT_UNITS,
  toShortDistance,
  toUnitDistance,
} from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';
import { getTimeOfDay, type TimeOfDay } from '@/shared/domain/timeOfDay';
import { applyUtcOffset } from '@/shared/domain/timeZone';

export const SOURCE_NAMES: Record<RunSource, string> = {
  phone: 'Phone',
  watch: 'Watch',
  file: 'Imported',
  manual: 'Treadmill',
};

export const FEELING_NAMES: Record<RunFeeling, string> = {
  hard: 'Hard',
  okay: 'Okay',
  good: 'Good',
  great: 'Great',
};

const TIME_NAMES: Record<TimeOfDay, string> = {
  morning: 'Morning',
  day: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

/** The values of a run as every screen and the share image show them, without their units. */
export function formatRunFigures(run: RunTotals, units: Units, formatter: Formatter) {
  return {
    distance: formatter.formatNumber(toUnitDistance(run.distanceMeters, units), 2),
    duration: formatDuration(run.movingSeconds),
    pace: formatPace(run.movingSeconds, run.distanceMeters, units),
  };
}

/** Returns text such as "3.42 km in 17:27", with a no-break space before the unit. */
export function describeTotals(totals: RunTotals, units: Units, formatter: Formatter): string {
  const { distance, duration } = formatRunFigures(totals, units, formatter);
  return `${distance}\u00A0${units} in ${duration}`;
}

export function getClimbFigure(gainMeters: number, units: Units, formatter: Formatter) {
  const value = formatter.formatNumber(toShortDistance(gainMeters, units));
  return { label: 'Climb', value, unit: SHORT_UNITS[units] };
}

/** Rounds to one decimal, which is left out if it is zero. */
export function formatRoundedNumber(value: number, formatter: Formatter): string {
  return formatter.formatNumber(value, Math.round(10 * value) % 10 === 0 ? 0 : 1);
}

/** Returns "30 km" or "13.4 km" for a `distance` in `units`. */
export function formatTotalDistance(distance: number, units: Units, formatter: Formatter): string {
  return `${formatRoundedNumber(distance, formatter)} ${units}`;
}

/** Compares a best with the one before it, if there is one. */
export function formatImprovement(seconds: number, previousSeconds?: number | null): string {
  if (previousSeconds === undefined || previousSeconds === null) {
    return 'your first';
  }
  const gainSeconds = Math.round(previousSeconds) - Math.round(seconds);
  return gainSeconds > 0 ? `${formatDuration(gainSeconds)} faster` : 'a split second faster';
}

function getStartMinute(run: Run): number {
  return applyUtcOffset(run.startedAt, run.utcOffsetMinutes).minuteOfDay;
}

export function getRunTimeOfDay(run: Run): TimeOfDay {
  return getTimeOfDay(getStartMinute(run));
}

export function getRunTitle(run: Run): string {
  const qualifier = run.source === 'manual' ? 'Treadmill' : TIME_NAMES[getRunTimeOfDay(run)];
  return run.name ?? `${qualifier} ${run.runType}`;
}

/** Returns null for a run that was typed in, which has only a date. */
export function formatRunStartTime(run: Run, formatter: Formatter): string | null {
  return run.source === 'manual' ? null : formatter.formatTime(getStartMinute(run));
}

/** Returns the start where the run was recorded. */
export function formatRunStart(run: Run, formatter: Formatter): string {
  const dateText = formatter.formatDate(run.date, 'long');
  const timeText = formatRunStartTime(run, formatter);
  return timeText === null ? dateText : `${dateText}, ${timeText}`;
}
