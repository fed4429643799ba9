import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { Position, RunSample, RunTrack } from '@/shared/domain/runs/run';
import { createTimeline } from '@/shared/domain/runs/timeline';

export interface SampleOptions {
  /** Epoch milliseconds. Default: Sunday 2027-01-10 08:00Z. */
  startedAt?: number;
  /** The distance of each segment. Default: one of 1,200 m. */
  segmentMeters?: readonly number[];
  /** The time between two segments. Default: 120. */
  pauseSeconds?: number;
  /** Default: 5. */
  intervalSeconds?: number;
}

const PACE_SECONDS_PER_KM = 300;

/** Returns a run at 5:00 /km. Each segment resumes where the one before it paused. */
export function createSampleTrack(options: SampleOptions = {}): RunTrack {
  const { segmentMeters = [1200], pauseSeconds = 120, intervalSeconds = 5 } = options;
  let { startedAt = Date.UTC(2027, 0, 10, 8) } = options;
  let origin: Position | undefined;
  const track: RunTrack = { segments: [], points: [] };
  segmentMeters.forEach((distanceMeters, segment) => {
    const route = createSyntheticRoute({
      distanceMeters,
      paceSecondsPerKm: PACE_SECONDS_PER_KM,
      startedAt,
      intervalSeconds,
      origin,
      seed: distanceMeters + segment,
    });
    const lastPoint = route.at(-1);
    const endedAt = lastPoint?.t ?? startedAt;
    track.segments.push({ segment, startedAt, endedAt });
    track.points = track.points.concat(route.map((point) => ({ ...point, segment })));
    origin = lastPoint && { lat: lastPoint.lat, lon: lastPoint.lon };
    startedAt = endedAt + pauseSeconds * MS_PER_SECOND;
  });
  return track;
}

/** Adds what a sports watch measures: its own distance, a climb of 1% and a heart rate of 150. */
export function addSensorSamples(track: RunTrack): RunTrack & { samples: RunSample[] } {
  const samples = createTimeline(track).samples.map(({ point, meters }) => ({
    t: point.t,
    distanceMeters: meters,
    altitudeMeters: 20 + meters / 100,
    heartRateBpm: 150,
  }));
  return { ...track, samples };
}
