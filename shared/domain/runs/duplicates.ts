import type { RunPoint, RunRecording, RunSample, RunSegment, RunSource } from './run';
import { SAMPLE_FIELDS, type SampleField } from './series';

interface Interval {
  startedAt: number;
  endedAt: number;
}

const MIN_DUPLICATE_FRACTION = 0.8;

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
  const hasRoute = primary.points.length > 0;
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

/**
 * Combines a stored run with a file of the same activity. The file's figures replace those of a
 * run that came from a file, unless only the stored ones are the device's own.
 */
export function mergeRecordings(
  stored: RunRecording,
  storedSource: RunSource,
  imported: RunRecording,
): RunRecording {
  const isReplaced =
    storedSource === 'file' && (hasDeviceDistance(imported) || !hasDeviceDistance(stored));
  return isReplaced ? fillRecording(imported, stored) : fillRecording(stored, imported);
}
