import { getPeriodRange, type DateRange, type LocalDate } from '@/shared/domain/localDate';
import { BUCKET_UNITS, listBucketStartDates, type TotalsPeriod } from '@/shared/domain/periods';
import type { RunTotals } from '@/shared/domain/runs/run';

import type { Reader } from '../database';
import { defineQuery } from '../defineQuery';

/** Walks and unsaved runs are in no running total. */
const COUNTED_RUNS = `Run WHERE state = 'saved' AND runType = 'run' AND date BETWEEN ? AND ?`;

const BUCKET_START_DATES = {
  day: 'date',
  week: `date(date, '-6 days', 'weekday 1')`,
  month: `date(date, 'start of month')`,
  year: `date(date, 'start of year')`,
};

export interface DistanceBucket {
  startDate: LocalDate;
  distanceMeters: number;
}

export interface RunProgress extends RunTotals {
  period: TotalsPeriod;
  range: DateRange;
  runCount: number;
  /** Null if no run in `range` has a climb. */
  elevationGainMeters: number | null;
  buckets: DistanceBucket[];
}

/** Returns the total distance of the runs in `range`. */
export async function selectRunMeters(reader: Reader, range: DateRange): Promise<number> {
  const row = await reader.getFirst<{ meters: number }>(
    `SELECT total(distanceMeters) AS meters FROM ${COUNTED_RUNS}`,
    [range.startDate, range.endDate],
  );
  return row?.meters ?? 0;
}

/** Returns the distance of each `unit` that begins on one of `startDates`, up to `endDate`. */
export async function selectDistanceBuckets(
  reader: Reader,
  unit: keyof typeof BUCKET_START_DATES,
  startDates: readonly LocalDate[],
  endDate: LocalDate,
): Promise<DistanceBucket[]> {
  const rows = await reader.getAll<DistanceBucket>(
    `SELECT ${BUCKET_START_DATES[unit]} AS startDate, total(distanceMeters) AS distanceMeters
     FROM ${COUNTED_RUNS} GROUP BY startDate`,
    [startDates[0] ?? endDate, endDate],
  );
  return startDates.map(
    (startDate) =>
      rows.find((row) => row.startDate === startDate) ?? { startDate, distanceMeters: 0 },
  );
}

/** Returns whole years, from that of the first saved run to that of the last one or `today`. */
async function selectAllTimeRange(reader: Reader, today: LocalDate): Promise<DateRange> {
  const row = await reader.getFirst<Record<'firstDate' | 'lastDate', LocalDate | null>>(
    `SELECT (SELECT min(date) FROM Run WHERE state = 'saved' AND date < ?) AS firstDate,
       (SELECT max(date) FROM Run WHERE state = 'saved' AND date > ?) AS lastDate`,
    [today, today],
  );
  return {
    startDate: getPeriodRange(row?.firstDate ?? today, 'year').startDate,
    endDate: getPeriodRange(row?.lastDate ?? today, 'year').endDate,
  };
}

/** Returns the totals of the `period` that contains `date`. */
export const loadRunProgress = defineQuery(
  ['runs'],
  ({ database }, period: TotalsPeriod, date: LocalDate): Promise<RunProgress> =>
    database.read(async (reader) => {
      const range =
        period === 'allTime'
          ? await selectAllTimeRange(reader, date)
          : getPeriodRange(date, period);
      const totals = (await reader.getFirst(
        `SELECT count(*) AS runCount, total(distanceMeters) AS distanceMeters,
           total(movingSeconds) AS movingSeconds, sum(elevationGainMeters) AS elevationGainMeters
         FROM ${COUNTED_RUNS}`,
        [range.startDate, range.endDate],
      )) as Omit<RunProgress, 'period' | 'range' | 'buckets'>;
      const startDates = listBucketStartDates(range, period);
      const unit = BUCKET_UNITS[period];
      const buckets = await selectDistanceBuckets(reader, unit, startDates, range.endDate);
      return { ...totals, period, range, buckets };
    }),
);
