import type { RunPoint, RunRecording, RunSample } from '@/shared/domain/runs/run';

import { hasPosition, type DeviceTotals, type Segment, type TrackRecord } from '../activity';
import { getEndTime, getStartTime } from './segments';

/** Storage drops the values that are out of range, such as a heart rate of 0. */
function toSample(record: TrackRecord, t: number): RunSample {
  const { distanceMeters, altitudeMeters, heartRateBpm } = record;
  return {
    t,
    distanceMeters: Number.isNaN(distanceMeters) ? null : distanceMeters,
    altitudeMeters: Number.isNaN(altitudeMeters) ? null : altitudeMeters,
    heartRateBpm: Number.isNaN(heartRateBpm) ? null : heartRateBpm,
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
    reportedGainMeters: totals.elevationGainMeters,
    reportedHeartRateBpm: totals.averageHeartRateBpm,
  };
}
