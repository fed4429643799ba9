import type { RunPoint, RunSample, RunTrack } from '@/shared/domain/runs/run';
import { createTimeline } from '@/shared/domain/runs/timeline';

/** With `samples`, a file has a record for each of them, and otherwise one for each point. */
export interface SampleTrack extends RunTrack {
  samples?: RunSample[];
}

export type SampleRecord = { t: number } & Partial<RunPoint & RunSample>;

export interface DeviceOptions {
  /** Defaults to the moving time of the track. */
  timerSeconds?: number;
  /** Defaults to the distance of the track. */
  deviceMeters?: number;
  averageHeartRateBpm?: number;
}

/** Returns the records of each segment. */
export function listRecords({ segments, points, samples }: SampleTrack): SampleRecord[][] {
  const pointsByTime = new Map(points.map((point) => [point.t, point]));
  return segments.map(
    ({ segment, startedAt, endedAt }) =>
      samples
        ?.filter(({ t }) => t >= startedAt && t <= endedAt)
        .map((sample) => ({ ...pointsByTime.get(sample.t), ...sample })) ??
      points.filter((point) => point.segment === segment),
  );
}

export function getDeviceTotals(track: RunTrack, options: DeviceOptions) {
  const { movingSeconds, distanceMeters } = createTimeline(track);
  const { timerSeconds = movingSeconds, deviceMeters = distanceMeters } = options;
  return { timerSeconds, deviceMeters, startedAt: track.segments[0]?.startedAt ?? 0 };
}
