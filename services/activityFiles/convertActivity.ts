import { MS_PER_DAY, MS_PER_SECOND } from '@/shared/domain/localDate';
import { MAX_SPEED_METERS_PER_SECOND } from '@/shared/domain/runs/fixRepair';
import type { RunRecording, RunType } from '@/shared/domain/runs/run';
import { MIN_SAVEABLE_METERS } from '@/shared/domain/runs/saveable';
import { yieldToEventLoop } from '@/shared/utils/processSlices';

import {
  hasPosition,
  MAX_DURATION_MS,
  removePosition,
  type Activity,
  type Interval,
  type Segment,
  type TrackRecord,
} from './activity';
import { ImportError } from './importError';
import { isOtherSport } from './sports';
import { alignWithTimer } from './track/alignWithTimer';
import { orderRecords } from './track/orderRecords';
import { removeStops } from './track/removeStops';
import { accumulateDistances, repairPositions } from './track/repairRecords';
import {
  getEndTime,
  getStartTime,
  isMeasured,
  sumDurationMs,
  sumRouteMeters,
} from './track/segments';
import { toRunRecording } from './track/toRunRecording';

/** A device's distance that is a smaller part of another measure is broken, or in another unit. */
const MIN_DISTANCE_FRACTION = 0.5;

interface ConvertedRun extends RunRecording, Interval {
  runType: RunType | 'unknown';
}

function updateRecords(segments: readonly Segment[], updateRecord: (record: TrackRecord) => void) {
  segments.forEach((segment) => segment.forEach(updateRecord));
}

function readTimedSegments({ segments, untimedPointCount }: Activity, currentTime: number) {
  const fixCount = segments.reduce((sum, segment) => sum + segment.filter(hasPosition).length, 0);
  const timedSegments = orderRecords(segments);
  const [firstSegment] = timedSegments;
  const hasConstantTime = fixCount > 1 && sumDurationMs(timedSegments) === 0;
  if (!firstSegment || untimedPointCount > fixCount || hasConstantTime) {
    throw new ImportError('noTimes');
  }
  if (getStartTime(firstSegment) > currentTime + MS_PER_DAY) {
    throw new ImportError('future');
  }
  return timedSegments;
}

/**
 * Compares the three measures of distance: the route, the device's samples and its total. Removes
 * from `segments` a measure that is unusable, and returns the distance that the run will have.
 */
function selectDistance(segments: readonly Segment[], { totals, isIndoor }: Activity) {
  const routeMeters = sumRouteMeters(segments);
  const sampleMeters = accumulateDistances(segments);
  const minMeters = isIndoor ? 0 : MIN_DISTANCE_FRACTION * routeMeters;
  const reportedMeters = (totals.distanceMeters ?? 0) > minMeters ? totals.distanceMeters : null;
  const hasSamples = sampleMeters > MIN_DISTANCE_FRACTION * (reportedMeters ?? routeMeters);
  if (!hasSamples) {
    updateRecords(segments, (record) => (record.distanceMeters = NaN));
  }
  const deviceMeters = reportedMeters ?? (hasSamples ? sampleMeters : null);
  // Indoors, positions and altitudes only drift.
  const hasRoute = deviceMeters === null || (!isIndoor && routeMeters >= MIN_SAVEABLE_METERS);
  if (!hasRoute) {
    updateRecords(segments, removePosition);
  }
  if (isIndoor) {
    updateRecords(segments, (record) => (record.altitudeMeters = NaN));
  }
  return { meters: deviceMeters ?? routeMeters, reportedMeters, hasRoute };
}

/** Follows the device's timer. Without one that fits the records, stops become pauses. */
function selectMovingSegments(segments: Segment[], timerSeconds: number | null, meters: number) {
  const alignedSegments =
    timerSeconds === null
      ? null
      : alignWithTimer(segments, Math.round(timerSeconds * MS_PER_SECOND), meters);
  const hasMeasurements = segments.some((segment) => segment.some(isMeasured));
  return (alignedSegments ?? (hasMeasurements ? removeStops(segments) : segments)).filter(
    (segment) => getEndTime(segment) > getStartTime(segment),
  );
}

function getRunInterval(segments: readonly Segment[], meters: number): Interval {
  const startedAt = getStartTime(segments[0] ?? []);
  const endedAt = getEndTime(segments.at(-1) ?? []);
  if (segments.length === 0) {
    throw new ImportError('tooShort');
  }
  if (endedAt - startedAt > MAX_DURATION_MS) {
    throw new ImportError('tooLong');
  }
  if (meters > (MAX_SPEED_METERS_PER_SECOND * sumDurationMs(segments)) / MS_PER_SECOND) {
    throw new ImportError('tooFast');
  }
  return { startedAt, endedAt };
}

/**
 * Returns `activity` as a run with the device's figures, or throws an `ImportError`. It changes the
 * records of `activity`. Without a JIT, a pass over a marathon takes a frame, so it yields between them.
 */
export async function convertActivity(
  activity: Activity,
  currentTime: number,
): Promise<ConvertedRun> {
  const { sport, totals } = activity;
  if (isOtherSport(sport)) {
    throw new ImportError('otherSport', { detail: `This activity is marked as ${sport.name}.` });
  }
  const timedSegments = readTimedSegments(activity, currentTime);
  await yieldToEventLoop();
  timedSegments.forEach(repairPositions);
  await yieldToEventLoop();
  const { meters, reportedMeters, hasRoute } = selectDistance(timedSegments, activity);
  if (meters === 0) {
    throw new ImportError('noDistance');
  }
  if (sport === null && !hasRoute) {
    throw new ImportError('unknownSport');
  }
  await yieldToEventLoop();
  const segments = selectMovingSegments(timedSegments, totals.timerSeconds, meters);
  const interval = getRunInterval(segments, meters);
  await yieldToEventLoop();
  accumulateDistances(segments);
  const recording = toRunRecording(segments, { ...totals, distanceMeters: reportedMeters });
  return { ...recording, ...interval, runType: sport ?? 'unknown' };
}
