import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

import { MS_PER_MINUTE } from '@/shared/domain/localDate';

import {
  getDeviceTotals,
  listRecords,
  type DeviceOptions,
  type SampleRecord,
  type SampleTrack,
} from './sampleRecords';

// Numbers from the FIT profile.
const MESSAGES = { fileId: 0, session: 18, record: 20, event: 21, activity: 34 };
const FILE_TYPES = { activity: 4, course: 6, monitoring: 32 };
const SPORTS = { generic: 0, running: 1, cycling: 2, walking: 11 };
const SUB_SPORTS = { generic: 0, treadmill: 1 };
const TIMER_EVENT = 0;
const EVENT_TYPES = { start: 0, stopAll: 4 };
const TIMESTAMP_FIELD = 253;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const FIELD_SIZES = new Map([
  [FitBaseType.Uint8, 1],
  [FitBaseType.Uint16, 2],
]);

interface FitOptions extends DeviceOptions {
  fileType?: keyof typeof FILE_TYPES;
  sport?: keyof typeof SPORTS;
  subSport?: keyof typeof SUB_SPORTS;
  utcOffsetMinutes?: number;
  ascentMeters?: number;
  /** The `time_created` of the file. */
  createdAt?: number;
}

function createEnumField(number: number, value: number): FitEncoderField {
  return { number, size: 1, baseType: FitBaseType.Enum, value };
}

function createNumberField(number: number, value: number) {
  return { number, size: 4, baseType: FitBaseType.Uint32, value: Math.round(value) };
}

function createTimeField(number: number, instant: number): FitEncoderField {
  return createNumberField(number, FitEncoder.toFitTimestamp(new Date(instant)));
}

/** Returns no field for a missing `value`, and otherwise `value * scale`. */
function createOptionalField(
  number: number,
  value: number | null | undefined,
  scale: number,
  baseType = FitBaseType.Uint32,
): FitEncoderField[] {
  const size = FIELD_SIZES.get(baseType) ?? 4;
  return typeof value === 'number'
    ? [{ number, size, baseType, value: Math.round(value * scale) }]
    : [];
}

function createRecordFields(record: SampleRecord): FitEncoderField[] {
  const { t, lat, lon, heartRateBpm, distanceMeters, altitudeMeters } = record;
  return [
    createTimeField(TIMESTAMP_FIELD, t),
    ...createOptionalField(0, lat, SEMICIRCLES_PER_DEGREE, FitBaseType.Sint32),
    ...createOptionalField(1, lon, SEMICIRCLES_PER_DEGREE, FitBaseType.Sint32),
    ...createOptionalField(3, heartRateBpm, 1, FitBaseType.Uint8),
    ...createOptionalField(5, distanceMeters, 100),
    // enhanced_altitude
    ...createOptionalField(78, typeof altitudeMeters === 'number' ? altitudeMeters + 500 : null, 5),
  ];
}

function writeSession(encoder: FitEncoder, track: SampleTrack, options: FitOptions) {
  const writeTimerEvent = (instant: number, eventType: number) =>
    encoder.writeMessage(MESSAGES.event, [
      createTimeField(TIMESTAMP_FIELD, instant),
      createEnumField(0, TIMER_EVENT),
      createEnumField(1, eventType),
    ]);
  const recordsBySegment = listRecords(track);
  for (const [index, { startedAt, endedAt }] of track.segments.entries()) {
    writeTimerEvent(startedAt, EVENT_TYPES.start);
    for (const record of recordsBySegment[index] ?? []) {
      encoder.writeMessage(MESSAGES.record, createRecordFields(record));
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
    ...createOptionalField(16, options.averageHeartRateBpm, 1, FitBaseType.Uint8),
    ...createOptionalField(22, options.ascentMeters, 1, FitBaseType.Uint16),
  ]);
}

/** Returns a FIT file with one session for each of `tracks`. Times are whole seconds. */
export function createFit(tracks: readonly SampleTrack[], options: FitOptions = {}): Uint8Array {
  const { fileType = 'activity', utcOffsetMinutes = 0, createdAt } = options;
  const encoder = new FitEncoder();
  encoder.writeMessage(MESSAGES.fileId, [
    createEnumField(0, FILE_TYPES[fileType]),
    ...(createdAt ? [createTimeField(4, createdAt)] : []),
  ]);
  tracks.forEach((track) => writeSession(encoder, track, options));
  const endedAt = tracks.at(-1)?.segments.at(-1)?.endedAt ?? createdAt ?? 0;
  encoder.writeMessage(MESSAGES.activity, [
    createTimeField(TIMESTAMP_FIELD, endedAt),
    createTimeField(5, endedAt + utcOffsetMinutes * MS_PER_MINUTE),
  ]);
  return encoder.close();
}
