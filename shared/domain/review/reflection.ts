import type { Formatter } from '@/shared/domain/formatter';
import type { DateRange } from '@/shared/domain/localDate';

/** A UUID that ends in the week's start date, so the week finds its note whatever the title becomes. */
export function getReflectionNoteId({ startDate }: DateRange): string {
  return `00000000-0000-4000-8000-0000${startDate.replaceAll('-', '')}`;
}

export function formatReflectionTitle(week: DateRange, formatter: Formatter): string {
  return `Reflection, ${formatter.formatDateRange(week)}`;
}
