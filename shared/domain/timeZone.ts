import type { Clock } from '@/shared/types/clock';

import { fromEpochDay, MS_PER_DAY, MS_PER_MINUTE, toEpochDay, type LocalDate } from './localDate';

export interface LocalDateTime {
  date: LocalDate;
  /** Minutes since local midnight, 0 to 1439. */
  minuteOfDay: number;
}

// Hermes caches the system time zone for the life of the process, so the local getters of `Date`
// are wrong after travel. Every conversion passes an explicit `timeZone` to `Intl` instead.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

/** A phone without a named zone reports `GMT+08:00` (Android) or `GMT+0800` (iOS). */
const FIXED_OFFSET_ZONE = /^(?:GMT|UTC)?([+-])(\d{1,2}):?(\d{2})?$/;

/** Returns the minutes by which `timeZone` is ahead of UTC at `instant`. */
export function getUtcOffsetMinutes(instant: number, timeZone: string): number {
  // Intl throws a RangeError for such a zone.
  const [, sign, hours, minutes = 0] = FIXED_OFFSET_ZONE.exec(timeZone) ?? [];
  if (sign) {
    const offsetMinutes = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
  }
  // Hermes only approximates formatToParts on iOS, so this parses the en-US `M/D/YYYY, HH:mm`.
  const fields = getWallClockFormat(timeZone).format(instant).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // On Android, Hermes requests hours from 1 to 24 even for `h23`.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MS_PER_MINUTE - Math.floor(instant / MS_PER_MINUTE);
}

/** Returns the wall clock reading at `instant` for a stored UTC offset. */
export function applyUtcOffset(instant: number, utcOffsetMinutes: number): LocalDateTime {
  const wallClockMs = instant + utcOffsetMinutes * MS_PER_MINUTE;
  const epochDay = Math.floor(wallClockMs / MS_PER_DAY);
  return {
    date: fromEpochDay(epochDay),
    minuteOfDay: Math.floor((wallClockMs - epochDay * MS_PER_DAY) / MS_PER_MINUTE),
  };
}

export function toLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  return applyUtcOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

/**
 * Returns the instant of a wall clock reading in `timeZone`. A reading that a daylight saving
 * change repeats resolves to its first instant; one that it skips moves forward by the change.
 */
export function toInstant({ date, minuteOfDay }: LocalDateTime, timeZone: string): number {
  const wallClockMs = toEpochDay(date) * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  const offsetBefore = getUtcOffsetMinutes(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallClockMs + MS_PER_DAY, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMinutes(wallClockMs - offset * MS_PER_MINUTE, timeZone) === offset,
  );
  return wallClockMs - (validOffset ?? offsetBefore) * MS_PER_MINUTE;
}

export function getToday(clock: Clock): LocalDate {
  return toLocalDateTime(clock.getTime(), clock.getTimeZone()).date;
}
