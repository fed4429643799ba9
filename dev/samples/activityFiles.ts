import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import type { RunPoint, RunTrack } from '@/shared/domain/runs/run';
import { createTimeline } from '@/shared/domain/runs/timeline';

interface DeviceOptions {
  /** Defaults to the moving time of the track. */
  timerSeconds?: number;
  /** Defaults to the distance of the track. */
  deviceMeters?: number;
}

function formatTime(instant: number): string {
  return new Date(instant).toISOString();
}

function mapSegments({ segments, points }: RunTrack, format: (points: RunPoint[]) => string) {
  return segments
    .map(({ segment }) => format(points.filter((point) => point.segment === segment)))
    .join('\n');
}

function getDeviceTotals(track: RunTrack, options: DeviceOptions) {
  const { movingSeconds, distanceMeters } = createTimeline(track);
  const { timerSeconds = movingSeconds, deviceMeters = distanceMeters } = options;
  return { timerSeconds, deviceMeters, startedAt: track.segments[0]?.startedAt ?? 0 };
}

/** Returns a plain GPX file with one `trk` for each of `tracks`. */
export function createGpx(tracks: readonly RunTrack[], type = 'running'): string {
  const formatPoint = ({ t, lat, lon }: RunPoint) =>
    `<trkpt lat="${lat}" lon="${lon}"><ele>12.5</ele><time>${formatTime(t)}</time></trkpt>`;
  const formatSegment = (points: RunPoint[]) =>
    `<trkseg>\n${points.map(formatPoint).join('\n')}\n</trkseg>`;
  const formatTrack = (track: RunTrack) =>
    `<trk><name>Morning</name><type>${type}</type>\n${mapSegments(track, formatSegment)}</trk>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample" xmlns="http://www.topografix.com/GPX/1/1">
${tracks.map(formatTrack).join('\n')}
</gpx>`;
}

/** Returns a TCX file with one `Activity` of one lap for each of `tracks`. */
export function createTcx(
  tracks: readonly RunTrack[],
  options: DeviceOptions & { sport?: string } = {},
): string {
  const formatPoint = ({ t, lat, lon }: RunPoint) =>
    `<Trackpoint><Time>${formatTime(t)}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position><DistanceMeters>1</DistanceMeters></Trackpoint>`;
  const formatSegment = (points: RunPoint[]) =>
    `<Track>\n${points.map(formatPoint).join('\n')}\n</Track>`;
  const formatActivity = (track: RunTrack) => {
    const { timerSeconds, deviceMeters, startedAt } = getDeviceTotals(track, options);
    return `<Activity Sport="${options.sport ?? 'Running'}"><Lap StartTime="${formatTime(startedAt)}">
<TotalTimeSeconds>${timerSeconds}</TotalTimeSeconds><DistanceMeters>${deviceMeters}</DistanceMeters>
${mapSegments(track, formatSegment)}</Lap></Activity>`;
  };
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities>${tracks.map(formatActivity).join('\n')}</Activities>
</TrainingCenterDatabase>`;
}

// Numbers from the FIT profile.
const MESSAGES = { fileId: 0, session: 18, record: 20, event: 21, activity: 34 };
const FILE_TYPES = { activity: 4, course: 6 };
const SPORTS = { running: 1, cycling: 2, walking: 11 };
const SUB_SPORTS = { generic: 0, treadmill: 1 };
const TIMER_EVENT = 0;
const EVENT_TYPES = { start: 0, stopAll: 4 };
const TIMESTAMP_FIELD = 253;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

interface FitOptions extends DeviceOptions {
  fileType?: keyof typeof FILE_TYPES;
  sport?: keyof typeof SPORTS;
  subSport?: keyof typeof SUB_SPORTS;
  utcOffsetMinutes?: number;
}

function createEnumField(number: number, value: number): FitEncoderField {
  return { number, size: 1, baseType: FitBaseType.Enum, value };
}

function createNumberField(number: number, value: number, baseType = FitBaseType.Uint32) {
  return { number, size: 4, baseType, value: Math.round(value) };
}

function createTimeField(number: number, instant: number): FitEncoderField {
  return createNumberField(number, FitEncoder.toFitTimestamp(new Date(instant)));
}

function writeSession(encoder: FitEncoder, track: RunTrack, options: FitOptions) {
  const writeTimerEvent = (instant: number, eventType: number) =>
    encoder.writeMessage(MESSAGES.event, [
      createTimeField(TIMESTAMP_FIELD, instant),
      createEnumField(0, TIMER_EVENT),
      createEnumField(1, eventType),
    ]);
  for (const { segment, startedAt, endedAt } of track.segments) {
    writeTimerEvent(startedAt, EVENT_TYPES.start);
    for (const { t, lat, lon } of track.points.filter((point) => point.segment === segment)) {
      encoder.writeMessage(MESSAGES.record, [
        createTimeField(TIMESTAMP_FIELD, t),
        createNumberField(0, lat * SEMICIRCLES_PER_DEGREE, FitBaseType.Sint32),
        createNumberField(1, lon * SEMICIRCLES_PER_DEGREE, FitBaseType.Sint32),
      ]);
    }
    writeTimerEvent(endedAt, EVENT_TYPES.stopAll);
  }
  const { timerSeconds, deviceMeters, startedAt } = getDeviceTotals(track, options);
  encoder.writeMessage(MESSAGES.session, [
    createTimeField(2, startedAt),
    createEnumField(5, SPORTS[options.sport ?? 'running']),
    createEnumField(6, SUB_SPORTS[options.subSport ?? 'generic']),
    createNumberField(8, timerSeconds * 1000),
    createNumberField(9, deviceMeters * 100),
  ]);
}

/** Returns a FIT file with one session for each of `tracks`. Times are whole seconds. */
export function createFit(tracks: readonly RunTrack[], options: FitOptions = {}): Uint8Array {
  const { fileType = 'activity', utcOffsetMinutes = 0 } = options;
  const encoder = new FitEncoder();
  encoder.writeMessage(MESSAGES.fileId, [createEnumField(0, FILE_TYPES[fileType])]);
  tracks.forEach((track) => writeSession(encoder, track, options));
  const endedAt = tracks.at(-1)?.segments.at(-1)?.endedAt ?? 0;
  encoder.writeMessage(MESSAGES.activity, [
    createTimeField(TIMESTAMP_FIELD, endedAt),
    createTimeField(5, endedAt + utcOffsetMinutes * MS_PER_MINUTE),
  ]);
  return encoder.close();
}
