import { MAX_ACCURACY_METERS } from '@/shared/domain/runs/gpsFilter';

export const SIGNAL_TIMEOUT_MS = 10_000;

export type GpsStatus = 'searching' | 'weak' | 'ready';

export interface GpsSignal {
  receivedAt: number;
  accuracyM: number | null;
}

export function getGpsStatus(lastSignal: GpsSignal | null, now: number): GpsStatus {
  if (!lastSignal || now - lastSignal.receivedAt >= SIGNAL_TIMEOUT_MS) {
    return 'searching';
  }
  return (lastSignal.accuracyM ?? 0) > MAX_ACCURACY_METERS ? 'weak' : 'ready';
}
