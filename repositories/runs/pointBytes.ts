import { isStorableAccuracy, isValidPosition } from '@/shared/domain/runs/pointBounds';
import type { RunPoint } from '@/shared/domain/runs/run';

// A point is stored as four 64-bit floats: t, lat, lon, and accuracyM or NaN for null. They are in
// the processor's byte order, which is little-endian on every phone.
const VALUES_PER_POINT = 4;
export const BYTES_PER_POINT = VALUES_PER_POINT * Float64Array.BYTES_PER_ELEMENT;

/** SQLite cannot check the values inside a BLOB. */
function isStorable({ t, lat, lon, accuracyM }: RunPoint): boolean {
  return Number.isSafeInteger(t) && isValidPosition(lat, lon) && isStorableAccuracy(accuracyM);
}

export function encodePoints(points: readonly RunPoint[]): Uint8Array {
  const values = new Float64Array(points.length * VALUES_PER_POINT);
  let offset = 0;
  for (const point of points) {
    if (!isStorable(point)) {
      throw new RangeError(`The point with t ${point.t} has an invalid t, lat, lon or accuracyM`);
    }
    values[offset++] = point.t;
    values[offset++] = point.lat;
    values[offset++] = point.lon;
    values[offset++] = point.accuracyM ?? NaN;
  }
  return new Uint8Array(values.buffer);
}

/** Appends the decoded points to `points`, and returns it. */
export function decodePoints(
  pointBytes: Uint8Array,
  segment: number,
  points: RunPoint[] = [],
): RunPoint[] {
  // A copy starts at byte 0 of its buffer, so its floats are aligned.
  const values = new Float64Array(new Uint8Array(pointBytes).buffer);
  for (let offset = 0; offset < values.length; offset += VALUES_PER_POINT) {
    const accuracyM = values[offset + 3] ?? NaN;
    points.push({
      t: values[offset] ?? NaN,
      lat: values[offset + 1] ?? NaN,
      lon: values[offset + 2] ?? NaN,
      accuracyM: Number.isNaN(accuracyM) ? null : accuracyM,
      segment,
    });
  }
  return points;
}
