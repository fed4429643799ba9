import { addFix, startTrack } from '@/shared/domain/recording/track';
import type { RunPoint, RunSegment, RunTrack } from '@/shared/domain/runs/run';
import { processSlices } from '@/shared/utils/processSlices';

import { POINTS_PER_SLICE } from './watchPayload';

async function filterSegmentFixes(
  { segment, startedAt, endedAt }: RunSegment,
  fixes: readonly RunPoint[],
): Promise<RunPoint[]> {
  const sortedFixes = fixes.filter(({ t }) => t <= endedAt).sort((a, b) => a.t - b.t);
  let track = { ...startTrack(startedAt), segment };
  let keptPoints: RunPoint[] = [];
  await processSlices(sortedFixes, POINTS_PER_SLICE, (slice) => {
    for (const fix of slice) {
      const update = addFix(track, fix);
      track = update.track;
      keptPoints = update.isRepair ? [] : keptPoints;
      keptPoints.push(...update.addedPoints);
    }
  });
  return keptPoints;
}

/**
 * Passes a watch's raw fixes through the phone recorder's filter, which also replaces a wrong first
 * fix. Drops invalid fixes, and cached ones from outside their segment.
 */
export async function filterWatchPoints({ segments, points }: RunTrack): Promise<RunPoint[]> {
  const fixesBySegment = new Map(segments.map(({ segment }) => [segment, [] as RunPoint[]]));
  for (const point of points) {
    // watchOS reports a negative accuracy for an invalid fix.
    if ((point.accuracyM ?? 0) >= 0) {
      fixesBySegment.get(point.segment)?.push(point);
    }
  }
  const pointsBySegment: RunPoint[][] = [];
  for (const segment of segments) {
    const fixes = fixesBySegment.get(segment.segment) ?? [];
    pointsBySegment.push(await filterSegmentFixes(segment, fixes));
  }
  return pointsBySegment.flat();
}
