interface QueryState {
  hasError: boolean;
  retry: () => void;
}

/** Returns the state for the one `QueryFallback` of a screen that waits for all of `queries`. */
export function combineQueries(queries: readonly QueryState[]): QueryState {
  return {
    hasError: queries.some((query) => query.hasError),
    retry: () => queries.forEach((query) => query.retry()),
  };
}
