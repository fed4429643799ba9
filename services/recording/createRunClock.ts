import type { Track } from '@/shared/domain/recording/track';
import type { LocationFix } from '@/shared/domain/runs/run';
import type { Clock } from '@/shared/types/clock';

/** For this long after Start or Resume, a fix dated before the press is a cached one. */
const CACHED_FIX_WINDOW_MS = 10_000;
const MAX_FUTURE_FIX_MS = 10_000;
/** A smaller difference between the two clocks is drift, not a change. */
const MIN_CLOCK_CHANGE_MS = 1000;

/** The time base of one run. It starts at the phone's time, and ignores changes to the clock. */
export interface RunClock {
  getTime(): number;
  /** Returns this time minus the phone's time. */
  getClockOffsetMs(): number;
  /** Returns `fixes` in ascending order, with their timestamps in this time base. */
  alignFixes(fixes: readonly LocationFix[], track: Track): LocationFix[];
}

export function createRunClock(clock: Clock, initialTime: number): RunClock {
  let latestTime = Math.max(initialTime, clock.getTime());
  const monotonicOffsetMs = latestTime - clock.getMonotonicTime();
  let clockOffsetMs = 0;
  let fixOffsetMs = 0;

  function getTime() {
    const clockTime = clock.getTime();
    const offsetMs = Math.round(clock.getMonotonicTime() + monotonicOffsetMs - clockTime);
    if (Math.abs(offsetMs - clockOffsetMs) >= MIN_CLOCK_CHANGE_MS) {
      clockOffsetMs = offsetMs;
    }
    latestTime = Math.max(latestTime, clockTime + clockOffsetMs);
    return latestTime;
  }

  /** Fixes are dated by the phone's clock or by satellite time, and the two can differ. */
  function getFixOffsetMs(newestFixTime: number, track: Track) {
    const now = getTime();
    const getErrorMs = (offsetMs: number) => Math.abs(newestFixTime + offsetMs - now);
    const offsetMs =
      getErrorMs(clockOffsetMs) < getErrorMs(fixOffsetMs) ? clockOffsetMs : fixOffsetMs;
    const fixTime = newestFixTime + offsetMs;
    const isAhead = fixTime > now + MAX_FUTURE_FIX_MS;
    const isBehind =
      !track.lastPoint &&
      fixTime > track.lastPointTime &&
      fixTime < track.startedAt &&
      now > track.startedAt + CACHED_FIX_WINDOW_MS;
    return isAhead || isBehind ? now - newestFixTime : offsetMs;
  }

  return {
    getTime,
    getClockOffsetMs: () => clockOffsetMs,
    alignFixes(fixes, track) {
      const sortedFixes = [...fixes].sort((first, second) => first.t - second.t);
      const newestFix = sortedFixes.at(-1);
      if (newestFix) {
        fixOffsetMs = getFixOffsetMs(newestFix.t, track);
      }
      return sortedFixes.map((fix) => ({ ...fix, t: fix.t + fixOffsetMs }));
    },
  };
}
