import type { Database, RepositoryContext, TableGroup } from './database';

export type QueryFunction<Args extends unknown[], Data> = (
  context: RepositoryContext,
  ...args: Args
) => Promise<Data>;

export type Query<Args extends unknown[], Data> = QueryFunction<Args, Data> & {
  /** A commit to one of these groups can change the result. */
  readonly tableGroups: readonly TableGroup[];
};

/** Attaches `tableGroups` to `load`, so that a live query knows when to run it again. */
export function defineQuery<Args extends unknown[], Data>(
  tableGroups: readonly TableGroup[],
  load: QueryFunction<Args, Data>,
): Query<Args, Data> {
  return Object.assign(load, { tableGroups });
}

/** Calls `listener` after each commit that can change the result of `query`. */
export function subscribeToQuery(
  { revisions }: Database,
  query: { tableGroups: readonly TableGroup[] },
  listener: () => void,
): void {
  revisions.subscribe((current, previous) => {
    if (query.tableGroups.some((group) => current[group] !== previous[group])) {
      listener();
    }
  });
}
