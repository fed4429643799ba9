import { getRejectionReason } from '@/shared/domain/runs/gpsFilter';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { LocationFix, RunTrack } from '@/shared/domain/runs/run';

import type { Interval, TrackSegment } from './activity';

/**
 * Applies the GPS filter to each segment. In the result, segments do not overlap and the times of
 * all fixes increase, so `filterPoints` keeps every one.
 */
export function filterSegments(segments: readonly TrackSegment[]): TrackSegment[] {
  let previousEnd = -Infinity;
  let previousFixTime = -Infinity;
  return [...segments]
    .sort((a, b) => a.startedAt - b.startedAt)
    .map((segment) => {
      const startedAt = Math.max(segment.startedAt, previousEnd);
      const fixes: LocationFix[] = [];
      for (const fix of segment.fixes) {
        const isInside = fix.t >= startedAt && fix.t <= segment.endedAt;
        if (isInside && getRejectionReason(fix, fixes.at(-1)) === null) {
          fixes.push(fix);
        }
      }
      // A pause of under a second gives two segments a fix with the same time.
      const [firstFix, secondFix] = fixes;
      if (firstFix?.t === previousFixTime) {
        const hasRoom = secondFix !== undefined && secondFix.t > firstFix.t + 1;
        fixes.splice(0, 1, ...(hasRoom ? [{ ...firstFix, t: firstFix.t + 1 }] : []));
      }
      previousEnd = Math.max(segment.endedAt, startedAt);
      previousFixTime = fixes.at(-1)?.t ?? previousFixTime;
      return { startedAt, endedAt: previousEnd, fixes };
    });
}

export function sumDurationMs(segments: readonly Interval[]): number {
  return segments.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0);
}

export function sumDistanceMeters(segments: readonly TrackSegment[]): number {
  let meters = 0;
  for (const { fixes } of segments) {
    let previousFix: LocationFix | undefined;
    for (const fix of fixes) {
      meters += previousFix ? getDistanceMeters(previousFix, fix) : 0;
      previousFix = fix;
    }
  }
  return meters;
}

/** Numbers `trackSegments` from 0, and returns them in the form that is stored. */
export function toRunTrack(trackSegments: readonly TrackSegment[]): RunTrack {
  return {
    segments: trackSegments.map(({ startedAt, endedAt }, segment) => ({
      segment,
      startedAt,
      endedAt,
    })),
    points: trackSegments.flatMap(({ fixes }, segment) =>
      fixes.map(({ t, lat, lon, accuracyM }) => ({ t, lat, lon, accuracyM, segment })),
    ),
  };
}
