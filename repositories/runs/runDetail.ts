import { defineQuery } from '@/repositories/defineQuery';
import { createRouteShape, type RouteShape } from '@/shared/domain/runs/routeShape';
import type { Run } from '@/shared/domain/runs/run';
import { computeSplits, type Split } from '@/shared/domain/runs/splits';
import { createTimeline } from '@/shared/domain/runs/timeline';
import { trimTrack } from '@/shared/domain/runs/trim';
import type { Units } from '@/shared/domain/settings';

import { selectRankedEfforts, type RankedEffort } from './personalBests';
import { selectFullTrack, selectRun } from './runRows';

export interface RunDetail {
  run: Run;
  isTrimmed: boolean;
  segmentCount: number;
  /** Null for a run without GPS points, which also has no splits and no efforts. */
  route: RouteShape | null;
  splits: Record<Units, Split[]>;
  efforts: RankedEffort[];
}

/** Returns a finished or saved run with its analysis, or null if it does not exist. */
export const loadRunDetail = defineQuery(
  ['runs'],
  ({ database }, runId: string): Promise<RunDetail | null> =>
    database.read(async (reader) => {
      const run = await selectRun(reader, runId);
      if (!run) {
        return null;
      }
      const track = trimTrack(await selectFullTrack(reader, run.key), run.trimEndAt);
      const timeline = createTimeline(track);
      return {
        run,
        isTrimmed: run.trimEndAt !== null,
        segmentCount: track.segments.length,
        route: createRouteShape(timeline.samples),
        splits: { km: computeSplits(timeline, 'km'), mi: computeSplits(timeline, 'mi') },
        efforts: await selectRankedEfforts(reader, run.key),
      };
    }),
);
