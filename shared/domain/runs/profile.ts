import { getMeanValue, type SeriesPoint } from './series';
import type { Split } from './splits';
import { getSecondsAtMeters, type Timeline } from './timeline';

export interface SensorSeries {
  altitudes: SeriesPoint[];
  heartRates: SeriesPoint[];
}

/** The run around one distance from its start. */
export interface ProfilePoint {
  meters: number;
  paceSecondsPerKm: number;
  altitudeMeters: number | null;
  heartRateBpm: number | null;
}

export interface DetailedSplit extends Split {
  /** The altitude at its end minus that at its start. */
  altitudeChangeMeters: number | null;
  averageHeartRateBpm: number | null;
}

/** A profile has one more point than this, however long the run. */
const PROFILE_INTERVAL_COUNT = 120;
/** Over a shorter distance, pace shows mostly the noise of GPS. */
const MIN_PACE_WINDOW_METERS = 250;
const PACE_WINDOW_INTERVAL_COUNT = 4;
const MIN_SENSOR_WINDOW_SECONDS = 30;

function getValueAround(series: readonly SeriesPoint[], seconds: number, windowSeconds: number) {
  return getMeanValue(series, seconds - windowSeconds / 2, seconds + windowSeconds / 2);
}

/** Returns evenly spaced points from the start to the finish, or none without distance samples. */
export function createProfile(timeline: Timeline, sensors: SensorSeries): ProfilePoint[] {
  const { samples, distanceMeters, movingSeconds } = timeline;
  if (samples.length === 0 || distanceMeters === 0) {
    return [];
  }
  const intervalMeters = distanceMeters / PROFILE_INTERVAL_COUNT;
  const windowMeters = Math.max(
    MIN_PACE_WINDOW_METERS,
    PACE_WINDOW_INTERVAL_COUNT * intervalMeters,
  );
  const windowSeconds = Math.max(MIN_SENSOR_WINDOW_SECONDS, movingSeconds / PROFILE_INTERVAL_COUNT);
  return Array.from({ length: PROFILE_INTERVAL_COUNT + 1 }, (_, index) => {
    const meters = index * intervalMeters;
    const startMeters = Math.max(0, meters - windowMeters / 2);
    const endMeters = Math.min(distanceMeters, meters + windowMeters / 2);
    const paceSeconds =
      getSecondsAtMeters(samples, endMeters) - getSecondsAtMeters(samples, startMeters);
    const seconds = getSecondsAtMeters(samples, meters);
    return {
      meters,
      paceSecondsPerKm: (1000 * paceSeconds) / (endMeters - startMeters),
      altitudeMeters: getValueAround(sensors.altitudes, seconds, windowSeconds),
      heartRateBpm: getValueAround(sensors.heartRates, seconds, windowSeconds),
    };
  });
}

export function addSplitDetails(splits: readonly Split[], sensors: SensorSeries): DetailedSplit[] {
  const getAltitude = (seconds: number) =>
    getValueAround(sensors.altitudes, seconds, MIN_SENSOR_WINDOW_SECONDS);
  let endSeconds = 0;
  return splits.map((split) => {
    const startSeconds = endSeconds;
    endSeconds += split.seconds;
    const [startMeters, endMeters] = [getAltitude(startSeconds), getAltitude(endSeconds)];
    return {
      ...split,
      altitudeChangeMeters:
        startMeters === null || endMeters === null ? null : endMeters - startMeters,
      averageHeartRateBpm: getMeanValue(sensors.heartRates, startSeconds, endSeconds),
    };
  });
}
