import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { Clock } from '@/shared/types/clock';

export interface ClockState {
  /** The clock read `anchorTime` when the system clock read `anchorSystemTime`. */
  anchorTime: number;
  anchorSystemTime: number;
  /** Clock seconds per system second. 0 stops the clock. */
  rate: number;
  timeZone: string;
}

export interface AdjustableClock extends Clock {
  state: StoreApi<ClockState>;
  /**
   * Lets time pass until `time`, or sets the clock back to it. Accepts epoch milliseconds or an
   * ISO 8601 string with an offset.
   */
  setTime(time: number | string): void;
  advanceSeconds(seconds: number): void;
  /** Sets the clock forward or back as a user would: no time passes. */
  shiftSeconds(seconds: number): void;
  setRate(rate: number): void;
  setTimeZone(timeZone: string): void;
}

export function createAdjustableClock(initialState: ClockState): AdjustableClock {
  const state = createStore(() => initialState);
  let totalShiftMs = 0;

  function getTime() {
    const { anchorTime, anchorSystemTime, rate } = state.getState();
    return Math.round(anchorTime + (Date.now() - anchorSystemTime) * rate);
  }

  function setAnchor(anchorTime: number, rate = state.getState().rate) {
    state.setState({ anchorTime, anchorSystemTime: Date.now(), rate });
  }

  function shiftTime(shiftMs: number) {
    totalShiftMs += shiftMs;
    setAnchor(getTime() + shiftMs);
  }

  function setTime(time: number) {
    totalShiftMs += Math.min(0, time - getTime());
    setAnchor(time);
  }

  return {
    state,
    getTime,
    getMonotonicTime: () => getTime() - totalShiftMs,
    getTimeZone: () => state.getState().timeZone,
    onChange: (listener) => state.subscribe(listener),
    setTime: (time) => setTime(new Date(time).getTime()),
    advanceSeconds: (seconds) => setTime(getTime() + seconds * MS_PER_SECOND),
    shiftSeconds: (seconds) => shiftTime(seconds * MS_PER_SECOND),
    setRate: (rate) => setAnchor(getTime(), rate),
    setTimeZone: (timeZone) => state.setState({ timeZone }),
  };
}
