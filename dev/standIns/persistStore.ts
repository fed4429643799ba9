import { Platform } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

/** Keeps a stand-in's state across browser reloads, as a phone keeps it across app restarts. */
export function persistStore<State>(storageKey: string, store: StoreApi<State>): void {
  if (Platform.OS !== 'web') {
    return;
  }
  const storedJson = localStorage.getItem(storageKey);
  if (storedJson !== null) {
    store.setState(JSON.parse(storedJson) as State);
  }
  store.subscribe((state) => localStorage.setItem(storageKey, JSON.stringify(state)));
}
