import { createStore, type StoreApi } from 'zustand/vanilla';

import { canRecordWith } from '@/shared/domain/recording/locationAccess';
import type { LocationFix, Position } from '@/shared/domain/runs/run';
import type {
  FixHandler,
  LocationAccess,
  LocationSource,
  LocationUpdateState,
} from '@/shared/types/location';

interface LocationState {
  access: LocationAccess;
  isUpdating: boolean;
  /** What `getUpdateState` reports if updates were running when the app was killed. */
  updateStateAfterKill: LocationUpdateState;
  recentPosition: Position | null;
  settingsOpenCount: number;
  /** 0 by default, because a route holds the points that a device has already chosen to keep. */
  minSpacingMeters: number;
}

export interface MemoryLocation extends LocationSource {
  state: StoreApi<LocationState>;
  /** Sends one batch to the fix handler, if updates are running and permitted. */
  deliverFixes: FixHandler;
  /** Sends `fix` to the listeners of `watchSignal`. */
  reportSignal(fix: LocationFix): void;
}

/** A location source that delivers what its caller passes in, and grants every request. */
export function createMemoryLocation(access: LocationAccess): MemoryLocation {
  const state = createStore<LocationState>(() => ({
    access,
    isUpdating: false,
    updateStateAfterKill: 'stopped',
    recentPosition: null,
    settingsOpenCount: 0,
    minSpacingMeters: 0,
  }));
  const signalListeners = new Set<(fix: LocationFix) => void>();
  let fixHandler: FixHandler | undefined;

  function updateState(changes: Partial<LocationState>) {
    state.setState(changes);
    return Promise.resolve();
  }

  return {
    state,
    getAccess: () => Promise.resolve(state.getState().access),
    onAccessChange: (listener) => state.subscribe(listener),
    requestForegroundPermission: () => updateState({ access: 'whileInUse' }),
    requestBackgroundPermission: () => updateState({ access: 'always' }),
    openSettings: () => updateState({ settingsOpenCount: state.getState().settingsOpenCount + 1 }),
    setFixHandler(handler) {
      fixHandler = handler;
    },
    startUpdates: () => updateState({ isUpdating: true }),
    stopUpdates: () => updateState({ isUpdating: false }),
    getMinSpacingMeters: () => state.getState().minSpacingMeters,
    getUpdateState() {
      const { isUpdating, updateStateAfterKill } = state.getState();
      return Promise.resolve(isUpdating ? updateStateAfterKill : 'stopped');
    },
    getRecentPosition: () => Promise.resolve(state.getState().recentPosition),
    watchSignal(listener) {
      signalListeners.add(listener);
      return () => signalListeners.delete(listener);
    },
    async deliverFixes(fixes) {
      if (state.getState().isUpdating && canRecordWith(state.getState().access)) {
        await fixHandler?.(fixes);
      }
    },
    reportSignal: (fix) => signalListeners.forEach((listener) => listener(fix)),
  };
}
