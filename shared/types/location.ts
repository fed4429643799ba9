import type { LocationFix, Position } from '@/shared/domain/runs/run';

/** `deniedOnce` is a denial after which the system still allows another request. */
export type LocationAccess =
  | 'undetermined'
  | 'deniedOnce'
  | 'denied'
  | 'approximate'
  | 'servicesOff'
  | 'whileInUse'
  | 'always';

/**
 * `registered`: updates were never stopped, which does not prove that they were delivered.
 * `deliveringInBackground`: the system launched the app without its UI to deliver them.
 */
export type LocationUpdateState = 'stopped' | 'registered' | 'deliveringInBackground';

/**
 * Receives one batch. Batches can overlap, repeat and be out of order. While updates run, a second
 * without a fix gives an empty batch, so the handler needs no timer.
 */
export type FixHandler = (fixes: readonly LocationFix[]) => Promise<void>;

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Calls `listener` when the access may have changed. Returns the unsubscribe function. */
  onAccessChange(listener: () => void): () => void;
  requestForegroundPermission(): Promise<void>;
  /** Opens the system settings instead, if the system does not allow another request. */
  requestBackgroundPermission(): Promise<void>;
  /** Opens the system settings page on which the user can change `access`. */
  openSettings(access: LocationAccess): Promise<void>;

  /** Must be called synchronously while the entry module loads, for a headless launch. */
  setFixHandler(handler: FixHandler): void;
  /** Starts foreground and background delivery to the fix handler. Call it in the foreground. */
  startUpdates(): Promise<void>;
  /** Does nothing if updates are stopped. */
  stopUpdates(): Promise<void>;
  /** Returns how far apart the recorder stores this source's fixes. */
  getMinSpacingMeters(): number;
  getUpdateState(): Promise<LocationUpdateState>;
  /** Returns the system's latest position if it is precise and seconds old. Starts no search. */
  getRecentPosition(): Promise<Position | null>;

  /** Reports each foreground fix, also at a standstill. Returns the unsubscribe function. */
  watchSignal(listener: (fix: LocationFix) => void): () => void;
}
