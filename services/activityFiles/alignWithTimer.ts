import type { TrackSegment } from './activity';
import { insertPauses } from './insertPauses';
import { filterSegments, sumDistanceMeters, sumDurationMs } from './trackSegments';

/** Shortens `segment` to its fixes, plus `paddingFraction` of the time before and after them. */
function trimSegment(segment: TrackSegment, paddingFraction: number): TrackSegment {
  const firstTime = segment.fixes[0]?.t ?? segment.startedAt;
  const lastTime = segment.fixes.at(-1)?.t ?? segment.startedAt;
  return {
    startedAt: firstTime - Math.round((firstTime - segment.startedAt) * paddingFraction),
    endedAt: lastTime + Math.round((segment.endedAt - lastTime) * paddingFraction),
    fixes: segment.fixes,
  };
}

/**
 * Makes the durations of filtered `segments` add up to `timerMs`, as far as their records allow.
 * With no timer, each segment lasts from its first fix to its last.
 */
export function alignWithTimer(
  segments: readonly TrackSegment[],
  timerMs: number | null,
): TrackSegment[] {
  const trimmedSegments = segments.map((segment) => trimSegment(segment, 0));
  const excessMs = timerMs === null ? 0 : sumDurationMs(trimmedSegments) - timerMs;
  if (timerMs === null || excessMs === 0) {
    return trimmedSegments;
  }
  if (excessMs > 0) {
    const metersPerMs = sumDistanceMeters(segments) / timerMs;
    return filterSegments(insertPauses(trimmedSegments, excessMs, metersPerMs));
  }
  // The timer also ran while the device had no position.
  const paddingMs = sumDurationMs(segments) - sumDurationMs(trimmedSegments);
  return segments.map((segment) => trimSegment(segment, Math.min(1, -excessMs / paddingMs)));
}
