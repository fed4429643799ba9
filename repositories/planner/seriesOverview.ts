import { defineQuery } from '@/repositories/defineQuery';
import type { LocalDate } from '@/shared/domain/localDate';
import {
  countStreaks,
  getCompletionRate,
  getHeatMapRange,
  listSkippedDates,
  type DayOutcome,
} from '@/shared/domain/planner/seriesStatistics';
import type { SeriesListItem } from '@/shared/domain/planner/task';
import { findVersion, getEndDate, type Series } from '@/shared/domain/planner/series';

import type { Reader } from '../database';
import { tryEnsureOccurrences } from './occurrences';
import { selectSeriesListItems } from './seriesList';
import { selectSeries } from './seriesRows';

export interface SeriesOverview {
  summary: SeriesListItem;
  endDate: LocalDate | null;
  /** The day on which the current break ends. */
  skipUntil: LocalDate | null;
  streakCount: number;
  bestStreakCount: number;
  /** From 0 to 1, or null if nothing was due in the last 30 days. */
  completionRate: number | null;
  /** The days of the heat map on which the series was due. */
  outcomes: Record<LocalDate, DayOutcome>;
}

const IS_IN_SERIES = 'seriesId IN (SELECT id FROM RepeatSeries WHERE originId = ?1)';

/** Returns "1" for each day that was done and "0" for each miss, in order. Today cannot be a miss. */
async function selectDoneFlags(reader: Reader, seriesId: string, today: LocalDate) {
  const row = await reader.getFirst<{ flags: string | null }>(
    `SELECT group_concat(isDone, '') AS flags FROM (
       SELECT min(completedAt IS NOT NULL) AS isDone FROM Task
       WHERE ${IS_IN_SERIES} AND deletedAt IS NULL AND dueDate <= ?2
         AND (dueDate < ?2 OR completedAt IS NOT NULL)
       GROUP BY dueDate ORDER BY dueDate)`,
    [seriesId, today],
  );
  return row?.flags ?? '';
}

async function selectOutcomes(reader: Reader, series: Series, today: LocalDate) {
  const range = getHeatMapRange(today);
  const rows = await reader.getAll<{ date: LocalDate; outcome: DayOutcome }>(
    `SELECT dueDate AS date, CASE
       WHEN count(deletedAt) = count(*) THEN 'skipped'
       WHEN min(ifnull(completedAt, deletedAt) IS NOT NULL) THEN 'done'
       WHEN dueDate = ?3 THEN 'due'
       ELSE 'missed' END AS outcome
     FROM Task WHERE ${IS_IN_SERIES} AND dueDate BETWEEN ?2 AND ?3 GROUP BY dueDate`,
    [series.id, range.startDate, today],
  );
  return Object.fromEntries<DayOutcome>([
    ...listSkippedDates(series, range).map((date) => [date, 'skipped'] as const),
    ...rows.map(({ date, outcome }) => [date, outcome] as const),
  ]);
}

/** Returns the page of the series that has the version `versionId`, or null once it has ended. */
export const loadSeriesOverview = defineQuery(
  ['tasks', 'lifeAreas', 'training'],
  async (context, versionId: string, today: LocalDate): Promise<SeriesOverview | null> => {
    await tryEnsureOccurrences(context, today, today);
    return context.database.read(async (reader) => {
      const series = await selectSeries(reader, versionId, today);
      const summary = (await selectSeriesListItems(reader, today)).find(
        ({ id }) => id === series?.id,
      );
      if (!series || !summary) {
        return null;
      }
      const skipUntil = findVersion(series, today, today)?.schedule.skipUntil;
      const outcomes = await selectOutcomes(reader, series, today);
      return {
        ...countStreaks(await selectDoneFlags(reader, series.id, today)),
        summary,
        outcomes,
        endDate: getEndDate(series, today),
        skipUntil: skipUntil && skipUntil > today ? skipUntil : null,
        completionRate: getCompletionRate(outcomes, today),
      };
    });
  },
);
