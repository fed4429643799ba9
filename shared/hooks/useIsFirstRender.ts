import { useDeferredValue } from 'react';

/**
 * Returns true until the component's first paint. React then renders it again in the background,
 * where a touch can interrupt the work, so slow content can wait for that render.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
