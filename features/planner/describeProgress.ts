import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';
import type { DayProgress } from '@/shared/domain/planner/task';

type Counts = Pick<DayProgress, 'doneCount' | 'totalCount'>;

export function describeProgress({ doneCount, totalCount }: Counts): string {
  return `${doneCount} of ${totalCount} done`;
}

/** Returns the accessible label of a day in the week strip or the calendar. */
export function describeDay(
  date: LocalDate,
  progress: DayProgress | undefined,
  formatter: Formatter,
  isPlanned = false,
): string {
  return [
    formatter.formatDate(date, 'long'),
    progress && describeProgress(progress),
    progress && progress.movedCount > 0 && `${progress.movedCount} moved`,
    isPlanned && 'has tasks',
  ]
    .filter(Boolean)
    .join(', ');
}
