import type { RunSample, RunTrack } from '@/shared/domain/runs/run';
import { createTimeline } from '@/shared/domain/runs/timeline';

const HILL_SPACING_METERS = 3400;
const WARM_UP_SECONDS = 150;

/** Returns what a sports watch would measure along `track` in rolling hills. */
export function createSyntheticSamples(track: RunTrack): RunSample[] {
  return createTimeline(track).samples.map(({ point, meters, seconds }) => {
    const phase = (2 * Math.PI * meters) / HILL_SPACING_METERS;
    const warmUp = 1 - Math.exp(-seconds / WARM_UP_SECONDS);
    return {
      t: point.t,
      distanceMeters: meters,
      altitudeMeters: 60 + 16 * Math.sin(phase) + 14 * Math.sin(phase / 3.7),
      heartRateBpm: Math.round(105 + warmUp * (47 + 8 * Math.cos(phase))),
    };
  });
}
