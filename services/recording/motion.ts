import { getSpeed, type TimedPosition } from '@/shared/domain/runs/fixRepair';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { Position } from '@/shared/domain/runs/run';
import { getMedian } from '@/shared/utils/median';

// Rules over the latest fixes, in ascending order and without a signal gap. They compare the mean
// positions of parts of a window, because one fix jitters by more than a slow walker moves.

const STOP_WINDOW_MS = 21_000;
/** With three parts, a turn on the spot does not look like a stop. */
const STOP_PART_COUNT = 3;
/** A walk at 3 km/h moves the means of the outer parts 12 m apart. */
const MAX_STOP_SPREAD_METERS = 3;
/** A stop's radius is this multiple of the fixes' median distance from its center, within limits. */
const STOP_RADIUS_FACTOR = 1.5;
const MIN_STOP_RADIUS_METERS = 1;
const MAX_STOP_RADIUS_METERS = 3;
const AWAY_FROM_STOP_METERS = 10;
const RESUME_FIX_COUNT = 3;

const SPEED_WINDOW_MS = 15_000;
const MIN_SPEED_WINDOW_MS = 6000;
const MIN_SPEED_METERS_PER_SECOND = 0.6;

interface StopArea {
  center: Position;
  /** Follows the jitter, so that a clear signal keeps the last and the first strides in the run. */
  radiusMeters: number;
}

interface Stop<Fix> extends StopArea {
  /** The fix with which the stop began. */
  arrival: Fix;
}

function getMean(fixes: readonly TimedPosition[], origin: TimedPosition): TimedPosition {
  const getMeanOf = (getValue: (fix: TimedPosition) => number) =>
    fixes.reduce((sum, fix) => sum + getValue(fix), 0) / fixes.length;
  return {
    t: getMeanOf(({ t }) => t),
    lat: getMeanOf(({ lat }) => lat),
    // Relative longitudes keep the mean right across the date line.
    lon: origin.lon + getMeanOf(({ lon }) => ((lon - origin.lon + 540) % 360) - 180),
  };
}

/** Divides the last `windowMs` into equal parts. Returns no means if a part has no fix. */
function getPartMeans(fixes: readonly TimedPosition[], windowMs: number, partCount: number) {
  const lastFix = fixes.at(-1);
  if (!lastFix) {
    return [];
  }
  const getPartIndex = ({ t }: TimedPosition) =>
    Math.floor(((lastFix.t - t) * partCount) / windowMs);
  const parts = Array.from({ length: partCount }, (_, index) =>
    fixes.filter((fix) => getPartIndex(fix) === index),
  );
  return parts.some((part) => part.length === 0)
    ? []
    : parts.map((part) => getMean(part, lastFix)).reverse();
}

function getSpanMs(fixes: readonly TimedPosition[]): number {
  return (fixes.at(-1)?.t ?? 0) - (fixes[0]?.t ?? 0);
}

function getStopRadiusMeters(fixes: readonly TimedPosition[], center: Position): number {
  const distances = fixes.map((fix) => getDistanceMeters(center, fix));
  const radiusMeters = STOP_RADIUS_FACTOR * (getMedian(distances) ?? 0);
  return Math.min(MAX_STOP_RADIUS_METERS, Math.max(MIN_STOP_RADIUS_METERS, radiusMeters));
}

/** Returns the area of a stop whose fixes are unknown, as they are after a relaunch. */
export function createStopArea(center: Position | undefined): StopArea | null {
  return center ? { center, radiusMeters: MAX_STOP_RADIUS_METERS } : null;
}

/** Returns the stop that lasts until the last fix, or null if the runner may be moving. */
export function findStop<Fix extends TimedPosition>(fixes: readonly Fix[]): Stop<Fix> | null {
  const means = getPartMeans(fixes, STOP_WINDOW_MS, STOP_PART_COUNT);
  // The first part can still hold the last strides, and the last part the first ones.
  const [firstMean, center] = means;
  const isStill = means.every((from) =>
    means.every((to) => getDistanceMeters(from, to) <= MAX_STOP_SPREAD_METERS),
  );
  if (!firstMean || !center || !isStill || getSpanMs(fixes) < STOP_WINDOW_MS) {
    return null;
  }
  const windowStartTime = (fixes.at(-1)?.t ?? 0) - STOP_WINDOW_MS;
  const windowFixes = fixes.filter(({ t }) => t > windowStartTime);
  const radiusMeters = getStopRadiusMeters(windowFixes, center);
  const lastAwayIndex = fixes.findLastIndex(
    (fix) => fix.t < firstMean.t && getDistanceMeters(center, fix) > AWAY_FROM_STOP_METERS,
  );
  const arrival = fixes.find(
    (fix, index) => index > lastAwayIndex && getDistanceMeters(center, fix) <= radiusMeters,
  );
  return arrival ? { center, radiusMeters, arrival } : null;
}

/** Returns the fixes from the runner's departure from a stop on, or none while they stay there. */
export function findDeparture<Fix extends TimedPosition>(
  fixes: readonly Fix[],
  { center, radiusMeters }: StopArea,
): Fix[] {
  const awayFixes = fixes
    .slice(-RESUME_FIX_COUNT)
    .filter((fix) => getDistanceMeters(center, fix) > AWAY_FROM_STOP_METERS);
  if (awayFixes.length < RESUME_FIX_COUNT) {
    return [];
  }
  const findLastWithin = (meters: number) =>
    fixes.findLastIndex((fix) => getDistanceMeters(center, fix) <= meters);
  const index = findLastWithin(radiusMeters);
  // Every recent fix can lie outside the radius, as after a signal gap.
  return fixes.slice(index >= 0 ? index : Math.max(0, findLastWithin(AWAY_FROM_STOP_METERS)));
}

/** Returns metres per second, or null if the runner is standing or `fixes` span too little time. */
export function getCurrentSpeed(fixes: readonly TimedPosition[]): number | null {
  const windowMs = Math.min(SPEED_WINDOW_MS, getSpanMs(fixes));
  const [from, to] = windowMs < MIN_SPEED_WINDOW_MS ? [] : getPartMeans(fixes, windowMs, 2);
  const speed = from && to ? getSpeed(from, to) : 0;
  return speed < MIN_SPEED_METERS_PER_SECOND ? null : speed;
}
