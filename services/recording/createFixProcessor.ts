import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import { getLatestTime } from '@/shared/domain/recording/track';
import { createFixRepair, MIN_GAP_MS } from '@/shared/domain/runs/fixRepair';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { LocationFix } from '@/shared/domain/runs/run';
import { findFirstIndex } from '@/shared/domain/runs/series';

import type { TrackLog } from './createTrackLog';
import { createStopArea, findDeparture, findStop, getCurrentSpeed } from './motion';

/** Covers every window of the motion rules, and the stretch that a repair can replace. */
const RECENT_WINDOW_MS = MS_PER_MINUTE;
const MAX_CURRENT_FIX_AGE_MS = 5000;

/**
 * Turns accurate fixes into the points and auto-pauses of `log`, until the next manual pause.
 * Repair and motion see every fix. Only the stored points are `minSpacingMeters` apart.
 */
export function createFixProcessor(log: TrackLog, minSpacingMeters: number) {
  const repair = createFixRepair<LocationFix>();
  const initialTrack = log.getTrack();
  let lastFixTime = initialTrack.lastPointTime;
  let recentFixes: LocationFix[] = [];
  let stopArea = createStopArea(log.samples.at(-1)?.point);

  // After a relaunch, the latest stored points can still be repaired.
  const recentIndex = findFirstIndex(
    log.samples,
    ({ point }) => point.t > lastFixTime - RECENT_WINDOW_MS,
  );
  log.samples
    .slice(Math.max(0, recentIndex - 1))
    .filter(({ point }) => point.segment === initialTrack.segment)
    .forEach(({ point }) => repair.addFix(point));

  function addPoint(fix: LocationFix, spacingMeters = minSpacingMeters) {
    const { segment, startedAt, endedAt, lastPoint, lastPointTime } = log.getTrack();
    const isInSegment = endedAt === null && fix.t >= startedAt && fix.t > lastPointTime;
    if (isInSegment && (!lastPoint || getDistanceMeters(lastPoint, fix) >= spacingMeters)) {
      log.addPoint({ ...fix, segment });
    }
  }

  function keepFix(fix: LocationFix) {
    const isAfterGap = fix.t - (recentFixes.at(-1)?.t ?? -Infinity) >= MIN_GAP_MS;
    recentFixes = isAfterGap ? [] : recentFixes.filter(({ t }) => fix.t - t <= RECENT_WINDOW_MS);
    recentFixes.push(fix);
    lastFixTime = fix.t;
    addPoint(fix);
  }

  function removeFixesAfter(time: number) {
    recentFixes = recentFixes.filter(({ t }) => t <= time);
    log.removePointsAfter(time);
  }

  function resumeIfMoving() {
    const pausedAt = getLatestTime(log.getTrack());
    const pausedFixes = recentFixes.filter(({ t }) => t > pausedAt);
    // The position drifts during a long stop, which is no departure.
    stopArea = findStop(pausedFixes) ?? stopArea ?? createStopArea(pausedFixes[0]);
    const departure = stopArea ? findDeparture(pausedFixes, stopArea) : [];
    if (departure[0]) {
      log.startNextSegment(departure[0].t);
      departure.forEach((fix) => addPoint(fix));
    }
  }

  return {
    addFix(fix: LocationFix) {
      const isNew = fix.t >= log.getTrack().startedAt && fix.t > lastFixTime;
      const sequence = isNew ? repair.addFix(fix) : null;
      if (!sequence) {
        return;
      }
      if (sequence.fixes.length > 1) {
        removeFixesAfter(sequence.anchor?.t ?? -Infinity);
      }
      sequence.fixes.forEach(keepFix);
      if (log.getTrack().isAutoPaused) {
        resumeIfMoving();
      }
    },

    /** Auto-pauses from the start of a stop, if the fixes since `earliestTime` show one. */
    pauseIfStopped(earliestTime: number) {
      const stop = findStop(recentFixes.filter(({ t }) => t >= earliestTime));
      if (stop) {
        stopArea = stop;
        log.removePointsAfter(stop.arrival.t);
        addPoint(stop.arrival, 0);
        log.endSegment(stop.arrival.t, { isAutoPaused: true });
      }
    },

    /** Returns the distance without a last stretch that the next fixes may still replace. */
    getConfirmedMeters: () =>
      log.getMetersAt(Math.max(repair.getConfirmedTime(), log.getTrack().startedAt)),

    getCurrentSpeed: (now: number) =>
      now - lastFixTime > MAX_CURRENT_FIX_AGE_MS ? null : getCurrentSpeed(recentFixes),
  };
}
