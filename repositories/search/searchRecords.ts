import { MS_PER_MINUTE, type LocalDate } from '@/shared/domain/localDate';
import type { SearchKind, SearchResult, SearchScope } from '@/shared/domain/search/searchResult';
import { getUtcOffsetMinutes } from '@/shared/domain/timeZone';
import type { PageRequest } from '@/shared/types/page';

import type { Reader } from '../database';
import { defineQuery } from '../defineQuery';
import { toGlobPattern } from './globPattern';
import { updateSearchIndex } from './searchIndex';
import { MIN_RANK } from './searchRank';
import { SEARCH_SOURCES } from './searchSources';

type Match = Pick<SearchResult, 'kind' | 'id' | 'date' | 'rank'>;

/** Each term is a parameter and a level of the SQL expression, and SQLite limits both. */
const MAX_TERM_COUNT = 50;

// In the page's statement ?1 is today, ?2 the UTC offset in milliseconds, ?3 to ?5 the rank, kind and
// id that the page follows, and ?6 the row limit. The terms' patterns follow.
const FIRST_TERM_PARAMETER = 7;

function getPageSql(scope: SearchScope, terms: readonly string[]): string {
  const getCondition = (column: string) =>
    terms.map((_, index) => `(${column}) GLOB ?${FIRST_TERM_PARAMETER + index}`).join(' AND ');
  const selects = Object.entries(SEARCH_SOURCES)
    .filter(([, source]) => scope === 'all' || source.scope === scope)
    .flatMap(([kind, { matchQueries }]) =>
      matchQueries.map(
        ({ getSql, orderSql = 'rank' }) => `SELECT * FROM (
          SELECT rank, '${kind}' AS kind, id, date FROM (${getSql(getCondition)})
          WHERE (rank, kind, id) > (?3, ?4, ?5) ORDER BY ${orderSql}, id LIMIT +?6)`,
      ),
    );
  return `${selects.join(' UNION ALL ')} ORDER BY rank, kind, id LIMIT +?6`;
}

function selectDetails(reader: Reader, kind: SearchKind, ids: string[], firstTerm: string) {
  const { detailSql, extraColumns = [] } = SEARCH_SOURCES[kind];
  // Removing accents shifts offsets, so the excerpt has a wide margin on both sides of the term.
  return reader.getAll<{ id: string }>(
    `SELECT ${['id', ...extraColumns].join()}, substr(title, 1, 200) AS title,
       substr(text, max(1, instr(searchText, ?) - 200), 400) AS excerpt
     FROM (${detailSql}) WHERE id IN (SELECT value FROM json_each(?))`,
    [firstTerm, JSON.stringify(ids)],
  );
}

/** Reads the texts of one page only, because a common word matches thousands of records. */
async function addDetails(reader: Reader, matches: Match[], firstTerm: string) {
  const detailsByKey = new Map<string, object>();
  for (const kind of new Set(matches.map((match) => match.kind))) {
    const ids = matches.filter((match) => match.kind === kind).map(({ id }) => id);
    for (const details of await selectDetails(reader, kind, ids, firstTerm)) {
      detailsByKey.set(kind + details.id, details);
    }
  }
  return matches.map(
    (match) => ({ ...match, ...detailsByKey.get(match.kind + match.id) }) as SearchResult,
  );
}

/**
 * Returns a page of the records in `scope` that contain every one of `terms`, in timeline order.
 * `terms` comes from `parseSearchTerms`; with none, nothing matches.
 */
export const searchRecords = defineQuery(
  ['tasks', 'focus', 'notes', 'runs', 'training', 'meditation'],
  async (
    { database, clock },
    { after, limit }: PageRequest<SearchResult>,
    terms: readonly string[],
    scope: SearchScope,
    today: LocalDate,
  ): Promise<SearchResult[]> => {
    const [firstTerm] = terms;
    if (firstTerm === undefined) {
      return [];
    }
    await updateSearchIndex(database);
    const usedTerms = terms.slice(0, MAX_TERM_COUNT);
    const offsetMinutes = getUtcOffsetMinutes(clock.getTime(), clock.getTimeZone());
    const cursor = after ? [after.rank, after.kind, after.id] : [MIN_RANK, '', ''];
    const params = [
      today,
      offsetMinutes * MS_PER_MINUTE,
      ...cursor,
      limit,
      ...usedTerms.map(toGlobPattern),
    ];
    return database.read(async (reader) => {
      const matches = await reader.getAll<Match>(getPageSql(scope, usedTerms), params);
      return addDetails(reader, matches, firstTerm);
    });
  },
);
