import * as v from 'valibot';

import { instantSchema } from '@/shared/domain/fieldSchemas';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';

import { isNumberBetween } from './pointBounds';
import type { RunSample } from './run';

/** The span of one stored block. A fix rewrites its block, of up to 10 kB at one fix a second. */
const WINDOW_MS = 5 * MS_PER_MINUTE;

const MAX_DISTANCE_METERS = 10_000_000;
const MIN_ALTITUDE_METERS = -500;
const MAX_ALTITUDE_METERS = 9000;
const MIN_HEART_RATE_BPM = 20;
// Devices write 255 for a missing heart rate.
const MAX_HEART_RATE_BPM = 254;

export type SampleTuple = [
  t: number,
  distanceMeters: number | null,
  altitudeMeters: number | null,
  heartRateBpm: number | null,
];

export function getWindowStart(t: number): number {
  return Math.floor(t / WINDOW_MS) * WINDOW_MS;
}

/** Returns `value` with at most two decimals, or null if it is out of range. */
function normalizeValue(value: unknown, min: number, max: number): number | null {
  return isNumberBetween(value, min, max) ? Math.round(value * 100) / 100 : null;
}

export function normalizeDistance(meters: unknown): number | null {
  return normalizeValue(meters, 0, MAX_DISTANCE_METERS);
}

export function normalizeHeartRate(bpm: unknown): number | null {
  return normalizeValue(bpm, MIN_HEART_RATE_BPM, MAX_HEART_RATE_BPM);
}

/** Returns `samples` as they are stored: possible values only, at strictly increasing times. */
export function normalizeSamples(samples: readonly RunSample[]): RunSample[] {
  const keptSamples: RunSample[] = [];
  let previousTime = -Infinity;
  for (const sample of samples) {
    const t = Math.round(sample.t);
    const distanceMeters = normalizeDistance(sample.distanceMeters);
    const altitudeMeters = normalizeValue(
      sample.altitudeMeters,
      MIN_ALTITUDE_METERS,
      MAX_ALTITUDE_METERS,
    );
    const heartRateBpm = normalizeHeartRate(sample.heartRateBpm);
    if (t > previousTime && (distanceMeters ?? altitudeMeters ?? heartRateBpm) !== null) {
      keptSamples.push({ t, distanceMeters, altitudeMeters, heartRateBpm });
      previousTime = t;
    }
  }
  return keptSamples;
}

function isNullOrBetween(value: unknown, min: number, max: number): boolean {
  return value === null || isNumberBetween(value, min, max);
}

// Without a JIT, a tuple schema is too slow for the millions of samples in a backup.
function isSampleTuple(input: unknown): boolean {
  return (
    Array.isArray(input) &&
    input.length === 4 &&
    Number.isSafeInteger(input[0]) &&
    isNullOrBetween(input[1], 0, MAX_DISTANCE_METERS) &&
    isNullOrBetween(input[2], MIN_ALTITUDE_METERS, MAX_ALTITUDE_METERS) &&
    isNullOrBetween(input[3], MIN_HEART_RATE_BPM, MAX_HEART_RATE_BPM)
  );
}

function isOrdered(tuples: SampleTuple[]): boolean {
  return tuples.every((tuple, index) => tuple[0] > (tuples[index - 1]?.[0] ?? -Infinity));
}

export const sampleBlockSchema = v.object({
  windowStart: instantSchema,
  samples: v.pipe(v.array(v.custom<SampleTuple>(isSampleTuple)), v.check(isOrdered)),
});
