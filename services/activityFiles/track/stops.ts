import { MS_PER_SECOND } from '@/shared/domain/localDate';

import { createTrackRecord, type Interval, type Segment, type TrackRecord } from '../activity';
import { getEndTime, getStartTime, getStepMeters, isMeasured } from './segments';

const MIN_GAP_MS = 10_000;
const MIN_STANDING_MS = 20_000;
const STANDING_RADIUS_METERS = 5;

/** An interval in which the runner stood still, or the device recorded nothing. */
export interface Stop {
  from: TrackRecord;
  to: TrackRecord;
}

/** An interval to remove. */
export interface Pause extends Interval {
  /** A stop whose distance the runner covers, in a straight line, just before the pause. */
  travel?: Stop;
}

/** Returns the index of the last of the records that stay near the one at `startIndex`. */
function findStandingEnd(records: readonly TrackRecord[], start: TrackRecord, startIndex: number) {
  let index = startIndex + 1;
  for (let record = records[index]; record; record = records[++index]) {
    if (!(getStepMeters(start, record) <= STANDING_RADIUS_METERS)) {
      break;
    }
  }
  return index - 1;
}

/**
 * Finds each stretch of 20 s or more within 5 m of its first record, and each gap of 10 s or more
 * that is slower than `maxGapSpeed`, in metres per second. Adjacent ones are joined.
 */
export function findStops(segment: Segment, maxGapSpeed: number): Stop[] {
  const records = segment.filter(isMeasured);
  const stops: Stop[] = [];

  function addStop(from: TrackRecord, to: TrackRecord) {
    const lastStop = stops.at(-1);
    if (lastStop && from.t <= lastStop.to.t) {
      lastStop.to = to;
    } else {
      stops.push({ from, to });
    }
  }

  // Searching once a second keeps the time linear for a file of very dense records.
  let nextSearchTime = -Infinity;
  records.forEach((record, index) => {
    if (record.t >= nextSearchTime) {
      const end = records[findStandingEnd(records, record, index)] ?? record;
      const isStanding = end.t - record.t >= MIN_STANDING_MS;
      nextSearchTime = isStanding ? end.t : record.t + MS_PER_SECOND;
      if (isStanding) {
        addStop(record, end);
      }
    }
    const next = records[index + 1];
    if (next && next.t - record.t >= MIN_GAP_MS && next.t > (stops.at(-1)?.to.t ?? 0)) {
      if (getStepMeters(record, next) < (maxGapSpeed * (next.t - record.t)) / MS_PER_SECOND) {
        addStop(record, next);
      }
    }
  });
  return stops;
}

/** Splits `segment` at `pauses`, which are in order, and drops the records inside them. */
export function removePauses(segment: Segment, pauses: readonly Pause[]): Segment[] {
  const parts: Segment[] = [];
  let startIndex = 0;
  let index = 0;
  for (const { startedAt, endedAt, travel } of pauses) {
    while ((segment[index]?.t ?? Infinity) <= (travel?.from.t ?? startedAt)) {
      index += 1;
    }
    const part = segment.slice(startIndex, index);
    if (getEndTime(part) < startedAt) {
      part.push({ ...(travel?.to ?? createTrackRecord()), t: startedAt });
    }
    parts.push(part);
    while ((segment[index]?.t ?? Infinity) < endedAt) {
      index += 1;
    }
    startIndex = index;
  }
  parts.push(segment.slice(startIndex));
  return parts.filter((part) => getEndTime(part) > getStartTime(part));
}
