import { addFix, startTrack } from '@/shared/domain/recording/track';
import type { RunPoint, RunTrack } from '@/shared/domain/runs/run';

/**
 * Passes a watch's raw fixes through the phone recorder's filter, which also replaces a wrong first
 * fix. Drops invalid fixes, and cached ones from outside their segment.
 */
export function filterWatchPoints({ segments, points }: RunTrack): RunPoint[] {
  const fixesBySegment = new Map(segments.map(({ segment }) => [segment, [] as RunPoint[]]));
  for (const point of points) {
    // watchOS reports a negative accuracy for an invalid fix.
    if ((point.accuracyM ?? 0) >= 0) {
      fixesBySegment.get(point.segment)?.push(point);
    }
  }
  return segments.flatMap(({ segment, startedAt, endedAt }) => {
    const fixes = (fixesBySegment.get(segment) ?? []).filter(({ t }) => t <= endedAt);
    let track = { ...startTrack(startedAt), segment };
    let keptPoints: RunPoint[] = [];
    for (const fix of fixes.sort((a, b) => a.t - b.t)) {
      const update = addFix(track, fix);
      track = update.track;
      keptPoints = update.isRepair ? [] : keptPoints;
      keptPoints.push(...update.addedPoints);
    }
    return keptPoints;
  });
}
