import type { Segment } from '../activity';
import { isMeasured } from './segments';
import { findStops, removePauses } from './stops';

/** A gap at a higher speed, such as a tunnel, is part of the run. */
const MAX_STOP_METERS_PER_SECOND = 0.5;

/** For a file without a timer: keeps the time between the first and the last fix, less the stops. */
export function removeStops(segments: readonly Segment[]): Segment[] {
  return segments.flatMap((segment) => {
    const measuredPart = segment.slice(
      Math.max(0, segment.findIndex(isMeasured)),
      segment.findLastIndex(isMeasured) + 1,
    );
    const pauses = findStops(measuredPart, MAX_STOP_METERS_PER_SECOND).map(({ from, to }) => ({
      startedAt: from.t,
      endedAt: to.t,
    }));
    return removePauses(measuredPart, pauses);
  });
}
