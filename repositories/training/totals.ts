import { defineQuery } from '@/repositories/defineQuery';
import { getPeriodRange, type LocalDate, type Period } from '@/shared/domain/localDate';
import {
  summarizeTraining,
  type BucketTotal,
  type TrainingTotals,
} from '@/shared/domain/training/trainingTotals';

import type { Reader } from '../database';
import { ENTRIES_WITH_CATEGORY } from './entries';

/** Returns the totals of the `period` that contains `date`. */
export async function selectTrainingTotals(
  reader: Reader,
  date: LocalDate,
  period: Period,
): Promise<TrainingTotals> {
  const { startDate, endDate } = getPeriodRange(date, period);
  const bucketStartDate = period === 'year' ? `date(date, 'start of month')` : 'date';
  const bucketTotals = await reader.getAll<BucketTotal>(
    `SELECT ${bucketStartDate} AS bucketStartDate, ExerciseCategory.id, name, color,
       sum(minutes) AS minutes, ifnull(sum(count), 0) AS count
     FROM ${ENTRIES_WITH_CATEGORY}
     WHERE date BETWEEN ? AND ?
     GROUP BY bucketStartDate, ExerciseCategory.id`,
    [startDate, endDate],
  );
  return summarizeTraining(bucketTotals, date, period);
}

export const loadTrainingTotals = defineQuery(
  ['training'],
  ({ database }, date: LocalDate, period: Period): Promise<TrainingTotals> =>
    database.read((reader) => selectTrainingTotals(reader, date, period)),
);
