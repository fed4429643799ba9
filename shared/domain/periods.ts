import { addPeriods, listDates, type DateRange, type LocalDate, type Period } from './localDate';

/** A period that totals are shown for. */
export type TotalsPeriod = Period | 'allTime';

/** The span of one bar in the chart of each period. */
export const BUCKET_UNITS = { week: 'day', month: 'day', year: 'month', allTime: 'year' } as const;

/** Returns the first date of each bar of `period` within `range`, which starts at a bar's start. */
export function listBucketStartDates(range: DateRange, period: TotalsPeriod): LocalDate[] {
  const unit = BUCKET_UNITS[period];
  if (unit === 'day') {
    return listDates(range);
  }
  const dates: LocalDate[] = [];
  for (let date = range.startDate; date <= range.endDate; date = addPeriods(date, 1, unit)) {
    dates.push(date);
  }
  return dates;
}
