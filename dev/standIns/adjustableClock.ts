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
  /** Accepts epoch milliseconds or an ISO 8601 string with an offset. */
  setTime(time: number | string): void;
  advanceSeconds(seconds: number): void;
  setRate(rate: number): void;
  setTimeZone(timeZone: string): void;
}

export function createAdjustableClock(initialState: ClockState): AdjustableClock {
  const state = createStore(() => initialState);

  function getTime() {
    const { anchorTime, anchorSystemTime, rate } = state.getState();
    return Math.round(anchorTime + (Date.now() - anchorSystemTime) * rate);
  }

  function setAnchor(anchorTime: number, rate = state.getState().rate) {
    state.setState({ anchorTime, anchorSystemTime: Date.now(), rate });
  }

  return {
    state,
    getTime,
    getTimeZone: () => state.getState().timeZone,
    onChange: (listener) => state.subscribe(listener),
    setTime: (time) => setAnchor(new Date(time).getTime()),
    advanceSeconds: (seconds) => setAnchor(getTime() + seconds * MS_PER_SECOND),
    setRate: (rate) => setAnchor(getTime(), rate),
    setTimeZone: (timeZone) => state.setState({ timeZone }),
  };
}
