import type { RepositoryContext } from '@/repositories/database';
import type { LinkedTask } from '@/repositories/planner/linkedTasks';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import type { Run } from '@/shared/domain/runs/run';

import { filterWatchPoints } from './filterWatchPoints';
import type { WatchRun } from './watchPayload';

/** The phone's end of the watch link. */
export interface WatchTransfer {
  /** Resolves once `run` is committed or known to be a duplicate, and rejects otherwise. */
  onRunReceived(run: WatchRun): Promise<void>;
}

export interface ReceivedRun {
  /** Saved, or finished if it is too short to save. */
  run: Run;
  linkedTask: LinkedTask | null;
}

export function createWatchTransfer(
  context: RepositoryContext,
  onRunStored: (receivedRun: ReceivedRun) => void,
): WatchTransfer {
  return {
    async onRunReceived(run) {
      const points = await filterWatchPoints(run);
      const result = await insertCompletedRun(context, { ...run, points, source: 'watch' });
      if (result.status === 'inserted') {
        onRunStored({ run: result.run, linkedTask: result.linkedTask });
      }
    },
  };
}
