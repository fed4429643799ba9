import type { RunPoint, RunRecording, RunSample, RunSegment, RunSource } from './run';
import { createRunTimeline } from './runTimeline';
import { MIN_SAVEABLE_METERS } from './saveable';
import { SAMPLE_FIELDS, type SampleField } from './series';
import { coversDistance, createTimeline, sumMovingSeconds } from './timeline';
import { getMovingSecondsAt, getTrimmedMeters } from './trim';

interface Interval {
  startedAt: number;
  endedAt: number;
}

const MIN_DUPLICATE_FRACTION = 0.8;
/** Two complete recordings of one run can differ by this much moving time at their ends. */
const MAX_END_DIFFERENCE_SECONDS = 30;
/** Below this speed, a stretch is the drift of standing still. */
const MIN_MOVING_METERS_PER_SECOND = 1;

/** Returns true if two activities share most of the duration of the longer one. */
export function coversSameTime(first: Interval, second: Interval): boolean {
  const sharedMs =
    Math.min(first.endedAt, second.endedAt) - Math.max(first.startedAt, second.startedAt);
  const longerMs = Math.max(first.endedAt - first.startedAt, second.endedAt - second.startedAt);
  return sharedMs >= MIN_DUPLICATE_FRACTION * longerMs;
}

/** Assigns each point to the segment of its time, and drops those that fall in a pause. */
function assignSegments(points: readonly RunPoint[], segments: readonly RunSegment[]): RunPoint[] {
  let index = 0;
  return points.flatMap((point) => {
    let current = segments[index];
    while (current && current.endedAt < point.t) {
      current = segments[++index];
    }
    return current && current.startedAt <= point.t ? { ...point, segment: current.segment } : [];
  });
}

function hasValues({ samples }: RunRecording, field: SampleField): boolean {
  return samples.some((sample) => sample[field] !== null);
}

function hasDeviceDistance(recording: RunRecording): boolean {
  return recording.reportedMeters !== null || hasValues(recording, 'distanceMeters');
}

/** Returns `samples` with the values that `otherSamples` have for `fields`. */
function addSampleFields(
  samples: RunSample[],
  otherSamples: readonly RunSample[],
  fields: readonly SampleField[],
): RunSample[] {
  if (fields.length === 0) {
    return samples;
  }
  const samplesByTime = new Map(samples.map((sample) => [sample.t, sample]));
  for (const other of otherSamples) {
    const sample: RunSample = {
      t: other.t,
      distanceMeters: null,
      altitudeMeters: null,
      heartRateBpm: null,
      ...samplesByTime.get(other.t),
    };
    for (const field of fields) {
      sample[field] = other[field];
    }
    samplesByTime.set(other.t, sample);
  }
  return [...samplesByTime.values()].sort((first, second) => first.t - second.t);
}

/** Returns `primary` with whatever it lacks taken from `secondary`. Its time and distance stay. */
function fillRecording(primary: RunRecording, secondary: RunRecording): RunRecording {
  // The few fixes that a watch gets indoors are no route.
  const hasRoute = coversDistance(createTimeline(primary).distanceMeters, MIN_SAVEABLE_METERS);
  const missingFields = SAMPLE_FIELDS.filter(
    (field) =>
      !hasValues(primary, field) &&
      hasValues(secondary, field) &&
      !(field === 'distanceMeters' && hasRoute && primary.reportedMeters === null),
  );
  const hasDistance = hasRoute || hasDeviceDistance(primary);
  const hasAltitudes = hasValues(primary, 'altitudeMeters');
  return {
    segments: primary.segments,
    points: hasRoute ? primary.points : assignSegments(secondary.points, primary.segments),
    samples: addSampleFields(primary.samples, secondary.samples, missingFields),
    reportedMeters: hasDistance ? primary.reportedMeters : secondary.reportedMeters,
    reportedGainMeters:
      primary.reportedGainMeters ?? (hasAltitudes ? null : secondary.reportedGainMeters),
    reportedHeartRateBpm: primary.reportedHeartRateBpm ?? secondary.reportedHeartRateBpm,
  };
}

/** Returns true if the runner was moving in `stored` before `imported` starts or after it ends. */
function isCropped(imported: RunRecording, stored: RunRecording): boolean {
  const startSeconds = getMovingSecondsAt(stored.segments, imported.segments[0]?.startedAt ?? 0);
  const endSeconds = getMovingSecondsAt(stored.segments, imported.segments.at(-1)?.endedAt ?? 0);
  const missingSeconds = sumMovingSeconds(stored.segments) - (endSeconds - startSeconds);
  if (missingSeconds <= MAX_END_DIFFERENCE_SECONDS) {
    return false;
  }
  const { samples } = createRunTimeline(stored);
  const sharedMeters =
    getTrimmedMeters(samples, endSeconds) - getTrimmedMeters(samples, startSeconds);
  const missingMeters = (samples.at(-1)?.meters ?? 0) - sharedMeters;
  return missingMeters >= MIN_MOVING_METERS_PER_SECOND * missingSeconds;
}

/**
 * Combines a stored run with a file of the same activity. The file's figures replace those of a
 * run that came from a file, unless only the stored ones are the device's own or the file is cropped.
 */
export function mergeRecordings(
  stored: RunRecording,
  storedSource: RunSource,
  imported: RunRecording,
): RunRecording {
  const isReplaced =
    storedSource === 'file' &&
    (hasDeviceDistance(imported) || !hasDeviceDistance(stored)) &&
    !isCropped(imported, stored);
  return isReplaced ? fillRecording(imported, stored) : fillRecording(stored, imported);
}
