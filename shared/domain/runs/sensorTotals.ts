import { computeElevationGain } from './elevation';
import type { RunRecording, RunSource } from './run';
import { createSeries, getMeanValue } from './series';
import { getMovingSecondsAt } from './trim';

interface SensorTotals {
  elevationGainMeters: number | null;
  averageHeartRateBpm: number | null;
}

function getElevationGain(recording: RunRecording, source: RunSource, endSeconds: number) {
  const { samples, segments, reportedGainMeters } = recording;
  if (reportedGainMeters !== null && endSeconds === Infinity) {
    return reportedGainMeters;
  }
  const altitudes = createSeries(samples, segments, 'altitudeMeters');
  const keptAltitudes = altitudes.filter(({ seconds }) => seconds <= endSeconds);
  const keptMeters = computeElevationGain(keptAltitudes, source);
  if (reportedGainMeters === null) {
    return keptMeters;
  }
  // A trimmed run keeps its share of the device's total, so that a trim never adds climb.
  const wholeMeters = computeElevationGain(altitudes, source);
  return reportedGainMeters * (wholeMeters ? Math.min(1, (keptMeters ?? 0) / wholeMeters) : 1);
}

function getAverageHeartRate(recording: RunRecording, endSeconds: number) {
  const { samples, segments, reportedHeartRateBpm } = recording;
  if (reportedHeartRateBpm !== null && endSeconds === Infinity) {
    return reportedHeartRateBpm;
  }
  const heartRates = createSeries(samples, segments, 'heartRateBpm');
  return getMeanValue(heartRates, 0, endSeconds) ?? reportedHeartRateBpm;
}

/** Returns the device's totals where it reported them, and otherwise those of the samples. */
export function computeSensorTotals(
  recording: RunRecording,
  source: RunSource,
  trimEndAt: number | null,
): SensorTotals {
  const endSeconds =
    trimEndAt === null ? Infinity : getMovingSecondsAt(recording.segments, trimEndAt);
  return {
    elevationGainMeters: getElevationGain(recording, source, endSeconds),
    averageHeartRateBpm: getAverageHeartRate(recording, endSeconds),
  };
}
