import type { SearchKind, SearchScope } from '@/shared/domain/search/searchResult';

import { ENTRY_TEXT_SQL, getTaskTextSql } from './searchIndex';
import { getPastRankSql, getRankSql, toTimeSql, UNDATED_RANK } from './searchRank';

/** Returns the condition that the search text in `column` contains every term. */
type ConditionBuilder = (column: string) => string;

interface MatchQuery {
  /**
   * Returns a query for the `id`, `date` and `rank` of every matching record. In it, ?1 is today
   * and ?2 the UTC offset in milliseconds.
   */
  getSql: (getCondition: ConditionBuilder) => string;
  /** The order of `rank` in the columns of an index, so that the scan ends with a full page. */
  orderSql?: string;
}

export interface SearchSource {
  scope: Exclude<SearchScope, 'all'>;
  matchQueries: MatchQuery[];
  /** Selects the `id`, `title`, `text`, `searchText` and `extraColumns` of every record. */
  detailSql: string;
  /** The columns that the kind adds to a `SearchResult`. */
  extraColumns?: string[];
}

const IS_CURRENT_VERSION = '(endDate IS NULL OR endDate >= max(startDate, ?1))';

/** An occurrence counts only if its series does not appear, and no later occurrence matches. */
function getTaskMatchClauses(getCondition: ConditionBuilder): string {
  // A rare word compares every task, which takes half the time in the narrow index.
  return `FROM Task INDEXED BY SearchableTask
    WHERE searchText IS NOT NULL AND deletedAt IS NULL AND ${getCondition('searchText')}
      AND (seriesId IS NULL OR (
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

/** Matches the open tasks whose due date meets `dateCondition`. */
function createOpenTaskQuery(dateCondition: string, orderSql?: string): MatchQuery {
  return {
    getSql: (getCondition) => `SELECT id, dueDate AS date, ${getRankSql('dueDate', '>=')} AS rank
      ${getTaskMatchClauses(getCondition)} AND completedAt IS NULL AND ${dateCondition}`,
    orderSql,
  };
}

const COMPLETED_TASKS: MatchQuery = {
  getSql: (getCondition) => `SELECT id, completedAt, ${getPastRankSql('completedAt + ?2')} AS rank,
      date((completedAt + ?2) / 1000, 'unixepoch') AS date
    ${getTaskMatchClauses(getCondition)} AND completedAt IS NOT NULL`,
  orderSql: 'completedAt DESC',
};

/** A series appears as its newest current version that matches. */
const SERIES: MatchQuery = {
  getSql: (getCondition) => `SELECT id, max(startDate), NULL AS date, ${UNDATED_RANK} AS rank
    FROM RepeatSeries
    WHERE ${IS_CURRENT_VERSION} AND ${getCondition('searchText')} GROUP BY originId`,
};

const FOCUS_LINES: MatchQuery = {
  getSql: (getCondition) => `SELECT date AS id, date, ${getRankSql('date', '>')} AS rank
    FROM DayFocus WHERE ${getCondition('searchText')}`,
};

/** Matches records that always stand in the past. `recordSql` selects from a table indexed by date. */
function createPastQuery(recordSql: string): MatchQuery {
  return {
    getSql: (getCondition) => `SELECT id, date, ${getPastRankSql(toTimeSql('date'))} AS rank
      FROM (${recordSql}) WHERE ${getCondition('searchText')}`,
    orderSql: 'date DESC',
  };
}

const ENTRIES = 'ExerciseEntry CROSS JOIN ExerciseCategory AS Category ON Category.id = categoryId';

export const SEARCH_SOURCES: Record<SearchKind, SearchSource> = {
  task: {
    scope: 'tasks',
    matchQueries: [
      createOpenTaskQuery('dueDate >= ?1'),
      createOpenTaskQuery('dueDate IS NULL'),
      createOpenTaskQuery('dueDate < ?1', 'date DESC'),
      COMPLETED_TASKS,
    ],
    detailSql: `SELECT id, title, ${getTaskTextSql('Task')} AS text, searchText,
      completedAt IS NOT NULL AS isCompleted, time ->> 'minuteOfDay' AS minuteOfDay FROM Task`,
    extraColumns: ['isCompleted', 'minuteOfDay'],
  },
  series: {
    scope: 'tasks',
    matchQueries: [SERIES],
    detailSql: `SELECT id, title, ${getTaskTextSql('RepeatSeries')} AS text, searchText
      FROM RepeatSeries`,
  },
  focus: {
    scope: 'tasks',
    matchQueries: [FOCUS_LINES],
    detailSql: `SELECT date AS id, text AS title, '' AS text, searchText FROM DayFocus`,
  },
  note: {
    scope: 'notes',
    matchQueries: [createPastQuery('SELECT id, date, searchText FROM Note')],
    detailSql: 'SELECT id, title, body AS text, searchText FROM Note',
  },
  run: {
    scope: 'runs',
    matchQueries: [createPastQuery(`SELECT id, date, searchText FROM Run WHERE state = 'saved'`)],
    detailSql: `SELECT id, ifnull(name, '') AS title, ifnull(note, '') AS text, searchText,
      distanceMeters, runType FROM Run`,
    extraColumns: ['distanceMeters', 'runType'],
  },
  entry: {
    scope: 'log',
    matchQueries: [
      createPastQuery(`SELECT ExerciseEntry.id, date,
        ExerciseEntry.searchText || ' ' || Category.searchText AS searchText FROM ${ENTRIES}`),
    ],
    detailSql: `SELECT ExerciseEntry.id, Category.name AS title, ${ENTRY_TEXT_SQL} AS text,
      ExerciseEntry.searchText, minutes FROM ${ENTRIES}`,
    extraColumns: ['minutes'],
  },
  session: {
    scope: 'log',
    matchQueries: [createPastQuery('SELECT id, date, searchText FROM MeditationSession')],
    detailSql: `SELECT id, '' AS title, ifnull(note, '') AS text, searchText, minutes
      FROM MeditationSession`,
    extraColumns: ['minutes'],
  },
};
