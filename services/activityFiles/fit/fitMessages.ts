// The binary layer of FIT: https://developer.garmin.com/fit/protocol/
import { processSlices, yieldToEventLoop } from '@/shared/utils/processSlices';

import { ImportError } from '../importError';

type FitType = 'uint8' | 'uint16' | 'sint32' | 'uint32';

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

type MessageHandler = (message: FitMessage) => void;

interface Decoder {
  bytes: Uint8Array;
  view: DataView;
  offset: number;
  /** By local message type. */
  definitions: Definition[];
  lastTimestamp: number;
}

const CHUNK_BYTES = 16 * 1024;
const MAX_CHAINED_FILE_COUNT = 1000;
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
  4: 'uint16',
  5: 'sint32',
  6: 'uint32',
  13: 'uint8',
};

const TYPE_FORMATS = {
  uint8: { size: 1, getter: 'getUint8', invalidValue: 0xff },
  uint16: { size: 2, getter: 'getUint16', invalidValue: 0xffff },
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

function takeMessage(decoder: Decoder, localType: number): FitMessage {
  const definition = decoder.definitions[localType];
  if (!definition) {
    throw new ImportError('corrupt');
  }
  const message = { definition, view: decoder.view, contentOffset: decoder.offset, timestamp: NaN };
  decoder.offset += definition.contentSize;
  return message;
}

function decodeMessage(decoder: Decoder, header: number): FitMessage {
  const message = takeMessage(decoder, header & LOCAL_TYPE_MASK);
  message.timestamp = readFitField(message, TIMESTAMP_FIELD);
  if (!Number.isNaN(message.timestamp)) {
    decoder.lastTimestamp = message.timestamp;
  }
  return message;
}

/** `header` holds the local type in bits 5 and 6, and the five low bits of the timestamp. */
function decodeCompressedMessage(decoder: Decoder, header: number): FitMessage {
  const message = takeMessage(decoder, (header >> 5) & 0x03);
  decoder.lastTimestamp += (header - decoder.lastTimestamp) & 0x1f;
  message.timestamp = decoder.lastTimestamp;
  return message;
}

function decodeRecord(decoder: Decoder, handleMessage: MessageHandler): void {
  const header = takeByte(decoder);
  if (header & COMPRESSED_TIMESTAMP_FLAG) {
    handleMessage(decodeCompressedMessage(decoder, header));
  } else if (header & DEFINITION_FLAG) {
    decodeDefinition(decoder, header);
  } else {
    handleMessage(decodeMessage(decoder, header));
  }
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** `bytes` is one file without its trailing CRC. */
async function decodeFile(
  bytes: Uint8Array,
  expectedCrc: number,
  handleMessage: MessageHandler,
): Promise<void> {
  const view = createView(bytes);
  const decoder: Decoder = {
    bytes,
    view,
    offset: view.getUint8(0),
    definitions: [],
    lastTimestamp: NaN,
  };
  let crc = 0;
  let chunkEnd = 0;
  await processSlices(bytes, CHUNK_BYTES, (chunk) => {
    crc = chunk.reduce(updateCrc, crc);
    chunkEnd += chunk.length;
    while (decoder.offset < chunkEnd) {
      decodeRecord(decoder, handleMessage);
    }
  });
  if (crc !== expectedCrc) {
    throw new ImportError('corrupt');
  }
}

function hasFileHeader(bytes: Uint8Array): boolean {
  const [headerSize = 0] = bytes;
  return (
    [12, 14].includes(headerSize) &&
    bytes.length >= headerSize &&
    String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT'
  );
}

/**
 * Calls `startFile` for each chained file in `bytes`, and passes that file's messages to the handler
 * that it returns. Ignores other data after the last file.
 */
export async function decodeFitMessages(
  bytes: Uint8Array,
  startFile: () => MessageHandler,
): Promise<void> {
  if (!hasFileHeader(bytes)) {
    throw new ImportError('corrupt');
  }
  let remainingBytes = bytes;
  for (let fileCount = 1; hasFileHeader(remainingBytes); fileCount++) {
    const view = createView(remainingBytes);
    const crcOffset = view.getUint8(0) + view.getUint32(4, true);
    if (crcOffset + CRC_SIZE > remainingBytes.length || fileCount > MAX_CHAINED_FILE_COUNT) {
      throw new ImportError('corrupt');
    }
    const expectedCrc = view.getUint16(crcOffset, true);
    await yieldToEventLoop();
    await decodeFile(remainingBytes.subarray(0, crcOffset), expectedCrc, startFile());
    remainingBytes = remainingBytes.subarray(crcOffset + CRC_SIZE);
  }
}
