import { createRandom, type Random } from '@/dev/demo/random';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '@/shared/domain/runs/haversine';
import type { Position, RunPoint } from '@/shared/domain/runs/run';

export interface SyntheticRouteOptions {
  distanceMeters: number;
  paceSecondsPerKm: number;
  /** The time of the first point, in epoch milliseconds. */
  startedAt: number;
  /** Default: 1. */
  intervalSeconds?: number;
  /** Selects the shape. Default: 1. */
  seed?: number;
  /** Default: Richmond Park, London. */
  origin?: Position;
}

const DEFAULT_ORIGIN: Position = { lat: 51.4425, lon: -0.2755 };
const FULL_TURN = 2 * Math.PI;
const PACE_VARIATION = 0.035;

/** Returns the position `meters` from `origin` on the great circle with `bearingRadians`. */
export function getDestination(origin: Position, meters: number, bearingRadians: number): Position {
  const arc = meters / EARTH_RADIUS_METERS;
  const originLatitude = origin.lat * RADIANS_PER_DEGREE;
  const latitudeSine =
    Math.sin(originLatitude) * Math.cos(arc) +
    Math.cos(originLatitude) * Math.sin(arc) * Math.cos(bearingRadians);
  const longitudeDelta = Math.atan2(
    Math.sin(bearingRadians) * Math.sin(arc) * Math.cos(originLatitude),
    Math.cos(arc) - Math.sin(originLatitude) * latitudeSine,
  );
  return {
    lat: Math.asin(latitudeSine) / RADIANS_PER_DEGREE,
    lon: ((origin.lon + longitudeDelta / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}

/** Returns a sum of sine waves with random phases, as a function of progress from 0 to 1. */
function createWave(random: Random, frequencies: readonly number[]) {
  const terms = frequencies.map((frequency) => ({ frequency, phase: random.getFraction() }));
  return (progress: number) =>
    terms.reduce(
      (sum, { frequency, phase }) => sum + Math.sin(FULL_TURN * (frequency * progress + phase)),
      0,
    );
}

/**
 * Returns one segment that winds around a loop at a varying pace. Its haversine length is
 * `distanceMeters`, its average pace is `paceSecondsPerKm`, and the GPS filter keeps every point.
 */
export function createSyntheticRoute(options: SyntheticRouteOptions): RunPoint[] {
  const { distanceMeters, paceSecondsPerKm, startedAt, intervalSeconds = 1, seed = 1 } = options;
  const durationSeconds = (distanceMeters / 1000) * paceSecondsPerKm;
  const stepCount = Math.max(1, Math.round(durationSeconds / intervalSeconds));

  // xorshift128+ returns similar first values for small seeds, so the seed is scrambled.
  const random = createRandom(Math.imul(seed, 0x9e3779b1));
  const getBend = createWave(random, [2, 3, random.getInteger(5, 7), random.getInteger(9, 14)]);
  const getBearingNoise = createWave(random, [23, 41]);
  const getSpeedChange = createWave(random, [0.7, 2.3, 9]);
  const initialBearing = FULL_TURN * random.getFraction();
  const turnRadians = random.pickItem([-0.97, 0.97]) * FULL_TURN;

  const stepWeights = Array.from(
    { length: stepCount },
    (_, index) => 1 + PACE_VARIATION * getSpeedChange(index / stepCount),
  );
  const metersPerWeight = distanceMeters / stepWeights.reduce((sum, weight) => sum + weight);

  let position = options.origin ?? DEFAULT_ORIGIN;
  const points: RunPoint[] = [{ t: startedAt, ...position, accuracyM: 6, segment: 0 }];
  stepWeights.forEach((weight, index) => {
    const progress = (index + 1) / stepCount;
    const bearing =
      initialBearing +
      turnRadians * progress +
      0.4 * getBend(progress) +
      0.15 * getBearingNoise(progress);
    position = getDestination(position, weight * metersPerWeight, bearing);
    points.push({
      t: startedAt + Math.round(progress * durationSeconds * MS_PER_SECOND),
      ...position,
      accuracyM: random.getInteger(4, 9),
      segment: 0,
    });
  });
  return points;
}
