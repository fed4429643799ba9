import { MS_PER_SECOND } from '@/shared/domain/localDate';

import { getDistanceMeters } from './haversine';
import type { RunPoint, RunSegment, RunTotals, RunTrack } from './run';
import { findFirstIndex } from './series';

/** Cumulative distance and moving time since the start of a run. */
export interface Progress {
  meters: number;
  seconds: number;
}

export interface TimelineSample extends Progress {
  point: RunPoint;
}

/** A run with its pauses removed. `meters` and `seconds` never decrease along `samples`. */
export interface Timeline<Sample extends Progress = Progress> extends RunTotals {
  samples: Sample[];
}

/** Absorbs floating-point error, so that a route of exactly 5 km reaches 5 km. */
export const ROUNDING_TOLERANCE_METERS = 0.01;

/** Returns true if a measured distance of `meters` reaches `requiredMeters`. */
export function coversDistance(meters: number, requiredMeters: number): boolean {
  return meters + ROUNDING_TOLERANCE_METERS >= requiredMeters;
}

export function roundToSeconds(durationMs: number): number {
  return Math.round(durationMs / MS_PER_SECOND);
}

export function sumMovingMs(segments: readonly RunSegment[]): number {
  return segments.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0);
}

/** Returns the moving time, rounded to whole seconds. */
export function sumMovingSeconds(segments: readonly RunSegment[]): number {
  return roundToSeconds(sumMovingMs(segments));
}

/** Measures the distance between the positions of `points`. */
export function createTimeline({ segments, points }: RunTrack): Timeline<TimelineSample> {
  const samples: TimelineSample[] = [];
  let meters = 0;
  let previousSegmentsMs = 0;
  let pointIndex = 0;
  for (const { segment, startedAt, endedAt } of segments) {
    const durationMs = endedAt - startedAt;
    let previousPoint: RunPoint | undefined;
    for (let point = points[pointIndex]; point?.segment === segment; point = points[++pointIndex]) {
      meters += previousPoint ? getDistanceMeters(previousPoint, point) : 0;
      previousPoint = point;
      // The GPS clock and the device clock can disagree, so a point can fall outside its segment.
      const t = point.t < startedAt ? startedAt : point.t;
      const segmentMs = t > endedAt ? durationMs : t - startedAt;
      const seconds = (previousSegmentsMs + segmentMs) / MS_PER_SECOND;
      samples.push({ meters, seconds, point });
    }
    previousSegmentsMs += durationMs;
  }
  return { samples, distanceMeters: meters, movingSeconds: sumMovingSeconds(segments) };
}

/** Returns the position of `value` between `from` and `to`, clamped to the range 0 to 1. */
export function getFraction(value: number, from: number, to: number): number {
  if (value >= to) {
    return 1;
  }
  return value <= from ? 0 : (value - from) / (to - from);
}

/** Returns the moving time at `meters`, by linear interpolation clamped to `from` and `to`. */
export function interpolateSeconds(from: Progress, to: Progress, meters: number): number {
  return from.seconds + getFraction(meters, from.meters, to.meters) * (to.seconds - from.seconds);
}

/** Returns the first sample for which `isReached` is true, and the one before it. */
function findInterval(samples: readonly Progress[], isReached: (sample: Progress) => boolean) {
  const index = findFirstIndex(samples, isReached);
  const from = samples[index - 1] ?? { meters: 0, seconds: 0 };
  return { from, to: samples[index] ?? from };
}

/** Returns the moving time at which `samples` first reach `meters`. */
export function getSecondsAtMeters(samples: readonly Progress[], meters: number): number {
  const { from, to } = findInterval(samples, (sample) => coversDistance(sample.meters, meters));
  return interpolateSeconds(from, to, meters);
}

/** Returns the distance at a moving time. After the last sample it stays constant. */
export function getProgressAt(samples: readonly Progress[], seconds: number): Progress {
  const { from, to } = findInterval(samples, (sample) => sample.seconds >= seconds);
  const fraction = getFraction(seconds, from.seconds, to.seconds);
  return { meters: from.meters + fraction * (to.meters - from.meters), seconds };
}
