import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';
import type { DayProgress } from '@/shared/domain/planner/task';

type Counts = Omit<DayProgress, 'date'>;

export function describeProgress({ doneCount, totalCount }: Counts): string {
  return `${doneCount} of ${totalCount} done`;
}

/** Returns the accessible label of a day in the week strip or the calendar. */
export function describeDay(date: LocalDate, counts: Counts | undefined, formatter: Formatter) {
  const dateText = formatter.formatDate(date, 'long');
  return counts ? `${dateText}, ${describeProgress(counts)}` : dateText;
}
