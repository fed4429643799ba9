import { createRouteShape, type RouteShape } from '@/shared/domain/runs/routeShape';
import type { Run } from '@/shared/domain/runs/run';
import { createRunTimeline } from '@/shared/domain/runs/runTimeline';
import {
  getUnsaveableReason,
  MIN_SAVEABLE_METERS,
  MIN_SAVEABLE_SECONDS,
  UNSAVEABLE_MESSAGE,
} from '@/shared/domain/runs/saveable';
import { coversDistance, sumMovingSeconds, type Progress } from '@/shared/domain/runs/timeline';
import { computeSpeeds, getTrimEndAt } from '@/shared/domain/runs/trim';
import { UserError } from '@/shared/utils/errors';

import type { RepositoryContext } from '../database';
import { editLinkedRecord, type LinkedTask } from '../planner/linkedTasks';
import { finalizeRun } from './finalizeRun';
import { selectRecording } from './runRecording';
import { selectExistingRun, selectRun, selectSegments, updateRun } from './runRows';

const SPEED_INTERVAL_COUNT = 48;

/** Everything except `run` describes the whole recording, including an end that is trimmed. */
export interface TrimPreview {
  run: Run;
  route: RouteShape | null;
  samples: Progress[];
  speeds: number[];
  /** The shortest moving time that leaves a saveable run. */
  minSeconds: number;
  maxSeconds: number;
}

/** Returns null if the run does not exist or has only totals. */
export function loadTrimPreview(
  { database }: RepositoryContext,
  runId: string,
): Promise<TrimPreview | null> {
  return database.read(async (reader) => {
    const run = await selectRun(reader, runId);
    const timeline = run && createRunTimeline(await selectRecording(reader, run));
    if (!run || !timeline?.samples.length) {
      return null;
    }
    const { samples, movingSeconds: maxSeconds } = timeline;
    const firstSaveable = samples.find((sample) =>
      coversDistance(sample.meters, MIN_SAVEABLE_METERS),
    );
    const minSeconds = Math.max(
      MIN_SAVEABLE_SECONDS,
      Math.ceil(firstSaveable?.seconds ?? Infinity),
    );
    return {
      run,
      route: createRouteShape(timeline.routeSamples, { progress: samples }),
      samples,
      speeds: computeSpeeds(timeline, SPEED_INTERVAL_COUNT),
      minSeconds: Math.min(minSeconds, maxSeconds),
      maxSeconds,
    };
  });
}

/**
 * Ends a finished or saved run at `movingSeconds`. No point is deleted, so a larger value brings
 * the rest back, and the recording's full moving time removes the trim.
 */
export function trimRun(
  context: RepositoryContext,
  runId: string,
  movingSeconds: number,
): Promise<LinkedTask | null> {
  return context.database.write(['runs', 'tasks'], (transaction) =>
    editLinkedRecord(context, transaction, { kind: 'run', id: runId }, async () => {
      const { key } = await selectExistingRun(transaction, runId);
      const segments = await selectSegments(transaction, key);
      const trimEndAt =
        movingSeconds < sumMovingSeconds(segments) ? getTrimEndAt(segments, movingSeconds) : null;
      await updateRun(transaction, key, { trimEndAt });
      if (getUnsaveableReason(await finalizeRun(transaction, key))) {
        throw new UserError(UNSAVEABLE_MESSAGE);
      }
    }),
  );
}
