import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import type { Run, RunPoint, RunSample, RunSegment, RunTrack } from '@/shared/domain/runs/run';
import { sumMovingMs } from '@/shared/domain/runs/timeline';

import { escapeText } from './xml/xmlText';

/** Resolves 0.1 mm, and avoids the exponent notation that GPX forbids. */
const COORDINATE_DIGITS = 9;
const ALTITUDE_DIGITS = 2;
const POINTS_PER_CHUNK = 1000;
/** Samples that came from another recording of the run have other times than its points. */
const MAX_SAMPLE_AGE_MS = 10_000;

/** Returns a function that equals `toISOString`, but calls it only when the minute changes. */
function createInstantFormatter(): (instant: number) => string {
  let minuteStart = NaN;
  let minuteText = '';
  return (instant) => {
    const msOfMinute = instant % MS_PER_MINUTE;
    if (instant - msOfMinute !== minuteStart) {
      minuteStart = instant - msOfMinute;
      minuteText = new Date(minuteStart).toISOString().slice(0, -'00.000Z'.length);
    }
    const digits = String(msOfMinute).padStart(5, '0');
    return `${minuteText}${digits.slice(0, 2)}.${digits.slice(2)}Z`;
  };
}

const formatInstant = createInstantFormatter();

type RunDetails = Pick<
  Run,
  | 'name'
  | 'note'
  | 'runType'
  | 'distanceMeters'
  | 'elevationGainMeters'
  | 'averageHeartRateBpm'
  | 'utcOffsetMinutes'
>;
type SampleReader = (t: number) => number | null;

/** Returns a function that gives the latest value of `field` at each of a series of rising times. */
function createSampleReader(
  samples: readonly RunSample[],
  field: 'altitudeMeters' | 'heartRateBpm',
): SampleReader {
  const measuredSamples = samples.filter((sample) => sample[field] !== null);
  let index = -1;
  return (t) => {
    while ((measuredSamples[index + 1]?.t ?? Infinity) <= t) {
      index += 1;
    }
    const sample = measuredSamples[index];
    return sample && t - sample.t <= MAX_SAMPLE_AGE_MS ? sample[field] : null;
  };
}

/** Returns nothing for a null `value`. */
function formatElement(name: string, value: string | number | null): string {
  return value === null || value === '' ? '' : `<${name}>${value}</${name}>`;
}

function createPointFormatter(samples: readonly RunSample[]): (point: RunPoint) => string {
  const readAltitude = createSampleReader(samples, 'altitudeMeters');
  const readHeartRate = createSampleReader(samples, 'heartRateBpm');
  return ({ t, lat, lon, accuracyM }) => {
    const position = `lat="${lat.toFixed(COORDINATE_DIGITS)}" lon="${lon.toFixed(COORDINATE_DIGITS)}"`;
    const altitude = formatElement('ele', readAltitude(t)?.toFixed(ALTITUDE_DIGITS) ?? null);
    const heartRate = formatElement('gpxtpx:hr', readHeartRate(t)?.toFixed(0) ?? null);
    const extensions = formatElement(
      'extensions',
      formatElement('gpxtpx:TrackPointExtension', heartRate) +
        formatElement('ds:accuracy', accuracyM),
    );
    return `      <trkpt ${position}>${altitude}<time>${formatInstant(t)}</time>${extensions}</trkpt>\n`;
  };
}

function* formatSegment(
  { segment, startedAt, endedAt }: RunSegment,
  points: readonly RunPoint[],
  formatPoint: (point: RunPoint) => string,
) {
  const segmentPoints = points.filter((point) => point.segment === segment);
  yield '    <trkseg>\n';
  for (let index = 0; index < segmentPoints.length; index += POINTS_PER_CHUNK) {
    yield segmentPoints
      .slice(index, index + POINTS_PER_CHUNK)
      .map(formatPoint)
      .join('');
  }
  yield `      <extensions>
        <ds:segmentStart>${formatInstant(startedAt)}</ds:segmentStart>
        <ds:segmentEnd>${formatInstant(endedAt)}</ds:segmentEnd>
      </extensions>
    </trkseg>
`;
}

function formatLines(indentation: string, elements: readonly string[]): string {
  return elements
    .filter(Boolean)
    .map((element) => indentation + element)
    .join('\n');
}

function formatHeader(run: RunDetails, segments: readonly RunSegment[]): string {
  const details = [
    formatElement('name', escapeText(run.name ?? '')),
    formatElement('desc', escapeText(run.note ?? '')),
    formatElement('type', run.runType === 'walk' ? 'walking' : 'running'),
  ];
  const extensions = [
    formatElement('ds:movingSeconds', sumMovingMs(segments) / MS_PER_SECOND),
    formatElement('ds:distanceMeters', run.distanceMeters),
    formatElement('ds:elevationGainMeters', run.elevationGainMeters),
    formatElement('ds:averageHeartRateBpm', run.averageHeartRateBpm),
    formatElement('ds:utcOffsetMinutes', run.utcOffsetMinutes),
  ];
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Daystride" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" xmlns:ds="urn:daystride:gpx:1">
  <trk>
${formatLines('    ', details)}
    <extensions>
${formatLines('      ', extensions)}
    </extensions>
`;
}

/**
 * Yields a GPX 1.1 document in chunks that each take about a frame. Its extensions keep the run's
 * totals and its local start time.
 */
export function* formatGpx(
  run: RunDetails,
  { segments, points, samples }: RunTrack & { samples: readonly RunSample[] },
): Generator<string> {
  yield formatHeader(run, segments);
  const formatPoint = createPointFormatter(samples);
  for (const segment of segments) {
    yield* formatSegment(segment, points, formatPoint);
  }
  yield '  </trk>\n</gpx>\n';
}
