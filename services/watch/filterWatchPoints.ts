import { applyFixSequence, createFixRepair } from '@/shared/domain/runs/fixRepair';
import { isAccurate } from '@/shared/domain/runs/gpsFilter';
import type { RunPoint, RunTrack } from '@/shared/domain/runs/run';
import { processSlices } from '@/shared/utils/processSlices';

import { POINTS_PER_SLICE } from './watchPayload';

async function repairSegment(fixes: readonly RunPoint[]): Promise<RunPoint[]> {
  const repair = createFixRepair<RunPoint>();
  const keptPoints: RunPoint[] = [];
  await processSlices(fixes, POINTS_PER_SLICE, (slice) => {
    for (const fix of slice) {
      const sequence = repair.addFix(fix);
      if (sequence) {
        applyFixSequence(keptPoints, sequence);
      }
    }
  });
  return keptPoints;
}

/**
 * Applies the phone's GPS rules and repair to a watch's raw fixes. Drops invalid fixes, and cached
 * ones from outside their segment.
 */
export async function filterWatchPoints({ segments, points }: RunTrack): Promise<RunPoint[]> {
  const fixesBySegment = new Map(segments.map(({ segment }) => [segment, [] as RunPoint[]]));
  for (const point of points) {
    // watchOS reports a negative accuracy for an invalid fix.
    if ((point.accuracyM ?? 0) >= 0 && isAccurate(point)) {
      fixesBySegment.get(point.segment)?.push(point);
    }
  }
  const pointsBySegment: RunPoint[][] = [];
  // A trim cuts a run at an instant, so times also increase from one segment to the next.
  let lastPointTime = -Infinity;
  for (const { segment, startedAt, endedAt } of segments) {
    const fixes = (fixesBySegment.get(segment) ?? [])
      .filter(({ t }) => t >= startedAt && t <= endedAt && t > lastPointTime)
      .sort((first, second) => first.t - second.t);
    const keptPoints = await repairSegment(fixes);
    pointsBySegment.push(keptPoints);
    lastPointTime = keptPoints.at(-1)?.t ?? lastPointTime;
  }
  return pointsBySegment.flat();
}
