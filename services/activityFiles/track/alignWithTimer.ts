import { MS_PER_SECOND } from '@/shared/domain/localDate';
import { MAX_SPEED_METERS_PER_SECOND } from '@/shared/domain/runs/fixRepair';
import { roundToSeconds } from '@/shared/domain/runs/timeline';

import { createTrackRecord, type Segment } from '../activity';
import { mergeSimultaneousRecords } from './orderRecords';
import { getEndTime, getStartTime, getStepMeters, isMeasured, sumDurationMs } from './segments';
import { findStops, removePauses, type Pause, type Stop } from './stops';

/** A shorter difference from the timer is rounding, and creates no pause. */
const MIN_PAUSE_MS = 2000;
/** A timer that is this much shorter than the time left without the stops is not the run's. */
const MIN_TIME_SCALE = 0.75;

interface PauseCandidate extends Stop {
  /** The time that the distance of the stop takes at the run's average speed. */
  travelMs: number;
  /** The end of the stop that becomes a pause. */
  pauseMs: number;
}

function toCandidate({ from, to }: Stop, averageSpeed: number): PauseCandidate {
  const travelMs = Math.ceil((getStepMeters(from, to) / averageSpeed) * MS_PER_SECOND) || 0;
  return { from, to, travelMs, pauseMs: 0 };
}

/** Returns the time before the first fix of `segment` and after its last. */
function listUnmeasuredEnds(segment: Segment): Stop[] {
  const [first, last] = [segment[0], segment.at(-1)];
  if (!first || !last) {
    return [];
  }
  const ends = [
    { from: first, to: segment.find(isMeasured) ?? last },
    { from: segment.findLast(isMeasured) ?? last, to: last },
  ];
  return ends.filter(({ from, to }) => to.t > from.t);
}

/** Distributes `excessMs` over `candidates`, longest first, and returns what is left. */
function assignPauses(
  candidates: readonly PauseCandidate[],
  excessMs: number,
  getKeptMs: (candidate: PauseCandidate) => number,
): number {
  const getSpareMs = (candidate: PauseCandidate) =>
    candidate.to.t - candidate.from.t - candidate.pauseMs - getKeptMs(candidate);
  if (excessMs < MIN_PAUSE_MS) {
    return excessMs;
  }
  let remainingMs = excessMs;
  for (const candidate of [...candidates].sort((a, b) => getSpareMs(b) - getSpareMs(a))) {
    const addedMs = Math.min(remainingMs, getSpareMs(candidate));
    if (addedMs > 0 && candidate.pauseMs + addedMs >= MIN_PAUSE_MS) {
      candidate.pauseMs += addedMs;
      remainingMs -= addedMs;
    }
  }
  return remainingMs;
}

/** The runner can have covered a stop at twice the average speed, but no faster. */
function getMinTravelMs({ travelMs }: PauseCandidate): number {
  return Math.ceil(travelMs / 2);
}

/** The distance of a stop is covered before its pause, unless the timer leaves no time for it. */
function toPause(candidate: PauseCandidate): Pause {
  const { from, to, travelMs, pauseMs } = candidate;
  const startedAt = to.t - pauseMs;
  const hasTravelTime = travelMs > 0 && startedAt - from.t >= getMinTravelMs(candidate);
  return { startedAt, endedAt: to.t, travel: hasTravelTime ? { from, to } : undefined };
}

/** Turns up to `excessMs` into pauses: first the stops, then time without a fix, then travel. */
function insertPauses(segments: readonly Segment[], excessMs: number, averageSpeed: number) {
  const parts = segments.map((segment) => ({
    segment,
    stops: findStops(segment, averageSpeed).map((stop) => toCandidate(stop, averageSpeed)),
    ends: listUnmeasuredEnds(segment).map((stop) => toCandidate(stop, averageSpeed)),
  }));
  const allStops = parts.flatMap(({ stops }) => stops);
  const allEnds = parts.flatMap(({ ends }) => ends);
  let remainingMs = assignPauses(allStops, excessMs, ({ travelMs }) => travelMs);
  remainingMs = assignPauses(allEnds, remainingMs, () => 0);
  remainingMs = assignPauses(allStops, remainingMs, getMinTravelMs);
  assignPauses(allStops, remainingMs, () => 0);
  return parts.flatMap(({ segment, stops, ends }) => {
    const pauses = [...stops, ...ends].filter(({ pauseMs }) => pauseMs > 0).map(toPause);
    return removePauses(
      segment,
      pauses.sort((a, b) => a.startedAt - b.startedAt),
    );
  });
}

function scaleDurations(segments: readonly Segment[], scale: number): Segment[] {
  return segments.map((segment) => {
    const startedAt = getStartTime(segment);
    return mergeSimultaneousRecords(
      segment.map((record) => ({
        ...record,
        t: startedAt + Math.round((record.t - startedAt) * scale),
      })),
    );
  });
}

/** The timer also ran while the device wrote no record. */
function extendLastSegment(segments: readonly Segment[], missingMs: number): Segment[] {
  return segments.map((segment, index) =>
    index < segments.length - 1
      ? segment
      : [...segment, createTrackRecord(getEndTime(segment) + missingMs)],
  );
}

function matchesTimer(segments: readonly Segment[], timerMs: number): boolean {
  return roundToSeconds(sumDurationMs(segments)) === roundToSeconds(timerMs);
}

/**
 * Returns segments whose durations add up to `timerMs`, or null if that timer cannot belong to
 * these records and their `distanceMeters`.
 */
export function alignWithTimer(
  segments: readonly Segment[],
  timerMs: number,
  distanceMeters: number,
): readonly Segment[] | null {
  const averageSpeed = (distanceMeters / timerMs) * MS_PER_SECOND;
  if (averageSpeed > MAX_SPEED_METERS_PER_SECOND) {
    return null;
  }
  const excessMs = sumDurationMs(segments) - timerMs;
  const pausedSegments =
    excessMs >= MIN_PAUSE_MS ? insertPauses(segments, excessMs, averageSpeed) : segments;
  if (matchesTimer(pausedSegments, timerMs)) {
    return pausedSegments;
  }
  const durationMs = sumDurationMs(pausedSegments);
  if (durationMs < timerMs) {
    return extendLastSegment(pausedSegments, timerMs - durationMs);
  }
  // What remains is rounding, and automatic pauses that are too short to be seen in the records.
  const scale = timerMs / durationMs;
  return scale >= MIN_TIME_SCALE ? scaleDurations(pausedSegments, scale) : null;
}
