// The binary layer of FIT: https://developer.garmin.com/fit/protocol/
import { UserError } from '@/shared/domain/errors';
import { processSlices } from '@/shared/domain/processSlices';

import { REFUSALS } from './refusals';

type FitType = 'uint8' | 'sint32' | 'uint32';

export interface FitField {
  number: number;
  type: FitType;
}

interface Definition {
  messageNumber: number;
  isLittleEndian: boolean;
  /** By field number. `offset` is relative to the start of a message's content. */
  fields: Map<number, { offset: number; size: number; type: FitType | undefined }>;
  contentSize: number;
}

export interface FitMessage {
  definition: Definition;
  view: DataView;
  contentOffset: number;
  /** Seconds since the FIT epoch, or NaN. */
  timestamp: number;
}

interface Decoder {
  bytes: Uint8Array;
  view: DataView;
  offset: number;
  /** By local message type. */
  definitions: Definition[];
  lastTimestamp: number;
  messages: FitMessage[];
}

const CHUNK_BYTES = 32 * 1024;
const CRC_SIZE = 2;
const TIMESTAMP_FIELD: FitField = { number: 253, type: 'uint32' };

// Bits of a record header.
const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const LOCAL_TYPE_MASK = 0x0f;

/** Drops the endianness flag, which some devices omit. */
const BASE_TYPE_MASK = 0x7f;
// The keys are base type numbers. Devices interchange enum (0), uint8 (2) and byte (13).
const BASE_TYPES: Partial<Record<number, FitType>> = {
  0: 'uint8',
  2: 'uint8',
  5: 'sint32',
  6: 'uint32',
  13: 'uint8',
};

const TYPE_FORMATS = {
  uint8: { size: 1, getter: 'getUint8', invalidValue: 0xff },
  sint32: { size: 4, getter: 'getInt32', invalidValue: 0x7fffffff },
  uint32: { size: 4, getter: 'getUint32', invalidValue: 0xffffffff },
} as const;

// CRC-16/ARC.
const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) {
    crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  }
  return crc;
});

function updateCrc(crc: number, byte: number): number {
  return (crc >> 8) ^ (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0);
}

/** Returns NaN for a field that is missing, marked invalid, or defined with another type or size. */
export function readFitField(message: FitMessage, { number, type }: FitField): number {
  const { definition, view, contentOffset } = message;
  const field = definition.fields.get(number);
  const { size, getter, invalidValue } = TYPE_FORMATS[type];
  if (field?.type !== type || field.size < size) {
    return NaN;
  }
  const offset = contentOffset + field.offset;
  // The last message of a file can be cut short.
  if (offset + size > view.byteLength) {
    return NaN;
  }
  const value = view[getter](offset, definition.isLittleEndian);
  return value === invalidValue ? NaN : value;
}

function takeByte(decoder: Decoder): number {
  return decoder.bytes[decoder.offset++] ?? 0;
}

/** Reads a count, followed by that many field definitions. */
function takeFieldDefinitions(decoder: Decoder) {
  return Array.from({ length: takeByte(decoder) }, () => ({
    number: takeByte(decoder),
    size: takeByte(decoder),
    type: BASE_TYPES[takeByte(decoder) & BASE_TYPE_MASK],
  }));
}

function decodeDefinition(decoder: Decoder, header: number): void {
  decoder.offset++; // Reserved.
  const isLittleEndian = takeByte(decoder) === 0;
  const [first, second] = [takeByte(decoder), takeByte(decoder)];
  const definition: Definition = {
    messageNumber: isLittleEndian ? first | (second << 8) : (first << 8) | second,
    isLittleEndian,
    fields: new Map(),
    contentSize: 0,
  };
  for (const { number, size, type } of takeFieldDefinitions(decoder)) {
    definition.fields.set(number, { offset: definition.contentSize, size, type });
    definition.contentSize += size;
  }
  for (const { size } of header & DEVELOPER_FIELDS_FLAG ? takeFieldDefinitions(decoder) : []) {
    definition.contentSize += size;
  }
  decoder.definitions[header & LOCAL_TYPE_MASK] = definition;
}

function takeMessage(decoder: Decoder, definition: Definition): FitMessage {
  const message = { definition, view: decoder.view, contentOffset: decoder.offset, timestamp: NaN };
  decoder.offset += definition.contentSize;
  decoder.messages.push(message);
  return message;
}

function getDefinition({ definitions }: Decoder, localType: number): Definition {
  const definition = definitions[localType];
  if (!definition) {
    throw new UserError(REFUSALS.damaged);
  }
  return definition;
}

function decodeMessage(decoder: Decoder, header: number): void {
  const message = takeMessage(decoder, getDefinition(decoder, header & LOCAL_TYPE_MASK));
  if (message.definition.fields.has(TIMESTAMP_FIELD.number)) {
    decoder.lastTimestamp = readFitField(message, TIMESTAMP_FIELD);
    message.timestamp = decoder.lastTimestamp;
  }
}

/** `header` holds the local type in bits 5 and 6, and the five low bits of the timestamp. */
function decodeCompressedMessage(decoder: Decoder, header: number): void {
  const definition = getDefinition(decoder, (header >> 5) & 0x03);
  // The content omits a timestamp field that leads the definition.
  const timestampField = definition.fields.get(TIMESTAMP_FIELD.number);
  decoder.offset -= timestampField?.offset === 0 ? timestampField.size : 0;
  decoder.lastTimestamp += (header - decoder.lastTimestamp) & 0x1f;
  takeMessage(decoder, definition).timestamp = decoder.lastTimestamp;
}

function decodeRecord(decoder: Decoder): void {
  const header = takeByte(decoder);
  if (header & COMPRESSED_TIMESTAMP_FLAG) {
    decodeCompressedMessage(decoder, header);
  } else if (header & DEFINITION_FLAG) {
    decodeDefinition(decoder, header);
  } else {
    decodeMessage(decoder, header);
  }
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** `bytes` is one file without its trailing CRC. */
async function decodeFile(bytes: Uint8Array, expectedCrc: number): Promise<FitMessage[]> {
  const view = createView(bytes);
  const decoder: Decoder = {
    bytes,
    view,
    offset: view.getUint8(0),
    definitions: [],
    lastTimestamp: NaN,
    messages: [],
  };
  let crc = 0;
  let chunkEnd = 0;
  await processSlices(bytes, CHUNK_BYTES, (chunk) => {
    crc = chunk.reduce(updateCrc, crc);
    chunkEnd += chunk.length;
    while (decoder.offset < chunkEnd) {
      decodeRecord(decoder);
    }
  });
  if (crc !== expectedCrc) {
    throw new UserError(REFUSALS.damaged);
  }
  return decoder.messages;
}

function hasFileHeader(bytes: Uint8Array): boolean {
  const [headerSize = 0] = bytes;
  return (
    [12, 14].includes(headerSize) &&
    bytes.length >= headerSize &&
    String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT'
  );
}

/** Returns the messages of each chained file in `bytes`, and ignores other data after the last. */
export async function decodeFitFiles(bytes: Uint8Array): Promise<FitMessage[][]> {
  const files: FitMessage[][] = [];
  let remainingBytes = bytes;
  while (hasFileHeader(remainingBytes)) {
    const view = createView(remainingBytes);
    const crcOffset = view.getUint8(0) + view.getUint32(4, true);
    if (crcOffset + CRC_SIZE > remainingBytes.length) {
      throw new UserError(REFUSALS.damaged);
    }
    const expectedCrc = view.getUint16(crcOffset, true);
    files.push(await decodeFile(remainingBytes.subarray(0, crcOffset), expectedCrc));
    remainingBytes = remainingBytes.subarray(crcOffset + CRC_SIZE);
  }
  if (files.length === 0) {
    throw new UserError(REFUSALS.damaged);
  }
  return files;
}
