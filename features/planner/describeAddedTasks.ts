import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';

import { formatDateInSentence } from './formatDateInSentence';

/** Returns a message such as "Added to tomorrow" or "Added 3 tasks: 1 to Someday". */
export function describeAddedTasks(
  dueDates: readonly (LocalDate | null)[],
  selectedDate: LocalDate,
  formatter: Formatter,
): string {
  const formatDay = (date: LocalDate | null) => formatDateInSentence(date, formatter);
  const [firstDate = selectedDate] = dueDates;
  const subject = dueDates.length === 1 ? '' : ` ${formatter.formatCount(dueDates.length, 'task')}`;
  if (dueDates.every((date) => date === firstDate)) {
    return `Added${subject} to ${formatDay(firstDate)}`;
  }
  const otherDates = [...new Set(dueDates)].filter((date) => date !== selectedDate);
  const parts = otherDates.map((date) => {
    const count = dueDates.filter((other) => other === date).length;
    return `${formatter.formatNumber(count)} to ${formatDay(date)}`;
  });
  return `Added${subject}: ${parts.join(', ')}`;
}
