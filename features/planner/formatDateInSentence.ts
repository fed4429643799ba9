import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';

/** Returns "today", "tomorrow" or "yesterday" in lower case, and any other date as "Sat 23 Jan". */
export function formatDateInSentence(date: LocalDate, formatter: Formatter): string {
  const text = formatter.formatRelativeDate(date, 'short');
  return text === formatter.formatDate(date, 'short') ? text : text.toLowerCase();
}
