import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { getRejectionReason } from '@/shared/domain/runs/gpsFilter';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { LocationFix, RunPoint } from '@/shared/domain/runs/run';

import {
  advanceProgress,
  getSplitThresholdMeters,
  INITIAL_PROGRESS,
  type TrackProgress,
} from './progress';

const MAX_REPAIRABLE_SPAN_MS = 30_000;
const REPAIR_FIX_COUNT = 3;

export interface TrackSegment {
  segment: number;
  startedAt: number;
  /** Null while the segment is recording. */
  endedAt: number | null;
}

/** What a recording needs to process its next fix. Its size does not depend on the run's length. */
export interface Track extends TrackSegment {
  /** The moving time and progress of the earlier segments. */
  priorMovingMs: number;
  priorProgress: TrackProgress;
  progress: TrackProgress;
  /** The first and last kept points of the current segment. */
  firstPoint?: RunPoint;
  lastPoint?: RunPoint;
  /** Consecutive speed-rejected fixes that agree with each other. */
  outliers: readonly LocationFix[];
  /** The time of the run's last kept point, in any segment. */
  lastPointTime: number;
}

export interface TrackUpdate {
  track: Track;
  addedPoints: RunPoint[];
  /** True if `addedPoints` replace the segment's earlier points. */
  isRepair: boolean;
}

export function startTrack(startedAt: number): Track {
  return {
    segment: 0,
    startedAt,
    endedAt: null,
    priorMovingMs: 0,
    priorProgress: INITIAL_PROGRESS,
    progress: INITIAL_PROGRESS,
    outliers: [],
    lastPointTime: -Infinity,
  };
}

/** Returns the latest timestamp in the track. No later event may precede it. */
export function getLatestTime(track: Track): number {
  return Math.max(track.endedAt ?? track.startedAt, track.lastPointTime);
}

export function getMovingMs(
  track: Pick<Track, 'priorMovingMs' | 'startedAt' | 'endedAt'>,
  now: number,
): number {
  return track.priorMovingMs + Math.max(0, (track.endedAt ?? now) - track.startedAt);
}

export function endSegment(track: Track, time: number): Track {
  return { ...track, endedAt: Math.max(time, getLatestTime(track)) };
}

export function startNextSegment(track: Track, time: number): Track {
  return {
    ...startTrack(Math.max(time, getLatestTime(track))),
    segment: track.segment + 1,
    priorMovingMs: getMovingMs(track, time),
    priorProgress: track.progress,
    progress: track.progress,
    lastPointTime: track.lastPointTime,
  };
}

function appendPoints(track: Track, points: readonly RunPoint[]): Track {
  let { progress, lastPoint } = track;
  let { distanceMeters } = progress;
  // A recovery passes every point of a run, so only the steps that may end a split allocate.
  let thresholdMeters = getSplitThresholdMeters(progress);
  for (const point of points) {
    const meters = lastPoint ? getDistanceMeters(lastPoint, point) : 0;
    if (lastPoint && distanceMeters + meters >= thresholdMeters) {
      progress = advanceProgress(
        { ...progress, distanceMeters },
        {
          meters,
          startSeconds: getMovingMs(track, lastPoint.t) / MS_PER_SECOND,
          endSeconds: getMovingMs(track, point.t) / MS_PER_SECOND,
        },
      );
      thresholdMeters = getSplitThresholdMeters(progress);
    }
    distanceMeters += meters;
    lastPoint = point;
  }
  return {
    ...track,
    progress: { ...progress, distanceMeters },
    firstPoint: track.firstPoint ?? points[0],
    lastPoint,
    lastPointTime: lastPoint?.t ?? track.lastPointTime,
    outliers: [],
  };
}

function keepFixes(track: Track, fixes: readonly LocationFix[], isRepair: boolean): TrackUpdate {
  const addedPoints = fixes.map((fix) => ({ ...fix, segment: track.segment }));
  return { track: appendPoints(track, addedPoints), addedPoints, isRepair };
}

function keepNoFix(track: Track): TrackUpdate {
  return { track, addedPoints: [], isRepair: false };
}

/** A wrong first fix makes every correct one look too fast, so agreeing outliers replace it. */
function addOutlier(track: Track, fix: LocationFix): TrackUpdate {
  const spanMs = track.lastPointTime - (track.firstPoint?.t ?? track.lastPointTime);
  const disagreement = getRejectionReason(fix, track.outliers.at(-1));
  if (spanMs > MAX_REPAIRABLE_SPAN_MS || disagreement === 'timestamp') {
    return keepNoFix(track);
  }
  const outliers = disagreement === null ? [...track.outliers, fix] : [fix];
  if (outliers.length < REPAIR_FIX_COUNT) {
    return keepNoFix({ ...track, outliers });
  }
  const emptySegment = {
    progress: track.priorProgress,
    firstPoint: undefined,
    lastPoint: undefined,
  };
  return keepFixes({ ...track, ...emptySegment }, outliers, true);
}

/** Applies the GPS filter to `fix`. The current segment must be recording. */
export function addFix(track: Track, fix: LocationFix): TrackUpdate {
  if (fix.t < track.startedAt || fix.t <= track.lastPointTime) {
    return keepNoFix(track);
  }
  switch (getRejectionReason(fix, track.lastPoint)) {
    case null:
      return keepFixes(track, [fix], false);
    case 'speed':
      return addOutlier(track, fix);
    default:
      return keepNoFix(track);
  }
}

/** Rebuilds the track of a run from its stored rows, both in ascending order. */
export function restoreTrack(
  startedAt: number,
  segments: readonly TrackSegment[],
  points: readonly RunPoint[],
): Track {
  let track = startTrack(startedAt);
  for (const segment of segments) {
    if (segment.segment > 0) {
      track = startNextSegment(track, segment.startedAt);
    }
    track = appendPoints(
      track,
      points.filter((point) => point.segment === segment.segment),
    );
    if (segment.endedAt !== null) {
      track = endSegment(track, segment.endedAt);
    }
  }
  return track;
}
