import { measureWorkout, type MeasuredWorkout } from '@/shared/domain/recording/measureWorkout';
import {
  addSplitDetails,
  createProfile,
  type DetailedSplit,
  type ProfilePoint,
} from '@/shared/domain/runs/profile';
import { createRouteShape, type RouteShape } from '@/shared/domain/runs/routeShape';
import type { Run } from '@/shared/domain/runs/run';
import { createTrimmedTimeline } from '@/shared/domain/runs/runTimeline';
import { createSeries } from '@/shared/domain/runs/series';
import { computeSplits } from '@/shared/domain/runs/splits';
import { trimTrack } from '@/shared/domain/runs/trim';
import type { Units } from '@/shared/domain/settings';

import { defineQuery } from '../defineQuery';
import { selectRankedEfforts, type RankedEffort } from './personalBests';
import { selectOverlappingRun } from './runOverlaps';
import { selectRecording } from './runRecording';
import { selectRun } from './runRows';

export interface RunDetail {
  run: Run;
  isTrimmed: boolean;
  /** Null for a run without GPS points. */
  route: RouteShape | null;
  /** Empty for a run that has only totals, which also has no splits and no efforts. */
  profile: ProfilePoint[];
  splits: Record<Units, DetailedSplit[]>;
  efforts: RankedEffort[];
  /** Null unless the run followed a workout. */
  measuredWorkout: MeasuredWorkout | null;
  overlappingRun: Run | null;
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
      const recording = await selectRecording(reader, run);
      const timeline = createTrimmedTimeline(recording, run.trimEndAt);
      const { segments } = trimTrack(recording, run.trimEndAt);
      const sensors = {
        altitudes: createSeries(recording.samples, segments, 'altitudeMeters'),
        heartRates: createSeries(recording.samples, segments, 'heartRateBpm'),
      };
      const getSplits = (units: Units) => addSplitDetails(computeSplits(timeline, units), sensors);
      return {
        run,
        isTrimmed: run.trimEndAt !== null,
        route: createRouteShape(timeline.routeSamples, { progress: timeline.samples }),
        profile: createProfile(timeline, sensors),
        splits: { km: getSplits('km'), mi: getSplits('mi') },
        efforts: await selectRankedEfforts(reader, run),
        measuredWorkout:
          run.workout && measureWorkout(run.workout, run.stepEndSeconds ?? [], timeline),
        overlappingRun: await selectOverlappingRun(reader, run.key),
      };
    }),
);
