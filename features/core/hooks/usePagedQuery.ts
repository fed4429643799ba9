import { useRef, useState } from 'react';

import type { Query } from '@/repositories/defineQuery';
import type { PageRequest } from '@/shared/types/page';
import { logError } from '@/shared/utils/errors';
import { createSerialQueue } from '@/shared/utils/serialQueue';
import { shareStructure } from '@/shared/utils/structuralSharing';

import type { LiveQuery } from './useLiveQuery';
import { useReloadOnChange } from './useReloadOnChange';
import { useServices } from './useServices';

const PAGE_SIZE = 40;

/**
 * Like `useLiveQuery`, for a list with keyset pagination. `loadMore` appends the next page, and a
 * commit re-reads the loaded items so that the scroll position holds.
 */
export function usePagedQuery<Args extends unknown[], Item>(
  query: Query<[page: PageRequest<Item>, ...args: Args], Item[]>,
  ...args: Args
): LiveQuery<Item[]> & { loadMore: () => void } {
  const services = useServices();
  const queryKey = JSON.stringify(args);
  const [data, setData] = useState<Item[]>();
  const [hasError, setHasError] = useState(false);
  const [enqueue] = useState(() => createSerialQueue());
  const loaded = useRef({ queryKey, items: [] as Item[], hasMore: false });

  function loadPage(precedingItems: Item[], limit: number) {
    return query(services, { after: precedingItems.at(-1) ?? null, limit }, ...args).then(
      (page) => {
        const items = shareStructure(loaded.current.items, [...precedingItems, ...page]);
        loaded.current = { queryKey, items, hasMore: page.length === limit };
        setData(items);
        setHasError(false);
      },
      (error: unknown) => {
        logError(error);
        setData(undefined);
        setHasError(true);
      },
    );
  }

  function reloadData() {
    void enqueue(() => {
      const itemCount = loaded.current.queryKey === queryKey ? loaded.current.items.length : 0;
      const pageCount = Math.max(1, Math.ceil(itemCount / PAGE_SIZE));
      return loadPage([], pageCount * PAGE_SIZE);
    });
  }

  function loadMore() {
    void enqueue(async () => {
      if (loaded.current.hasMore && loaded.current.queryKey === queryKey) {
        await loadPage(loaded.current.items, PAGE_SIZE);
      }
    });
  }

  useReloadOnChange(query.tableGroups, queryKey, reloadData);
  return { data, hasError, retry: reloadData, loadMore };
}
