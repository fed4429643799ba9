import type { RepositoryContext } from '@/repositories/database';
import { storeRunChanges, type RunChange } from '@/repositories/recording/activeRun';
import { logError } from '@/shared/utils/errors';

/** A retry writes the whole backlog, so it does not happen at every fix. */
const RETRY_INTERVAL_MS = 5000;

/** Holds a run's changes until they are committed. Calls must not overlap. */
export function createChangeQueue(context: RepositoryContext, runKey: number) {
  let pendingChanges: RunChange[] = [];
  let failureTime: number | null = null;

  /** Never rejects: after a failure the changes stay queued. */
  async function commitChanges() {
    try {
      await storeRunChanges(context, runKey, pendingChanges);
      pendingChanges = [];
      failureTime = null;
    } catch (error) {
      if (failureTime === null) {
        logError(error);
      }
      failureTime = context.clock.getMonotonicTime();
    }
  }

  return {
    commitChanges,
    hasFailure: () => failureTime !== null,

    addChange: (change: RunChange) => {
      const lastChange = pendingChanges.at(-1);
      // Consecutive points share one change, so that a batch or a backlog is one statement.
      if (change.type === 'addPoints' && lastChange?.type === 'addPoints') {
        lastChange.points.push(...change.points);
      } else {
        pendingChanges.push(change);
      }
    },

    isCommitDue: () =>
      pendingChanges.length > 0 &&
      (failureTime === null || context.clock.getMonotonicTime() - failureTime >= RETRY_INTERVAL_MS),

    /** Commits the queued changes with `lastChange`. After a rejection only those stay queued. */
    commitWith: (lastChange: RunChange) =>
      storeRunChanges(context, runKey, [...pendingChanges, lastChange]),
  };
}
