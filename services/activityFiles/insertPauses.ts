import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { LocationFix } from '@/shared/domain/runs/run';

import type { TrackSegment } from './activity';

/** A shorter difference from the timer is rounding, and creates no pause. */
const MIN_PAUSE_MS = 2000;
/** A longer interval between two fixes may hide a pause, whatever distance it covers. */
const MIN_GAP_MS = 30_000;
const SLOW_SPEED_FRACTION = 0.5;
/** Below the GPS filter's limit, with a margin for times that are rounded to milliseconds. */
const FILTER_SAFE_METERS_PER_MS = 0.01;

/** Consecutive fixes between which the runner was slow or the device recorded nothing. */
interface Stop {
  startIndex: number;
  endIndex: number;
  meters: number;
  durationMs: number;
  /** The part of `durationMs` that becomes a pause. */
  pauseMs: number;
}

function findStops(fixes: readonly LocationFix[], metersPerMs: number): Stop[] {
  const stops: Stop[] = [];
  fixes.forEach((fix, index) => {
    const previousFix = fixes[index - 1] ?? fix;
    const meters = getDistanceMeters(previousFix, fix);
    const durationMs = fix.t - previousFix.t;
    if (durationMs < MIN_GAP_MS && meters >= SLOW_SPEED_FRACTION * metersPerMs * durationMs) {
      return;
    }
    const stop = stops.at(-1);
    if (stop?.endIndex === index - 1) {
      stop.endIndex = index;
      stop.meters += meters;
      stop.durationMs += durationMs;
    } else {
      stops.push({ startIndex: index - 1, endIndex: index, meters, durationMs, pauseMs: 0 });
    }
  });
  return stops;
}

/**
 * Distributes `excessMs` over `stops`, longest first, and returns what is left. Each stop keeps
 * the time that its distance takes at `metersPerMs`.
 */
function assignPauses(stops: Stop[], excessMs: number, metersPerMs: number): number {
  const getAvailableMs = (stop: Stop) =>
    Math.floor(stop.durationMs - stop.pauseMs - stop.meters / metersPerMs);
  let remainingMs = excessMs;
  for (const stop of stops.sort((a, b) => getAvailableMs(b) - getAvailableMs(a))) {
    const addedMs = Math.min(remainingMs, getAvailableMs(stop));
    if (addedMs > 0 && stop.pauseMs + addedMs >= MIN_PAUSE_MS) {
      stop.pauseMs += addedMs;
      remainingMs -= addedMs;
    }
  }
  return remainingMs;
}

/** Returns the fixes of `stop`, timed to cover its distance at an even speed before the pause. */
function compressStop(fixes: readonly LocationFix[], stop: Stop): LocationFix[] {
  const stopFixes = fixes.slice(stop.startIndex, stop.endIndex + 1);
  const msPerMeter = stop.meters > 0 ? (stop.durationMs - stop.pauseMs) / stop.meters : 0;
  const startedAt = stopFixes[0]?.t ?? 0;
  let meters = 0;
  return stopFixes.map((fix, index) => {
    meters += getDistanceMeters(stopFixes[index - 1] ?? fix, fix);
    return { ...fix, t: startedAt + Math.round(meters * msPerMeter) };
  });
}

function splitSegment(segment: TrackSegment, stops: readonly Stop[]): TrackSegment[] {
  const { fixes } = segment;
  const parts: TrackSegment[] = [];
  let { startedAt } = segment;
  let startIndex = 0;
  for (const stop of stops.filter(({ pauseMs }) => pauseMs > 0)) {
    const resumedAt = fixes[stop.endIndex]?.t ?? segment.endedAt;
    parts.push({
      startedAt,
      endedAt: resumedAt - stop.pauseMs,
      fixes: fixes.slice(startIndex, stop.startIndex).concat(compressStop(fixes, stop)),
    });
    startedAt = resumedAt;
    startIndex = stop.endIndex;
  }
  return [...parts, { startedAt, endedAt: segment.endedAt, fixes: fixes.slice(startIndex) }];
}

/**
 * Turns `excessMs` of the longest stops into pauses. The distance covered during a stop moves to
 * the time before its pause, so the result needs the GPS filter again.
 *
 * @param metersPerMs The average speed by the device's timer.
 */
export function insertPauses(
  segments: readonly TrackSegment[],
  excessMs: number,
  metersPerMs: number,
): TrackSegment[] {
  const stopsBySegment = segments.map(({ fixes }) => findStops(fixes, metersPerMs));
  const stops = stopsBySegment.flat();
  let remainingMs = excessMs;
  // The last speed gives up a distance, which the runner covered while the timer was stopped.
  for (const stopMetersPerMs of [metersPerMs, FILTER_SAFE_METERS_PER_MS, Infinity]) {
    if (remainingMs >= MIN_PAUSE_MS) {
      remainingMs = assignPauses(stops, remainingMs, stopMetersPerMs);
    }
  }
  return segments.flatMap((segment, index) => splitSegment(segment, stopsBySegment[index] ?? []));
}
