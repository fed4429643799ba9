import type { RunRecording } from './run';
import { MIN_SAVEABLE_METERS } from './saveable';
import { createSeries, type SeriesPoint } from './series';
import { createTimeline, type Progress, type Timeline, type TimelineSample } from './timeline';
import { getMovingSecondsAt } from './trim';

/** `samples` is empty for a run that has only totals, and `routeSamples` for one without GPS. */
export interface RunTimeline extends Timeline {
  /** Their `meters` are measured between the positions, whatever the device reported. */
  routeSamples: TimelineSample[];
}

/** Starts at 0 m, and ignores a device's distance while it runs backwards. */
function toProgress(distances: readonly SeriesPoint[]): Progress[] {
  const startMeters = distances[0]?.value ?? 0;
  let meters = 0;
  return distances.map(({ seconds, value }) => {
    meters = Math.max(meters, value - startMeters);
    return { meters, seconds };
  });
}

/**
 * Makes `samples` end at `distanceMeters`. Distance that they lack goes first to the time before
 * and after them, at the run's average speed; the remaining difference scales them evenly.
 */
function fitToDistance(
  samples: readonly Progress[],
  distanceMeters: number,
  movingSeconds: number,
): Progress[] {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || last.meters === 0) {
    return [];
  }
  const endSeconds = Math.max(movingSeconds, last.seconds);
  const unmeasuredSeconds = first.seconds + endSeconds - last.seconds;
  const unmeasuredMeters = Math.min(
    Math.max(0, distanceMeters - last.meters),
    (distanceMeters * unmeasuredSeconds) / endSeconds,
  );
  const startMeters = unmeasuredMeters && (unmeasuredMeters * first.seconds) / unmeasuredSeconds;
  const scale = (distanceMeters - unmeasuredMeters) / last.meters;
  return [
    { meters: 0, seconds: 0 },
    ...samples.map(({ meters, seconds }) => ({ meters: startMeters + meters * scale, seconds })),
    { meters: distanceMeters, seconds: endSeconds },
  ];
}

/** Takes the distance from the device where it measured one, and otherwise from the positions. */
export function createRunTimeline(recording: RunRecording): RunTimeline {
  const route = createTimeline(recording);
  const distances = createSeries(recording.samples, recording.segments, 'distanceMeters');
  const deviceSamples = toProgress(distances);
  const deviceMeters = deviceSamples.at(-1)?.meters ?? 0;
  // A watch that does not measure distance on a treadmill still writes zeros.
  const hasDeviceSamples = deviceMeters >= MIN_SAVEABLE_METERS;
  const distanceMeters = recording.reportedMeters ?? (hasDeviceSamples ? deviceMeters : null);
  if (distanceMeters === null) {
    return { ...route, routeSamples: route.samples };
  }
  const { movingSeconds } = route;
  const measuredSamples = hasDeviceSamples ? deviceSamples : route.samples;
  const samples = fitToDistance(measuredSamples, distanceMeters, movingSeconds);
  return { samples, routeSamples: route.samples, distanceMeters, movingSeconds };
}

/** Returns the timeline up to and including the instant `trimEndAt`, or all of it if null. */
export function createTrimmedTimeline(
  recording: RunRecording,
  trimEndAt: number | null,
): RunTimeline {
  const timeline = createRunTimeline(recording);
  if (trimEndAt === null) {
    return timeline;
  }
  const endSeconds = getMovingSecondsAt(recording.segments, trimEndAt);
  const samples = timeline.samples.filter(({ seconds }) => seconds <= endSeconds);
  return {
    samples,
    routeSamples: timeline.routeSamples.filter(({ point }) => point.t <= trimEndAt),
    distanceMeters: samples.at(-1)?.meters ?? 0,
    movingSeconds: Math.round(endSeconds),
  };
}
