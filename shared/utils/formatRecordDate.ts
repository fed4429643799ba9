import type { Formatter } from '@/shared/domain/formatter';
import { countDaysBetween, type LocalDate } from '@/shared/domain/localDate';
import type { LocalDateTime } from '@/shared/domain/timeZone';

/** Names the date of a past record. After westward travel it can follow `today`, yet is not "Tomorrow". */
export function formatRecordDate(
  date: LocalDate,
  today: LocalDate,
  formatter: Formatter,
  style: 'long' | 'short' = 'long',
): string {
  return date > today
    ? formatter.formatDate(date, style)
    : formatter.formatRelativeDate(date, style);
}

const RECENT_DAY_NAMES = ['today', 'yesterday'];

/** Returns a part of a sentence: "yesterday at 21:40" or "on 18 Jan at 07:05". */
export function formatPastTime(
  { date, minuteOfDay }: LocalDateTime,
  today: LocalDate,
  formatter: Formatter,
  style: 'long' | 'dayMonthShort',
): string {
  const dayText =
    RECENT_DAY_NAMES[countDaysBetween(date, today)] ?? `on ${formatter.formatDate(date, style)}`;
  return `${dayText} at ${formatter.formatTime(minuteOfDay)}`;
}
