import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import type { TableGroup } from '@/repositories/database';

import { useServices } from './useServices';

/**
 * Calls `reload` on mount, when `queryKey` changes, and after each commit to one of `groups`.
 * A screen that is not focused defers the call until it is.
 */
export function useReloadOnChange(
  groups: readonly TableGroup[],
  queryKey: string,
  reload: () => void,
): void {
  const { revisions } = useServices().database;
  const navigation = use(NavigationContext);
  const handleChange = useEffectEvent(reload);
  const getRevisionKey = useEffectEvent(() =>
    groups.map((group) => revisions.getState()[group]).join(),
  );

  useEffect(() => {
    let loadedRevisionKey: string | null = null;
    function reloadIfStale() {
      const revisionKey = getRevisionKey();
      if (revisionKey !== loadedRevisionKey && (navigation?.isFocused() ?? true)) {
        loadedRevisionKey = revisionKey;
        handleChange();
      }
    }
    reloadIfStale();
    const unsubscribeFromRevisions = revisions.subscribe(reloadIfStale);
    const unsubscribeFromFocus = navigation?.addListener('focus', reloadIfStale);
    return () => {
      unsubscribeFromRevisions();
      unsubscribeFromFocus?.();
    };
  }, [revisions, navigation, queryKey]);
}
