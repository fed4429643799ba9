import { FitBaseType } from 'fit-file-parser/encoder';

import { createFitDefinition, createFitFile } from '@/dev/samples/fitBytes';

import { IMPORT_ERROR_MESSAGES } from '../../importError';
import { decodeFitMessages, readFitField } from '../fitMessages';

const RECORD_MESSAGE = 20;
const TIMESTAMP_FIELD = [253, 4, FitBaseType.Uint32];
const LATITUDE_FIELD = [0, 4, FitBaseType.Sint32];
const LATITUDE = { number: 0, type: 'sint32' } as const;

function createDefinition(fields: number[][], header?: number) {
  return createFitDefinition(RECORD_MESSAGE, fields, header);
}

function createLatitudeFile(latitude: number) {
  return createFitFile(createDefinition([LATITUDE_FIELD]), [0, latitude, 0, 0, 0]);
}

async function listMessages(bytes: number[]) {
  const messages = [];
  await decodeFitMessages(Uint8Array.from(bytes), () => (message) => messages.push(message));
  return messages;
}

async function listLatitudes(bytes: number[]) {
  return (await listMessages(bytes)).map((message) => readFitField(message, LATITUDE));
}

async function listTimestamps(bytes: number[]) {
  return (await listMessages(bytes)).map(({ timestamp }) => timestamp);
}

describe('fields', () => {
  it('reads a big-endian definition and its message', async () => {
    const definition = [0x40, 0, 1, 0, RECORD_MESSAGE, 1, ...LATITUDE_FIELD];
    const bytes = createFitFile(definition, [0, 0xff, 0xff, 0xff, 0xfe]);

    const [message] = await listMessages(bytes);

    expect(message.definition.messageNumber).toBe(RECORD_MESSAGE);
    expect(readFitField(message, LATITUDE)).toBe(-2);
  });

  it('skips developer fields', async () => {
    const definition = [...createDefinition([LATITUDE_FIELD], 0x60), ...[1, 0, 2, 0]];
    const bytes = createFitFile(definition, [0, 1, 0, 0, 0, 9, 9], [0, 2, 0, 0, 0, 9, 9]);

    expect(await listLatitudes(bytes)).toEqual([1, 2]);
  });

  it('reads a base type without its endianness flag', async () => {
    const bytes = createFitFile(createDefinition([[0, 4, 0x05]]), [0, 7, 0, 0, 0]);

    expect(await listLatitudes(bytes)).toEqual([7]);
  });

  it.each([
    ['is not defined', TIMESTAMP_FIELD, [1, 0, 0, 0]],
    ['holds the invalid value', LATITUDE_FIELD, [0xff, 0xff, 0xff, 0x7f]],
    ['has another type', [0, 4, FitBaseType.Float32], [1, 0, 0, 0]],
    ['is cut short by the end of the file', LATITUDE_FIELD, [1, 0]],
  ])('returns NaN for a field that %s', async (_, field, content) => {
    const bytes = createFitFile(createDefinition([field]), [0, ...content]);

    expect(await listLatitudes(bytes)).toEqual([NaN]);
  });

  it('returns NaN for a field that is smaller than its type', async () => {
    const definition = createDefinition([[0, 1, FitBaseType.Sint32], TIMESTAMP_FIELD]);

    expect(await listLatitudes(createFitFile(definition, [0, 1, 0, 0, 0, 0]))).toEqual([NaN]);
  });
});

describe('compressed timestamps', () => {
  it('rolls over when the five low bits decrease', async () => {
    const bytes = createFitFile(
      createDefinition([TIMESTAMP_FIELD]),
      [0, 62, 0, 0, 0],
      createDefinition([]),
      [0x80 | 31],
      [0x80 | 2],
    );

    expect(await listTimestamps(bytes)).toEqual([62, 63, 66]);
  });

  it('reads every defined field, also a timestamp field', async () => {
    const bytes = createFitFile(
      createDefinition([TIMESTAMP_FIELD, LATITUDE_FIELD]),
      [0, 64, 0, 0, 0, 1, 0, 0, 0],
      [0x80 | 1, 65, 0, 0, 0, 2, 0, 0, 0],
    );

    expect(await listLatitudes(bytes)).toEqual([1, 2]);
  });

  it('continues from the last valid timestamp', async () => {
    const bytes = createFitFile(
      createDefinition([TIMESTAMP_FIELD]),
      [0, 64, 0, 0, 0],
      [0, 0xff, 0xff, 0xff, 0xff],
      createDefinition([]),
      [0x80 | 1],
    );

    expect(await listTimestamps(bytes)).toEqual([64, NaN, 65]);
  });

  it('gives NaN without an earlier timestamp', async () => {
    expect(await listTimestamps(createFitFile(createDefinition([]), [0x80 | 1]))).toEqual([NaN]);
  });
});

describe('files', () => {
  it('reads chained files', async () => {
    const bytes = [...createLatitudeFile(1), ...createLatitudeFile(2)];

    expect(await listLatitudes(bytes)).toEqual([1, 2]);
  });

  it('ignores other data after the last file', async () => {
    expect(await listLatitudes([...createLatitudeFile(1), 0, 0, 0])).toEqual([1]);
  });

  it('reads messages that span the chunks of a large file', async () => {
    const latitudes = Array.from({ length: 20_000 }, (_, index) => index % 256);
    const messages = latitudes.flatMap((latitude) => [0, latitude, 0, 0, 0]);
    const bytes = createFitFile(createDefinition([LATITUDE_FIELD]), messages);

    expect(await listLatitudes(bytes)).toEqual(latitudes);
  });

  it.each([
    ['a wrong CRC', createLatitudeFile(1).with(-3, 1)],
    ['a missing CRC', createLatitudeFile(1).slice(0, -1)],
    ['an unknown header size', createLatitudeFile(1).with(0, 13)],
    ['1,001 chained files', Array(1001).fill(createFitFile()).flat()],
    ['a message without a definition', createFitFile([0, 1])],
    ['a definition from the previous file', [...createLatitudeFile(1), ...createFitFile([0, 1])]],
  ])('rejects %s', async (_, bytes) => {
    await expect(listLatitudes(bytes)).rejects.toThrow(IMPORT_ERROR_MESSAGES.corrupt);
  });
});
