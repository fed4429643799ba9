import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';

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
