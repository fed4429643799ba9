import { getDistanceMeters } from '@/shared/domain/runs/haversine';

import { hasPosition, type Segment, type TrackRecord } from '../activity';

export function getStartTime(segment: Segment): number {
  return segment[0]?.t ?? NaN;
}

export function getEndTime(segment: Segment): number {
  return segment.at(-1)?.t ?? NaN;
}

export function sumDurationMs(segments: readonly Segment[]): number {
  return segments.reduce((sum, segment) => sum + getEndTime(segment) - getStartTime(segment), 0);
}

export function hasDistance(record: TrackRecord): boolean {
  return !Number.isNaN(record.distanceMeters);
}

/** Returns true if `record` tells how far the runner had come. */
export function isMeasured(record: TrackRecord): boolean {
  return hasPosition(record) || hasDistance(record);
}

/** Returns the greater of the straight line and the device's distance, or NaN with neither. */
export function getStepMeters(from: TrackRecord, to: TrackRecord): number {
  const routeMeters = getDistanceMeters(from, to);
  const deviceMeters = to.distanceMeters - from.distanceMeters;
  return deviceMeters > routeMeters || Number.isNaN(routeMeters) ? deviceMeters : routeMeters;
}

export function sumRouteMeters(segments: readonly Segment[]): number {
  let meters = 0;
  for (const segment of segments) {
    let previousFix: TrackRecord | undefined;
    for (const fix of segment.filter(hasPosition)) {
      meters += previousFix ? getDistanceMeters(previousFix, fix) : 0;
      previousFix = fix;
    }
  }
  return meters;
}
