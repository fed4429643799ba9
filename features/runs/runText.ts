import { formatDuration, type Formatter } from '@/shared/domain/formatter';
import type { Run, RunSource, RunTotals } from '@/shared/domain/runs/run';
import { formatPace, toUnitDistance } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';
import { getTimeOfDay, type TimeOfDay } from '@/shared/domain/timeOfDay';
import { applyUtcOffset } from '@/shared/domain/timeZone';

export const SOURCE_NAMES: Record<RunSource, string> = {
  phone: 'Phone',
  watch: 'Watch',
  file: 'Imported',
  manual: 'Treadmill',
};

const TITLES: Record<TimeOfDay, string> = {
  morning: 'Morning run',
  day: 'Afternoon run',
  evening: 'Evening run',
  night: 'Night run',
};

/** The values of a run as every screen and the share image show them, without their units. */
export function formatRunFigures(run: RunTotals, units: Units, formatter: Formatter) {
  return {
    distance: formatter.formatNumber(toUnitDistance(run.distanceMeters, units), 2),
    duration: formatDuration(run.movingSeconds),
    pace: formatPace(run.movingSeconds, run.distanceMeters, units),
  };
}

function getStartMinute(run: Run): number {
  return applyUtcOffset(run.startedAt, run.utcOffsetMinutes).minuteOfDay;
}

export function getRunTimeOfDay(run: Run): TimeOfDay {
  return getTimeOfDay(getStartMinute(run));
}

export function getRunTitle(run: Run): string {
  return run.source === 'manual' ? 'Treadmill run' : TITLES[getRunTimeOfDay(run)];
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
