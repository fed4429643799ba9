import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

import { readFitActivities } from '../readFitActivities';

const RECORD_MESSAGE = 20;
const EVENT_MESSAGE = 21;
const TIMESTAMP_FIELD = [253, 4, FitBaseType.Uint32];
const POSITION_FIELDS = [
  [0, 4, FitBaseType.Sint32],
  [1, 4, FitBaseType.Sint32],
];
// 2024-01-09T13:37:04Z, whose five low bits are zero.
const TIMESTAMP_BYTES = [0, 0, 0, 0x40];
// 45° N, 22.5° E.
const POSITION_BYTES = [0, 0, 0, 0x20, 0, 0, 0, 0x10];

function createDefinition(localType: number, messageNumber: number, fields: number[][]) {
  return [0x40 | localType, 0, 0, messageNumber, 0, fields.length, ...fields.flat()];
}

/** Returns a FIT file with one ordinary record, followed by `trailingBytes`. */
function createFitFile(trailingBytes: number[]) {
  const data = [
    ...createDefinition(0, RECORD_MESSAGE, [TIMESTAMP_FIELD, ...POSITION_FIELDS]),
    ...[0, ...TIMESTAMP_BYTES, ...POSITION_BYTES],
    ...trailingBytes,
  ];
  const bytes = [12, 0x10, 0, 0, data.length, 0, 0, 0, ...Buffer.from('.FIT'), ...data];
  const crc = FitEncoder.calculateCRC(Uint8Array.from(bytes));
  return Uint8Array.from([...bytes, crc & 0xff, crc >> 8]);
}

async function listFixTimes(bytes: Uint8Array) {
  const [activity] = await readFitActivities(bytes);
  return activity?.segments[0]?.fixes.map(({ t }) => new Date(t).toISOString());
}

it('reads a compressed timestamp whose definition has no timestamp field', async () => {
  const compressedHeader = 0x80 | (1 << 5) | 3; // Local type 1, at an offset of 3 s.
  const bytes = createFitFile([
    ...createDefinition(1, RECORD_MESSAGE, POSITION_FIELDS),
    ...[compressedHeader, ...POSITION_BYTES],
  ]);

  expect(await listFixTimes(bytes)).toEqual([
    '2024-01-09T13:37:04.000Z',
    '2024-01-09T13:37:07.000Z',
  ]);
});

it('ignores a field that is shorter than its base type', async () => {
  const bytes = createFitFile([
    ...createDefinition(1, EVENT_MESSAGE, [TIMESTAMP_FIELD, [3, 1, FitBaseType.Uint32]]),
    ...[1, ...TIMESTAMP_BYTES, 0],
  ]);

  expect(await listFixTimes(bytes)).toEqual(['2024-01-09T13:37:04.000Z']);
});
