import { FitBaseType } from 'fit-file-parser/encoder';

import { createFit } from '@/dev/samples/activityFiles';
import { createFitDefinition, createFitFile } from '@/dev/samples/fitBytes';
import { createSampleTrack } from '@/dev/samples/sampleTrack';

import { hasPosition } from '../../activity';
import { IMPORT_ERROR_MESSAGES } from '../../importError';
import { readFitActivities } from '../readFitActivities';

const SESSION_MESSAGE = 18;
const RECORD_MESSAGE = 20;
const EVENT_MESSAGE = 21;
const TIMESTAMP_FIELD = [253, 4, FitBaseType.Uint32];
const POSITION_FIELDS = [
  [0, 4, FitBaseType.Sint32],
  [1, 4, FitBaseType.Sint32],
];
const EVENT_FIELDS = [
  [0, 1, FitBaseType.Enum],
  [1, 1, FitBaseType.Enum],
];
// 2024-01-09T13:37:04Z, whose five low bits are zero.
const TIMESTAMP_BYTES = [0, 0, 0, 0x40];
// 45° N, 22.5° E.
const POSITION_BYTES = [0, 0, 0, 0x20, 0, 0, 0, 0x10];

function createDefinition(localType: number, messageNumber: number, fields: number[][]) {
  return createFitDefinition(messageNumber, fields, 0x40 | localType);
}

/** Returns a FIT file with one valid record, followed by `trailingBytes`. */
function createRecordFile(trailingBytes: number[]) {
  const definition = createDefinition(0, RECORD_MESSAGE, [TIMESTAMP_FIELD, ...POSITION_FIELDS]);
  return Uint8Array.from(
    createFitFile(definition, [0, ...TIMESTAMP_BYTES, ...POSITION_BYTES], trailingBytes),
  );
}

/** Returns a definition of local type 1, followed by `count` messages whose one-byte fields are zero. */
function repeatMessage(count: number, messageNumber: number, fields: number[][] = []) {
  const message = [1, ...fields.map(() => 0)];
  return [...createDefinition(1, messageNumber, fields), ...Array(count).fill(message).flat()];
}

async function countFixes(bytes: Uint8Array) {
  const activities = await readFitActivities(bytes);
  return activities.map(({ segments }) => segments.flat().filter(hasPosition).length);
}

async function listFixTimes(bytes: Uint8Array) {
  const [activity] = await readFitActivities(bytes);
  return activity?.segments[0]?.filter(hasPosition).map(({ t }) => new Date(t).toISOString());
}

it('reads a compressed timestamp whose definition has no timestamp field', async () => {
  const compressedHeader = 0x80 | (1 << 5) | 3; // Local type 1, at an offset of 3 s.
  const bytes = createRecordFile([
    ...createDefinition(1, RECORD_MESSAGE, POSITION_FIELDS),
    ...[compressedHeader, ...POSITION_BYTES],
  ]);

  expect(await listFixTimes(bytes)).toEqual([
    '2024-01-09T13:37:04.000Z',
    '2024-01-09T13:37:07.000Z',
  ]);
});

it('ignores a field that is shorter than its base type', async () => {
  const bytes = createRecordFile([
    ...createDefinition(1, EVENT_MESSAGE, [TIMESTAMP_FIELD, [3, 1, FitBaseType.Uint32]]),
    ...[1, ...TIMESTAMP_BYTES, 0],
  ]);

  expect(await listFixTimes(bytes)).toEqual(['2024-01-09T13:37:04.000Z']);
});

it('gives the record at which two sessions meet to both', async () => {
  const first = createSampleTrack({ segmentMeters: [100] });
  const second = createSampleTrack({ segmentMeters: [200], startedAt: first.segments[0].endedAt });

  const bytes = createFit([first, { ...second, points: second.points.slice(1) }]);

  expect(await countFixes(bytes)).toEqual([first.points.length, second.points.length]);
});

it('does not copy the records to each session that lacks a start time', async () => {
  const record = [0, ...TIMESTAMP_BYTES, ...POSITION_BYTES];
  const bytes = createRecordFile([...record, ...record, ...repeatMessage(3, SESSION_MESSAGE)]);

  expect(await countFixes(bytes)).toEqual([3, 1, 1]);
});

it.each([
  ['101 sessions', () => repeatMessage(101, SESSION_MESSAGE)],
  ['10,001 timer events', () => repeatMessage(10_001, EVENT_MESSAGE, EVENT_FIELDS)],
  ['more records than a week has seconds', () => repeatMessage(604_800, RECORD_MESSAGE)],
])('rejects %s', async (_, createMessages) => {
  const bytes = createRecordFile(createMessages());

  await expect(readFitActivities(bytes)).rejects.toThrow(IMPORT_ERROR_MESSAGES.corrupt);
});

it('counts the sessions of chained files together', async () => {
  const file = createRecordFile(repeatMessage(51, SESSION_MESSAGE));

  await expect(readFitActivities(Uint8Array.of(...file, ...file))).rejects.toThrow(
    IMPORT_ERROR_MESSAGES.corrupt,
  );
});
