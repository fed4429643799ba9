import * as v from 'valibot';

import type { Clock } from '@/shared/types/clock';

import { localDateSchema, minuteOfDaySchema } from './fieldSchemas';
import { MS_PER_MINUTE, type LocalDate } from './localDate';
import {
  applyUtcOffset,
  getUtcOffsetMinutes,
  toInstant,
  toLocalDateTime,
  type LocalDateTime,
} from './timeZone';

/** When a record started, and the UTC offset of the location where it was recorded. */
export interface RecordTime {
  instant: number;
  utcOffsetMinutes: number;
}

/** Returns the reading of `storedTime`, or else the current time on `date`, at the latest today. */
export function getInitialDateTime(
  clock: Clock,
  storedTime: RecordTime | null,
  date?: LocalDate,
): LocalDateTime {
  if (storedTime) {
    return applyUtcOffset(storedTime.instant, storedTime.utcOffsetMinutes);
  }
  const now = toLocalDateTime(clock.getTime(), clock.getTimeZone());
  return date !== undefined && date < now.date ? { ...now, date } : now;
}

/**
 * Converts a form's wall clock reading. An edit within the date of `storedTime` keeps the stored
 * offset, so that travel does not move the record; any other reading is in `timeZone`.
 */
export function resolveRecordTime(
  dateTime: LocalDateTime,
  timeZone: string,
  storedTime: RecordTime | null,
): RecordTime {
  if (storedTime) {
    const { instant, utcOffsetMinutes } = storedTime;
    const { date, minuteOfDay } = applyUtcOffset(instant, utcOffsetMinutes);
    if (date === dateTime.date) {
      const shiftMs = (dateTime.minuteOfDay - minuteOfDay) * MS_PER_MINUTE;
      return { instant: instant + shiftMs, utcOffsetMinutes };
    }
  }
  const instant = toInstant(dateTime, timeZone);
  return { instant, utcOffsetMinutes: getUtcOffsetMinutes(instant, timeZone) };
}

/** Rejects a reading before the epoch, and one in the future unless it is the unchanged `storedTime`. */
export function createPastDateTimeSchema(clock: Clock, storedTime: RecordTime | null) {
  function getInstant(dateTime: LocalDateTime) {
    return resolveRecordTime(dateTime, clock.getTimeZone(), storedTime).instant;
  }
  function isPast(dateTime: LocalDateTime) {
    const instant = getInstant(dateTime);
    return instant <= clock.getTime() || instant === storedTime?.instant;
  }
  return v.config(
    v.pipe(
      v.object({
        date: localDateSchema,
        minuteOfDay: minuteOfDaySchema,
      }),
      v.check((dateTime) => getInstant(dateTime) >= 0, 'Choose a date after 1970.'),
      v.check(isPast, 'That’s in the future. Choose an earlier date or time.'),
    ),
    // getInstant requires a valid date.
    { abortPipeEarly: true },
  );
}
