import { MS_PER_MINUTE } from '@/shared/domain/localDate';

import { hasPosition, type Segment, type TrackRecord } from '../activity';
import { getEndTime, getStartTime, sumRouteMeters } from './segments';

const MIN_JUMP_MS = MS_PER_MINUTE;
const MAX_MISDATED_RECORD_COUNT = 3;
/** A few records that lie further before or after all the others have a wrong date. */
const MAX_EDGE_GAP_MS = 30 * MS_PER_MINUTE;

/** Splits `records` wherever the time jumps in either direction. */
function splitAtJumps(records: readonly TrackRecord[]): Segment[] {
  const stretches: Segment[] = [];
  let stretch: Segment = [];
  let previousTime = Infinity;
  for (const record of records) {
    if (Math.abs(record.t - previousTime) > MIN_JUMP_MS) {
      stretch = [];
      stretches.push(stretch);
    }
    stretch.push(record);
    previousTime = record.t;
  }
  return stretches;
}

function isLong(stretch: Segment | undefined): boolean {
  return stretch !== undefined && stretch.length > MAX_MISDATED_RECORD_COUNT;
}

function isMisdated(previous: Segment | undefined, stretch: Segment, next: Segment | undefined) {
  if (isLong(stretch) || !(isLong(previous) || isLong(next))) {
    return false;
  }
  const gapBeforeMs = previous ? getStartTime(stretch) - getEndTime(previous) : 0;
  const gapAfterMs = next ? getStartTime(next) - getEndTime(stretch) : 0;
  const isAtEdge = !previous || !next;
  return (
    gapBeforeMs < 0 || gapAfterMs < 0 || (isAtEdge && gapBeforeMs + gapAfterMs > MAX_EDGE_GAP_MS)
  );
}

/** Removes the few records whose time contradicts those around them in the file. */
export function dropMisdatedRecords(records: readonly TrackRecord[]): TrackRecord[] {
  const stretches = splitAtJumps(records);
  return stretches
    .filter((stretch, index) => !isMisdated(stretches[index - 1], stretch, stretches[index + 1]))
    .flat();
}

/** Some apps shuffle whole points, and some only their times. The shorter route is the true one. */
function sortByTime(records: Segment): Segment {
  if (records.every((record, index) => record.t >= (records[index - 1] ?? record).t)) {
    return records;
  }
  const sortedRecords = [...records].sort((a, b) => a.t - b.t);
  return sumRouteMeters([sortedRecords]) <= sumRouteMeters([records])
    ? sortedRecords
    : records.map((record, index) => ({ ...record, t: (sortedRecords[index] ?? record).t }));
}

function selectMeasured(value: number, fallback: number): number {
  return Number.isNaN(value) ? fallback : value;
}

function mergeRecords(first: TrackRecord, second: TrackRecord): TrackRecord {
  return {
    ...(hasPosition(first) ? first : second),
    distanceMeters: selectMeasured(second.distanceMeters, first.distanceMeters),
    altitudeMeters: selectMeasured(second.altitudeMeters, first.altitudeMeters),
    heartRateBpm: selectMeasured(second.heartRateBpm, first.heartRateBpm),
  };
}

/** Merges the neighbours in sorted `records` that have the same time. */
export function mergeSimultaneousRecords(records: readonly TrackRecord[]): Segment {
  const segment: Segment = [];
  let previous: TrackRecord | undefined;
  for (const record of records) {
    if (previous?.t === record.t) {
      previous = mergeRecords(previous, record);
      segment[segment.length - 1] = previous;
    } else {
      previous = record;
      segment.push(record);
    }
  }
  return segment;
}

/** Returns segments that do not overlap, in order, each with records of increasing times. */
export function orderRecords(fileSegments: readonly Segment[]): Segment[] {
  const segments = fileSegments
    .filter(({ length }) => length > 0)
    .map((records) => sortByTime(dropMisdatedRecords(records)))
    .sort((a, b) => getStartTime(a) - getStartTime(b));
  let previousEnd = -Infinity;
  return segments.flatMap((records) => {
    const segment = mergeSimultaneousRecords(records.filter(({ t }) => t >= previousEnd));
    if (segment.length === 0) {
      return [];
    }
    previousEnd = getEndTime(segment);
    return [segment];
  });
}
