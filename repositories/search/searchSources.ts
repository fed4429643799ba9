import type { SearchKind, SearchScope } from '@/shared/domain/search/searchResult';

import { ENTRY_TEXT_SQL, getTaskTextSql } from './searchIndex';

/** Returns the condition that the search text in `column` contains every term. */
type ConditionBuilder = (column: string) => string;

export interface SearchSource {
  scope: Exclude<SearchScope, 'all'>;
  /**
   * Returns a query for the `id`, `date` and `isPending` of every matching record. In it, ?1 is
   * today and ?2 the UTC offset in seconds.
   */
  getMatchSql: (getCondition: ConditionBuilder) => string;
  /** Selects the `id`, `title`, `text`, `searchText` and `extraColumns` of every record. */
  detailSql: string;
  /** The columns that the kind adds to a `SearchResult`. */
  extraColumns?: string[];
}

const IS_CURRENT_VERSION = '(endDate IS NULL OR endDate >= max(startDate, ?1))';

/** An occurrence counts only if its series does not appear, and no later occurrence matches. */
function getTaskMatchSql(getCondition: ConditionBuilder): string {
  // Every task is compared, which takes half the time in the narrow index.
  return `SELECT id, completedAt IS NULL AS isPending,
      iif(completedAt IS NULL, dueDate, date(completedAt / 1000 + ?2, 'unixepoch')) AS date
    FROM Task
    WHERE rowid IN (SELECT rowid FROM Task INDEXED BY TaskBySearchText WHERE ${getCondition('searchText')})
      AND deletedAt IS NULL AND (seriesId IS NULL OR (
      seriesId NOT IN (
        SELECT id FROM RepeatSeries
        WHERE originId IN (
          SELECT originId FROM RepeatSeries
          WHERE ${IS_CURRENT_VERSION} AND ${getCondition('searchText')}))
      AND NOT EXISTS (
        SELECT 1 FROM RepeatSeries AS Own
          CROSS JOIN RepeatSeries AS Version ON Version.originId = Own.originId
          CROSS JOIN Task AS Later ON Later.seriesId = Version.id
        WHERE Own.id = Task.seriesId AND Later.occurrenceDate > Task.occurrenceDate
          AND Later.deletedAt IS NULL AND ${getCondition('Later.searchText')})))`;
}

/** A series appears as its newest current version that matches. */
function getSeriesMatchSql(getCondition: ConditionBuilder): string {
  return `SELECT id, max(startDate), TRUE AS isPending, NULL AS date FROM RepeatSeries
    WHERE ${IS_CURRENT_VERSION} AND ${getCondition('searchText')} GROUP BY originId`;
}

const ENTRIES = 'ExerciseEntry CROSS JOIN ExerciseCategory AS Category ON Category.id = categoryId';

export const SEARCH_SOURCES: Record<SearchKind, SearchSource> = {
  task: {
    scope: 'tasks',
    getMatchSql: getTaskMatchSql,
    detailSql: `SELECT id, title, ${getTaskTextSql('Task')} AS text, searchText,
      completedAt IS NOT NULL AS isCompleted, time ->> 'minuteOfDay' AS minuteOfDay FROM Task`,
    extraColumns: ['isCompleted', 'minuteOfDay'],
  },
  series: {
    scope: 'tasks',
    getMatchSql: getSeriesMatchSql,
    detailSql: `SELECT id, title, ${getTaskTextSql('RepeatSeries')} AS text, searchText
      FROM RepeatSeries`,
  },
  focus: {
    scope: 'tasks',
    getMatchSql: (getCondition) => `SELECT date AS id, date, date > ?1 AS isPending FROM DayFocus
      WHERE ${getCondition('searchText')}`,
    detailSql: `SELECT date AS id, text AS title, '' AS text, searchText FROM DayFocus`,
  },
  note: {
    scope: 'notes',
    getMatchSql: (getCondition) => `SELECT id, date, FALSE AS isPending FROM Note
      WHERE ${getCondition('searchText')}`,
    detailSql: 'SELECT id, title, body AS text, searchText FROM Note',
  },
  run: {
    scope: 'runs',
    getMatchSql: (getCondition) => `SELECT id, date, FALSE AS isPending FROM Run
      WHERE state = 'saved' AND ${getCondition('searchText')}`,
    detailSql: `SELECT id, ifnull(name, '') AS title, ifnull(note, '') AS text, searchText,
      distanceMeters, runType FROM Run`,
    extraColumns: ['distanceMeters', 'runType'],
  },
  entry: {
    scope: 'log',
    getMatchSql: (
      getCondition,
    ) => `SELECT ExerciseEntry.id, date, FALSE AS isPending FROM ${ENTRIES}
      WHERE ${getCondition(`ExerciseEntry.searchText || ' ' || Category.searchText`)}`,
    detailSql: `SELECT ExerciseEntry.id, Category.name AS title, ${ENTRY_TEXT_SQL} AS text,
      ExerciseEntry.searchText, minutes FROM ${ENTRIES}`,
    extraColumns: ['minutes'],
  },
  session: {
    scope: 'log',
    getMatchSql: (getCondition) => `SELECT id, date, FALSE AS isPending FROM MeditationSession
      WHERE ${getCondition('searchText')}`,
    detailSql: `SELECT id, '' AS title, ifnull(note, '') AS text, searchText, minutes
      FROM MeditationSession`,
    extraColumns: ['minutes'],
  },
};
