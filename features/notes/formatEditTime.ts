import type { Formatter } from '@/shared/domain/formatter';
import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@/shared/domain/localDate';
import type { LocalDateTime } from '@/shared/domain/timeZone';

/** Returns the time for an edit made today, the weekday within the last week, and else the date. */
export function formatEditTime(
  { date, minuteOfDay }: LocalDateTime,
  today: LocalDate,
  formatter: Formatter,
): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) {
    return formatter.formatTime(minuteOfDay);
  }
  const isRecent = ageDays > 0 && ageDays < DAYS_PER_WEEK;
  return formatter.formatRelativeDate(date, isRecent ? 'weekdayShort' : 'dayMonthShort');
}
