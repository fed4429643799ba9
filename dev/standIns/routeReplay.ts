import { createStore } from 'zustand/vanilla';

import { SAMPLE_ROUTES, type SampleRouteName } from '@/dev/routes/sampleRoutes';
import { MS_PER_SECOND } from '@/shared/domain/localDate';
import type { GpsStatus } from '@/shared/domain/recording/gpsStatus';
import type { LocationFix } from '@/shared/domain/runs/run';
import { logError } from '@/shared/utils/errors';

import type { AdjustableClock } from './adjustableClock';
import type { MemoryLocation } from './memoryLocation';
import { persistStore } from './persistStore';

// At 60x a tick spans 6 s, which is within the 10 s after which the signal counts as lost.
const TICK_INTERVAL_MS = 100;
const WEAK_ACCURACY_METERS = 48;
const DEFAULT_ROUTE_NAME = '5 km';

interface Route {
  name: string;
  /** Null for a sample route, which is generated from its name. */
  fileFixes: LocationFix[] | null;
}

interface Playback {
  nextIndex: number;
  /** The clock rate while the route plays. */
  speed: number;
  signal: GpsStatus;
}

/**
 * Feeds `location` from a route whenever its updates run. The clock drives the route, so a faster
 * clock or a jump forward plays more of it.
 */
export function createRouteReplay(location: MemoryLocation, clock: AdjustableClock) {
  const route = createStore<Route>(() => ({ name: DEFAULT_ROUTE_NAME, fileFixes: null }));
  const playback = createStore<Playback>(() => ({ nextIndex: 0, speed: 1, signal: 'ready' }));
  persistStore('daystride.route', route);
  persistStore('daystride.playback', playback);

  let fixes = getRouteFixes();
  /** Clock time minus route time. Null while the route is not playing. */
  let timeOffsetMs: number | null = null;
  let lastBatchTime = 0;

  function getRouteFixes() {
    const { name, fileFixes } = route.getState();
    return fileFixes ?? SAMPLE_ROUTES[name as SampleRouteName]();
  }

  function applySpeed() {
    const rate = timeOffsetMs === null ? 1 : playback.getState().speed;
    // A test that stopped the clock advances it by hand.
    if (![0, rate].includes(clock.state.getState().rate)) {
      clock.setRate(rate);
    }
  }

  function updatePlayState() {
    const nextFix = fixes[playback.getState().nextIndex];
    const isPlaying = location.state.getState().isUpdating && nextFix;
    timeOffsetMs = isPlaying ? (timeOffsetMs ?? clock.getTime() - nextFix.t) : null;
    applySpeed();
  }

  function applySignal(fix: LocationFix, t: number): LocationFix {
    const isWeak = playback.getState().signal === 'weak';
    return {
      t,
      lat: fix.lat,
      lon: fix.lon,
      accuracyM: isWeak ? WEAK_ACCURACY_METERS : fix.accuracyM,
    };
  }

  function takeDueFixes(now: number): LocationFix[] {
    const offsetMs = timeOffsetMs;
    if (offsetMs === null) {
      return [];
    }
    const { nextIndex } = playback.getState();
    const pendingIndex = fixes.findIndex(
      (fix, index) => index >= nextIndex && fix.t + offsetMs > now,
    );
    const dueFixes = fixes.slice(nextIndex, pendingIndex === -1 ? undefined : pendingIndex);
    if (dueFixes.length > 0) {
      playback.setState({ nextIndex: nextIndex + dueFixes.length });
    }
    return dueFixes.map((fix) => applySignal(fix, fix.t + offsetMs));
  }

  function handleTick() {
    const now = clock.getTime();
    const dueFixes = takeDueFixes(now);
    const { nextIndex, signal } = playback.getState();
    const currentFix = fixes[Math.max(0, nextIndex - 1)];
    const hasSignal = signal !== 'searching';
    const batch = hasSignal ? dueFixes : [];
    if (batch.length > 0 || Math.abs(now - lastBatchTime) >= MS_PER_SECOND) {
      lastBatchTime = now;
      location.deliverFixes(batch).catch(logError);
    }
    if (hasSignal && currentFix) {
      location.reportSignal(applySignal(currentFix, now));
    }
    updatePlayState();
  }

  function selectRoute(nextRoute: Route) {
    route.setState(nextRoute);
    fixes = getRouteFixes();
    timeOffsetMs = null;
    playback.setState({ nextIndex: 0 });
    updatePlayState();
  }

  // This runs at launch, after the stored state of `location` was restored.
  if (location.state.getState().updateStateAfterKill === 'stopped') {
    location.state.setState({ isUpdating: false });
  }
  location.state.subscribe(({ isUpdating }, previousState) => {
    if (isUpdating && !previousState.isUpdating && playback.getState().nextIndex >= fixes.length) {
      playback.setState({ nextIndex: 0 });
    }
    updatePlayState();
  });
  clock.onChange(handleTick);
  setInterval(handleTick, TICK_INTERVAL_MS);

  return {
    route,
    playback,
    selectSampleRoute: (name: SampleRouteName) => selectRoute({ name, fileFixes: null }),
    selectFileRoute: (name: string, fileFixes: LocationFix[]) => selectRoute({ name, fileFixes }),
  };
}
