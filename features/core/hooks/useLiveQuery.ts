import { useRef, useState } from 'react';

import type { TableGroup } from '@/repositories/database';
import type { Query, QueryFunction } from '@/repositories/defineQuery';
import { logError } from '@/shared/utils/errors';
import { shareStructure } from '@/shared/utils/structuralSharing';

import { useReloadOnChange } from './useReloadOnChange';
import { useServices } from './useServices';

export interface LiveQuery<Data> {
  /** Undefined before the first result and after an error. Render `QueryFallback` then. */
  data: Data | undefined;
  hasError: boolean;
  retry: () => void;
}

/**
 * Runs `query(services, ...args)`, and again after each commit to one of its table groups.
 *
 * `args` and the result are JSON-like. After `args` change, `data` holds the previous result until
 * the next one arrives.
 */
export function useLiveQuery<Args extends unknown[], Data>(
  query: Query<Args, Data>,
  ...args: Args
): LiveQuery<Data> {
  return useQueryResult(query.tableGroups, query, args);
}

/** Like `useLiveQuery`, but ignores commits, which suits the initial values of an editor. */
export function useQueryOnce<Args extends unknown[], Data>(
  query: QueryFunction<Args, Data>,
  ...args: Args
): LiveQuery<Data> {
  return useQueryResult([], query, args);
}

function useQueryResult<Args extends unknown[], Data>(
  tableGroups: readonly TableGroup[],
  query: QueryFunction<Args, Data>,
  args: Args,
): LiveQuery<Data> {
  const services = useServices();
  const [data, setData] = useState<Data>();
  const [hasError, setHasError] = useState(false);
  const latestRequestId = useRef(0);

  function reloadData() {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    function applyResult(result: Data | undefined, isError: boolean) {
      if (requestId === latestRequestId.current) {
        setData((previous) => shareStructure(previous, result));
        setHasError(isError);
      }
    }
    query(services, ...args).then(
      (result) => applyResult(result, false),
      (error: unknown) => {
        logError(error);
        applyResult(undefined, true);
      },
    );
  }

  useReloadOnChange(tableGroups, JSON.stringify(args), reloadData);
  return { data, hasError, retry: reloadData };
}
