// Writes FIT byte by byte, for the layouts that `FitEncoder` does not produce.
import { FitEncoder } from 'fit-file-parser/encoder';

/** Returns a little-endian definition record. Each of `fields` is a number, a size and a type. */
export function createFitDefinition(messageNumber: number, fields: number[][], header = 0x40) {
  return [header, 0, 0, messageNumber, 0, fields.length, ...fields.flat()];
}

/** Returns `records` between a file header and a CRC. */
export function createFitFile(...records: number[][]): number[] {
  const data = records.flat();
  const dataSize = new Uint8Array(Uint32Array.of(data.length).buffer);
  const bytes = [12, 0x10, 0, 0, ...dataSize, ...Buffer.from('.FIT'), ...data];
  const crc = FitEncoder.calculateCRC(Uint8Array.from(bytes));
  return [...bytes, crc & 0xff, crc >> 8];
}
