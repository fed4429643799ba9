import { isNumberBetween } from '@/shared/domain/runs/pointBounds';
import type { RunPoint, RunRecording, RunSample } from '@/shared/domain/runs/run';

import { hasPosition, type DeviceTotals, type Segment, type TrackRecord } from '../activity';
import { getEndTime, getStartTime, hasDistance } from './segments';

// Devices write 0, 255 and -500 for "not measured".
const HEART_RATE_RANGE_BPM = [25, 250] as const;
const ALTITUDE_RANGE_METERS = [-450, 9000] as const;
const GAIN_RANGE_METERS = [0, 50_000] as const;

function keepInRange(value: number | null, [min, max]: readonly [number, number]): number | null {
  return isNumberBetween(value, min, max) ? value : null;
}

function toSample(record: TrackRecord, t: number): RunSample {
  return {
    t,
    distanceMeters: hasDistance(record) ? record.distanceMeters : null,
    altitudeMeters: keepInRange(record.altitudeMeters, ALTITUDE_RANGE_METERS),
    heartRateBpm: keepInRange(record.heartRateBpm, HEART_RATE_RANGE_BPM),
  };
}

/** Returns `segments` in the form that is stored, in which all times increase. */
export function toRunRecording(segments: readonly Segment[], totals: DeviceTotals): RunRecording {
  const points: RunPoint[] = [];
  const samples: RunSample[] = [];
  let previousTime = -Infinity;
  segments.forEach((records, segment) => {
    const endedAt = getEndTime(records);
    for (const record of records) {
      // A pause of under a second gives two segments a record with the same time.
      const t = record.t > previousTime ? record.t : previousTime + 1;
      if (t > endedAt) {
        break;
      }
      previousTime = t;
      if (hasPosition(record)) {
        const accuracyM = record.accuracyM > 0 ? record.accuracyM : null;
        points.push({ t, lat: record.lat, lon: record.lon, accuracyM, segment });
      }
      const sample = toSample(record, t);
      if ((sample.distanceMeters ?? sample.altitudeMeters ?? sample.heartRateBpm) !== null) {
        samples.push(sample);
      }
    }
  });
  return {
    segments: segments.map((records, segment) => ({
      segment,
      startedAt: getStartTime(records),
      endedAt: getEndTime(records),
    })),
    points,
    samples,
    reportedMeters: totals.distanceMeters,
    reportedGainMeters: keepInRange(totals.elevationGainMeters, GAIN_RANGE_METERS),
    reportedHeartRateBpm: keepInRange(totals.averageHeartRateBpm, HEART_RATE_RANGE_BPM),
  };
}
