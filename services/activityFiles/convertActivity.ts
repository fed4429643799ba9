import { MS_PER_DAY, MS_PER_SECOND } from '@/shared/domain/localDate';
import { MAX_SPEED_METERS_PER_SECOND } from '@/shared/domain/runs/gpsFilter';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { Position, RunTrack } from '@/shared/domain/runs/run';
import { MIN_SAVEABLE_METERS } from '@/shared/domain/runs/saveable';
import { yieldToEventLoop } from '@/shared/utils/processSlices';

import { listTimedSegments, MAX_DURATION_MS, type Activity, type TrackSegment } from './activity';
import { alignWithTimer } from './alignWithTimer';
import { getOtherSportErrorMessage, IMPORT_ERROR_MESSAGES } from './importErrorMessages';
import { filterSegments, sumDistanceMeters, sumDurationMs, toRunTrack } from './trackSegments';

/** The GPS filter's speed limit, applied to a device's totals. */
const MAX_METERS_PER_MS = MAX_SPEED_METERS_PER_SECOND / MS_PER_SECOND;
const ORIGIN: Position = { lat: 0, lon: 0 };
const ORIGIN_RADIUS_METERS = 50_000;

interface ConvertedRun extends RunTrack {
  startedAt: number;
  endedAt: number;
  /** The device's distance, for a run that has no points. */
  distanceMeters?: number;
}

type Conversion = { run: ConvertedRun } | { rejectionReason: string };

/** Some devices write 0°, 0° while they have no fix. A run that is really there keeps it. */
function dropPlaceholderFixes(segment: TrackSegment): TrackSegment {
  const fixes = segment.fixes.filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  const isFarFromOrigin = fixes[0] && getDistanceMeters(ORIGIN, fixes[0]) > ORIGIN_RADIUS_METERS;
  return isFarFromOrigin ? { ...segment, fixes } : segment;
}

function createConversion(segments: readonly TrackSegment[], distanceMeters?: number): Conversion {
  const usedSegments = segments.filter(({ startedAt, endedAt }) => endedAt > startedAt);
  const startedAt = usedSegments[0]?.startedAt;
  const endedAt = usedSegments.at(-1)?.endedAt;
  if (startedAt === undefined || endedAt === undefined) {
    return { rejectionReason: IMPORT_ERROR_MESSAGES.tooShort };
  }
  if (endedAt - startedAt > MAX_DURATION_MS) {
    return { rejectionReason: IMPORT_ERROR_MESSAGES.tooLong };
  }
  return { run: { ...toRunTrack(usedSegments), startedAt, endedAt, distanceMeters } };
}

function convertDeviceTotals(startedAt: number, durationMs: number, meters: number): Conversion {
  return meters > durationMs * MAX_METERS_PER_MS
    ? { rejectionReason: IMPORT_ERROR_MESSAGES.tooFast }
    : createConversion([{ startedAt, endedAt: startedAt + durationMs, fixes: [] }], meters);
}

/**
 * Returns the segments and filtered points of `activity`, or the reason that it is rejected.
 * Without a JIT, each pass over a marathon's fixes takes most of a frame, so it yields before each.
 */
export async function convertActivity(
  activity: Activity,
  currentTime: number,
): Promise<Conversion> {
  const { otherSport, untimedPointCount, timerSeconds, deviceDistanceMeters } = activity;
  if (otherSport !== null) {
    return { rejectionReason: getOtherSportErrorMessage(otherSport) };
  }
  const timedSegments = listTimedSegments(activity);
  const fixCount = timedSegments.reduce((count, { fixes }) => count + fixes.length, 0);
  await yieldToEventLoop();
  const segments = filterSegments(timedSegments.map(dropPlaceholderFixes));
  const startedAt = segments[0]?.startedAt;
  const hasConstantTime = fixCount > 1 && sumDurationMs(segments) === 0;
  if (startedAt === undefined || untimedPointCount > fixCount || hasConstantTime) {
    return { rejectionReason: IMPORT_ERROR_MESSAGES.noTimes };
  }
  if (startedAt > currentTime + MS_PER_DAY) {
    return { rejectionReason: IMPORT_ERROR_MESSAGES.future };
  }

  const timerMs = timerSeconds === null ? null : Math.round(timerSeconds * MS_PER_SECOND);
  await yieldToEventLoop();
  const routeMeters = sumDistanceMeters(segments);
  if (deviceDistanceMeters !== null && (activity.isIndoor || routeMeters < MIN_SAVEABLE_METERS)) {
    return convertDeviceTotals(startedAt, timerMs ?? sumDurationMs(segments), deviceDistanceMeters);
  }
  if (routeMeters === 0) {
    return { rejectionReason: IMPORT_ERROR_MESSAGES.noDistance };
  }
  const isTimerPlausible = timerMs !== null && routeMeters <= timerMs * MAX_METERS_PER_MS;
  await yieldToEventLoop();
  return createConversion(alignWithTimer(segments, isTimerPlausible ? timerMs : null));
}
