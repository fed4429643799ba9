import { MS_PER_SECOND } from '@/shared/domain/localDate';

import type { RunSegment, RunTrack } from './run';
import { getFraction, type Progress, type Timeline } from './timeline';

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

/** Returns the moving time up to `instant`, unrounded. */
export function getMovingSecondsAt(segments: readonly RunSegment[], instant: number): number {
  const movingMs = segments.reduce(
    (sum, { startedAt, endedAt }) => sum + Math.max(0, Math.min(endedAt, instant) - startedAt),
    0,
  );
  return movingMs / MS_PER_SECOND;
}

/** Returns the distance that remains when a run is trimmed at `movingSeconds`. */
export function getTrimmedMeters(samples: readonly Progress[], movingSeconds: number): number {
  return samples.findLast((sample) => sample.seconds <= movingSeconds)?.meters ?? 0;
}

/** Returns the average speed, in meters per second, of each of `intervalCount` equal intervals. */
export function computeSpeeds(timeline: Timeline, intervalCount: number): number[] {
  const intervalSeconds = timeline.movingSeconds / intervalCount;
  const speeds: number[] = [];
  let startMeters = 0;
  let previous: Progress = { meters: 0, seconds: 0 };
  const finish = { meters: timeline.distanceMeters, seconds: Infinity };
  for (const sample of [...timeline.samples, finish]) {
    let endSeconds = (speeds.length + 1) * intervalSeconds;
    while (speeds.length < intervalCount && endSeconds <= sample.seconds) {
      const fraction = getFraction(endSeconds, previous.seconds, sample.seconds);
      const endMeters = previous.meters + fraction * (sample.meters - previous.meters);
      speeds.push((endMeters - startMeters) / intervalSeconds);
      startMeters = endMeters;
      endSeconds += intervalSeconds;
    }
    previous = sample;
  }
  return speeds;
}
