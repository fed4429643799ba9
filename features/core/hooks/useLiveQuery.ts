import { useRef, useState } from 'react';

import type { TableGroup } from '@/repositories/database';
import type { Services } from '@/services/createServices';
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
 * Runs `query(services, ...args)` and again after each commit to one of `groups`. With no groups
 * it reads once, which suits the initial values of an editor.
 *
 * `query` is a module-level function, and `args` and its result are JSON-like. After `args`
 * change, `data` holds the previous result until the next one arrives.
 */
export function useLiveQuery<Args extends unknown[], Data>(
  groups: readonly TableGroup[],
  query: (services: Services, ...args: Args) => Promise<Data>,
  ...args: Args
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

  useReloadOnChange(groups, JSON.stringify(args), reloadData);
  return { data, hasError, retry: reloadData };
}
