import { useLiveQuery } from '@/features/core';
import { loadRunsById } from '@/repositories/runs/runsById';

import type { ImportProgress, ListedResult } from '../importProgress';

/** Each saved run reloads the rows, so a running import shows only its latest. */
const LATEST_RESULT_COUNT = 6;

/** Returns the results with their runs as they are now. A run that was deleted is left out. */
export function useCurrentResults({ state, results }: ImportProgress) {
  const firstShownIndex =
    state === 'importing' ? Math.max(0, results.length - LATEST_RESULT_COUNT) : 0;
  const shownResults = results.slice(firstShownIndex);
  const query = useLiveQuery(
    loadRunsById,
    shownResults.flatMap((result) => (result.status === 'rejected' ? [] : result.run.id)),
  );
  const currentResults = shownResults.flatMap((result): ListedResult | [] => {
    if (result.status === 'rejected') {
      return result;
    }
    const run = query.data?.[result.run.id];
    return run === null ? [] : { ...result, run: run ?? result.run };
  });
  return {
    shownResults: currentResults,
    allResults: results.slice(0, firstShownIndex).concat(currentResults),
  };
}
