import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import type { RunPoint, RunSegment, RunTrack } from '@/shared/domain/runs/run';

import { sumDurationMs } from './trackSegments';

/** Resolves 0.1 mm, and avoids the exponent notation that GPX forbids. */
const COORDINATE_DIGITS = 9;
const POINTS_PER_CHUNK = 1000;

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

function formatPoint({ t, lat, lon, accuracyM }: RunPoint): string {
  const position = `lat="${lat.toFixed(COORDINATE_DIGITS)}" lon="${lon.toFixed(COORDINATE_DIGITS)}"`;
  const extensions =
    accuracyM === null ? '' : `<extensions><ds:accuracy>${accuracyM}</ds:accuracy></extensions>`;
  return `      <trkpt ${position}><time>${formatInstant(t)}</time>${extensions}</trkpt>\n`;
}

function* formatSegment({ segment, startedAt, endedAt }: RunSegment, points: readonly RunPoint[]) {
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

/**
 * Yields a GPX 1.1 document in chunks that each take less than a frame. Its extensions keep the
 * moving time and the local start time.
 */
export function* formatGpx(
  { segments, points }: RunTrack,
  utcOffsetMinutes: number,
): Generator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Daystride" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ds="urn:daystride:gpx:1">
  <trk>
    <name>Run</name>
    <type>running</type>
    <extensions>
      <ds:movingSeconds>${sumDurationMs(segments) / MS_PER_SECOND}</ds:movingSeconds>
      <ds:utcOffsetMinutes>${utcOffsetMinutes}</ds:utcOffsetMinutes>
    </extensions>
`;
  for (const segment of segments) {
    yield* formatSegment(segment, points);
  }
  yield '  </trk>\n</gpx>\n';
}
