import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { MAX_SPEED_METERS_PER_SECOND, removeWrongFixes } from '@/shared/domain/runs/fixRepair';
import { MAX_ACCURACY_METERS } from '@/shared/domain/runs/gpsFilter';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { Position } from '@/shared/domain/runs/run';

import { hasPosition, removePosition, type Segment, type TrackRecord } from '../activity';
import { hasDistance } from './segments';

const ORIGIN: Position = { lat: 0, lon: 0 };
const ORIGIN_RADIUS_METERS = 50_000;
/** Devices smooth and round their distance, so one step can exceed the speed limit by this much. */
const DISTANCE_SLACK_METERS = 50;

/** Some devices write 0°, 0° while they have no fix. A run that is really there keeps it. */
function dropPlaceholderFixes(fixes: TrackRecord[]): TrackRecord[] {
  const otherFixes = fixes.filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  const [firstFix] = otherFixes;
  return firstFix && getDistanceMeters(ORIGIN, firstFix) > ORIGIN_RADIUS_METERS
    ? otherFixes
    : fixes;
}

/** Removes the position of each record that the GPS rules discard. Its other values stay. */
export function repairPositions(segment: Segment): void {
  const accurateFixes = segment.filter(
    (record) => hasPosition(record) && !(record.accuracyM > MAX_ACCURACY_METERS),
  );
  const keptFixes = removeWrongFixes(dropPlaceholderFixes(accurateFixes));
  let keptIndex = 0;
  for (const record of segment) {
    if (record === keptFixes[keptIndex]) {
      keptIndex += 1;
    } else {
      removePosition(record);
    }
  }
}

/**
 * Makes the device's distances count from 0 through `segments`, and returns their total. A step
 * across a pause, backwards (some devices restart at each lap) or at an impossible speed adds nothing.
 */
export function accumulateDistances(segments: readonly Segment[]): number {
  let totalMeters = 0;
  for (const segment of segments) {
    let previousMeters = NaN;
    let changedAt = NaN;
    for (const record of segment.filter(hasDistance)) {
      const stepMeters = record.distanceMeters - previousMeters;
      const maxMeters = (MAX_SPEED_METERS_PER_SECOND * (record.t - changedAt)) / MS_PER_SECOND;
      if (stepMeters > 0 && stepMeters <= maxMeters + DISTANCE_SLACK_METERS) {
        totalMeters += stepMeters;
      }
      changedAt = stepMeters === 0 ? changedAt : record.t;
      previousMeters = record.distanceMeters;
      record.distanceMeters = totalMeters;
    }
  }
  return totalMeters;
}
