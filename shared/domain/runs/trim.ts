import { MS_PER_SECOND } from '@/shared/domain/localDate';

import type { RunSegment, RunTrack } from './run';

/** Returns the part of `track` up to and including the instant `trimEndAt`, or all of it if null. */
export function trimTrack(track: RunTrack, trimEndAt: number | null): RunTrack {
  if (trimEndAt === null) {
    return track;
  }
  return {
    segments: track.segments
      .filter((segment) => segment.startedAt < trimEndAt)
      .map((segment) => ({ ...segment, endedAt: Math.min(segment.endedAt, trimEndAt) })),
    points: track.points.filter((point) => point.t <= trimEndAt),
  };
}

/** Returns the instant at which the moving time reaches `movingSeconds`, or null if it never does. */
export function getTrimEndAt(
  segments: readonly RunSegment[],
  movingSeconds: number,
): number | null {
  let remainingMs = Math.round(movingSeconds * MS_PER_SECOND);
  for (const { startedAt, endedAt } of segments) {
    if (remainingMs <= endedAt - startedAt) {
      return startedAt + remainingMs;
    }
    remainingMs -= endedAt - startedAt;
  }
  return null;
}
