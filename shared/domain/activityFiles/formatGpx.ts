import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { RunPoint, RunSegment, RunTrack } from '@/shared/domain/runs/run';

import { sumDurationMs } from './trackSegments';

/** Resolves 0.1 mm, and avoids the exponent notation that GPX forbids. */
const COORDINATE_DIGITS = 9;

function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

function formatPoint({ t, lat, lon, accuracyM }: RunPoint): string {
  const position = `lat="${lat.toFixed(COORDINATE_DIGITS)}" lon="${lon.toFixed(COORDINATE_DIGITS)}"`;
  const extensions =
    accuracyM === null ? '' : `<extensions><ds:accuracy>${accuracyM}</ds:accuracy></extensions>`;
  return `      <trkpt ${position}><time>${formatInstant(t)}</time>${extensions}</trkpt>\n`;
}

function formatSegment({ segment, startedAt, endedAt }: RunSegment, points: readonly RunPoint[]) {
  const segmentPoints = points.filter((point) => point.segment === segment);
  return `    <trkseg>
${segmentPoints.map(formatPoint).join('')}      <extensions>
        <ds:segmentStart>${formatInstant(startedAt)}</ds:segmentStart>
        <ds:segmentEnd>${formatInstant(endedAt)}</ds:segmentEnd>
      </extensions>
    </trkseg>
`;
}

/** Returns a GPX 1.1 document. Its extensions keep the moving time and the local start time. */
export function formatGpx({ segments, points }: RunTrack, utcOffsetMinutes: number): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Daystride" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ds="urn:daystride:gpx:1">
  <trk>
    <name>Run</name>
    <type>running</type>
    <extensions>
      <ds:movingSeconds>${sumDurationMs(segments) / MS_PER_SECOND}</ds:movingSeconds>
      <ds:utcOffsetMinutes>${utcOffsetMinutes}</ds:utcOffsetMinutes>
    </extensions>
${segments.map((segment) => formatSegment(segment, points)).join('')}  </trk>
</gpx>
`;
}
