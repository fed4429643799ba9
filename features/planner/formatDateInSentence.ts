import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';
import { formatDueDate } from '@/shared/domain/planner/labels';

/** Returns "today", "tomorrow" or "yesterday" in lower case, and otherwise "Sat 23 Jan" or "Someday". */
export function formatDateInSentence(date: LocalDate | null, formatter: Formatter): string {
  const text = formatDueDate(date, formatter);
  return date === null || text === formatter.formatDate(date, 'short') ? text : text.toLowerCase();
}
