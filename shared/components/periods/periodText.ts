import type { Formatter } from '@/shared/domain/formatter';
import {
  getDayOfMonth,
  getWeekday,
  type DateRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import type { TotalsPeriod } from '@/shared/domain/periods';

const MONDAY = 1;

function formatYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function formatPeriodTitle(
  period: TotalsPeriod,
  range: DateRange,
  formatter: Formatter,
): string {
  switch (period) {
    case 'week':
      return formatter.formatDateRange(range);
    case 'month':
      return formatter.formatDate(range.startDate, 'monthYear');
    case 'year':
      return formatYear(range.startDate);
    case 'allTime':
      return `Since ${formatYear(range.startDate)}`;
  }
}

/** Returns the axis label and the full name of the bar of `period` that starts on `date`. */
export function formatBucket(
  period: TotalsPeriod,
  date: LocalDate,
  formatter: Formatter,
): { label: string; name: string } {
  switch (period) {
    case 'week':
      return {
        label: formatter.formatDate(date, 'weekdayNarrow'),
        name: formatter.formatDate(date, 'weekday'),
      };
    case 'month':
      return {
        label: getWeekday(date) === MONDAY ? formatter.formatNumber(getDayOfMonth(date)) : '',
        name: formatter.formatDate(date, 'dayMonth'),
      };
    case 'year':
      return {
        label: formatter.formatDate(date, 'monthNarrow'),
        name: formatter.formatDate(date, 'monthYear'),
      };
    case 'allTime':
      return { label: `’${date.slice(2, 4)}`, name: formatYear(date) };
  }
}
