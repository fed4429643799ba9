import {
  addPeriods,
  getPeriodRange,
  MS_PER_DAY,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '@/shared/domain/localDate';
import type { RunListItem } from '@/shared/domain/runs/run';
import type { PageRequest } from '@/shared/types/page';

import type { Reader } from '../database';
import { defineQuery } from '../defineQuery';
import type { Row } from '../defineTable';
import { OVERLAPPING_RUN_ID } from './runOverlaps';
import { RUN_LIST_COLUMNS, selectActiveRun, selectRuns, toStoredRun } from './runRows';
import { selectDistanceBuckets, selectRunMeters, type DistanceBucket } from './runTotals';

const CHART_WEEK_COUNT = 12;
const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

export interface RunPageItem extends RunListItem {
  /** True while the user has not chosen between this run and one that overlaps it. */
  hasOverlap: boolean;
}

export interface RunTabSummary {
  /** Twelve weeks, which end with the current one. */
  weeks: DistanceBucket[];
  weekMeters: number;
  monthMeters: number;
  /** Finished runs that are neither saved nor discarded, newest first. */
  unsavedRuns: RunListItem[];
  hasActiveRun: boolean;
  /** Changes when a run is added, whatever its date. */
  lastRunKey: number | null;
}

/** Returns the saved runs and walks within `dates`, or all of them, newest first. */
export const loadRunPage = defineQuery(
  ['runs'],
  (
    { database },
    { after, limit }: PageRequest<RunPageItem>,
    dates: DateRange | null = null,
  ): Promise<RunPageItem[]> =>
    database.read(async (reader) => {
      const range = dates ?? ALL_DATES;
      // A local date is within a day of the UTC date, which bounds the index on startedAt.
      const rows = await reader.getAll<Row>(
        `SELECT key, ${RUN_LIST_COLUMNS}, ${OVERLAPPING_RUN_ID} AS overlappingRunId FROM Run
         WHERE state = 'saved' AND startedAt >= ? AND (startedAt, id) < (?, ?)
           AND +date BETWEEN ? AND ?
         ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [
          (toEpochDay(range.startDate) - 1) * MS_PER_DAY,
          after?.startedAt ?? (toEpochDay(range.endDate) + 2) * MS_PER_DAY,
          after?.id ?? '',
          range.startDate,
          range.endDate,
          limit,
        ],
      );
      return rows.map((row) => ({
        ...toStoredRun(row),
        hasOverlap: row.overlappingRunId !== null,
      }));
    }),
);

/** Returns the saved runs and walks that started on `date`, oldest first. */
export function selectDayRuns(reader: Reader, date: LocalDate): Promise<RunListItem[]> {
  // The unary plus keeps SQLite from choosing the index on startedAt for the order.
  return selectRuns(reader, `WHERE state = 'saved' AND date = ? ORDER BY +startedAt`, [date]);
}

export const loadRunTabSummary = defineQuery(
  ['runs'],
  ({ database }, today: LocalDate): Promise<RunTabSummary> =>
    database.read(async (reader) => {
      const week = getPeriodRange(today, 'week');
      const startDates = Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
        addPeriods(week.startDate, index + 1 - CHART_WEEK_COUNT, 'week'),
      );
      const weeks = await selectDistanceBuckets(reader, 'week', startDates, week.endDate);
      const lastRun = await reader.getFirst<{ key: number | null }>(
        'SELECT max(key) AS key FROM Run',
      );
      return {
        weeks,
        weekMeters: weeks.at(-1)?.distanceMeters ?? 0,
        monthMeters: await selectRunMeters(reader, getPeriodRange(today, 'month')),
        unsavedRuns: await selectRuns(reader, `WHERE state = 'finished' ORDER BY startedAt DESC`),
        hasActiveRun: (await selectActiveRun(reader)) !== null,
        lastRunKey: lastRun?.key ?? null,
      };
    }),
);
