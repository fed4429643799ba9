import { getPeriodRange, type DateRange, type LocalDate, type Period } from '../localDate';
import { listBucketStartDates } from '../periods';
import type { ExerciseCategory } from './exerciseCategory';

interface CategoryTotal extends Omit<ExerciseCategory, 'icon'> {
  minutes: number;
  count: number;
}

/** One category's total in one bucket: a day of a week or month, or a month of a year. */
export interface BucketTotal extends CategoryTotal {
  bucketStartDate: LocalDate;
}

export interface TrainingTotals {
  period: Period;
  range: DateRange;
  minutes: number;
  /** The categories that have an entry in `range`, by descending minutes. */
  categories: CategoryTotal[];
  /** Every bucket of `range`. `minutesByCategory` has the order of `categories`. */
  buckets: { startDate: LocalDate; minutesByCategory: number[] }[];
}

function sumByCategory(bucketTotals: readonly BucketTotal[]): CategoryTotal[] {
  const totalsById = new Map<string, CategoryTotal>();
  for (const { id, name, color, minutes, count } of bucketTotals) {
    const total = totalsById.get(id) ?? { id, name, color, minutes: 0, count: 0 };
    total.minutes += minutes;
    total.count += count;
    totalsById.set(id, total);
  }
  return [...totalsById.values()].sort((first, second) => second.minutes - first.minutes);
}

/** Summarizes the `bucketTotals` of the `period` that contains `date`. */
export function summarizeTraining(
  bucketTotals: readonly BucketTotal[],
  date: LocalDate,
  period: Period,
): TrainingTotals {
  const range = getPeriodRange(date, period);
  const categories = sumByCategory(bucketTotals);
  const minutesByKey = new Map(
    bucketTotals.map((total) => [`${total.bucketStartDate}/${total.id}`, total.minutes]),
  );
  return {
    period,
    range,
    categories,
    minutes: categories.reduce((sum, category) => sum + category.minutes, 0),
    buckets: listBucketStartDates(range, period).map((startDate) => ({
      startDate,
      minutesByCategory: categories.map(({ id }) => minutesByKey.get(`${startDate}/${id}`) ?? 0),
    })),
  };
}
