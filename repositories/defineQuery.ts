import type { RepositoryContext, TableGroup } from './database';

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
