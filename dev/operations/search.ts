import { updateSearchIndex } from '@/repositories/search/searchIndex';
import { searchRecords } from '@/repositories/search/searchRecords';
import { parseSearchTerms } from '@/shared/domain/notes/searchText';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';

function createSearchOperation(name: string, query: string): Operation {
  return {
    name,
    kind: 'read',
    budgetMs: 50,
    isBounded: false,
    async prepare(services) {
      await updateSearchIndex(services.database);
      const page = { after: null, limit: 40 };
      const today = getToday(services.clock);
      return () => searchRecords(services, page, parseSearchTerms(query), 'all', today);
    },
  };
}

export const SEARCH_OPERATIONS: Operation[] = [
  createSearchOperation('searchCommonWord', 'cafe'),
  // The first keystroke, which nearly every record matches.
  createSearchOperation('searchOneLetter', 'e'),
  // No record has the word, so every text is read to its end.
  createSearchOperation('searchAbsentWord', 'théorbe'),
  {
    // Once after an upgrade or a restore, behind the Search screen's progress bar.
    name: 'indexAllRecords',
    kind: 'read',
    budgetMs: 3000,
    isBounded: false,
    needsFreshDatabase: true,
    prepare: (services) => () => updateSearchIndex(services.database, () => undefined),
  },
];
