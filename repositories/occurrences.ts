import type { RepositoryContext } from './database';

/** SCAFFOLD: the planner owner replaces this body. Runs once at launch. */
export function catchUpOccurrences(context: RepositoryContext): Promise<void> {
  return context.database.write(['tasks'], () => Promise.resolve());
}
