import { MS_PER_MINUTE, MS_PER_SECOND } from '@/shared/domain/localDate';
import { isPaused } from '@/shared/domain/recording/activeRun';
import { SIGNAL_TIMEOUT_MS } from '@/shared/domain/recording/gpsStatus';
import { canRecordWith } from '@/shared/domain/recording/locationAccess';
import { getLatestTime, type Track } from '@/shared/domain/recording/track';
import { MAX_ACCURACY_METERS } from '@/shared/domain/runs/gpsFilter';
import { getDistanceMeters } from '@/shared/domain/runs/haversine';
import type { LocationFix, Position } from '@/shared/domain/runs/run';
import type { LocationSource, LocationUpdateState } from '@/shared/types/location';
import { logError } from '@/shared/utils/errors';

/** The longest time without a stored point after which a relaunch still continues the segment. */
const MAX_GAP_MS = 30 * MS_PER_SECOND;
/** The same limit when the system is known to be tracking. A standing runner stores no points. */
const MAX_TRACKED_GAP_MS = 15 * MS_PER_MINUTE;

/** What the location source reports at a launch that finds an active run. */
interface TrackingStatus {
  updateState: LocationUpdateState;
  /** Null unless the GPS was already running before the launch. */
  recentPosition: Position | null;
}

const STOPPED: TrackingStatus = { updateState: 'stopped', recentPosition: null };

/** Never rejects: a failure of `location` must not block the launch, so it counts as stopped. */
export async function getTrackingStatus(location: LocationSource): Promise<TrackingStatus> {
  try {
    const updateState = await location.getUpdateState();
    if (updateState !== 'registered') {
      return { updateState, recentPosition: null };
    }
    // A registration outlives the access. Android delivers nothing for it until it is renewed.
    return canRecordWith(await location.getAccess())
      ? { updateState, recentPosition: await location.getRecentPosition() }
      : STOPPED;
  } catch (error) {
    logError(error);
    return STOPPED;
  }
}

/**
 * Returns true if the system collected `launchFixes` for `track` while JavaScript was not running.
 * A fix from the last seconds proves nothing, because the launch itself restarts the GPS.
 */
export function continuesTrack(track: Track, launchFixes: readonly LocationFix[], now: number) {
  const firstFixTime = launchFixes.reduce((time, { t }) => Math.min(time, t), Infinity);
  return (
    firstFixTime < now - SIGNAL_TIMEOUT_MS &&
    firstFixTime - getLatestTime(track) <= MAX_TRACKED_GAP_MS
  );
}

/** Returns true if a stored `track` kept recording while the app was not running. */
export function canReattach(track: Track, status: TrackingStatus, now: number): boolean {
  const { updateState, recentPosition } = status;
  if (isPaused({ track }) || updateState === 'stopped') {
    return false;
  }
  const isAtLastPoint =
    recentPosition !== null &&
    track.lastPoint !== undefined &&
    getDistanceMeters(track.lastPoint, recentPosition) <= MAX_ACCURACY_METERS;
  const isTracked = updateState === 'deliveringInBackground' || isAtLastPoint;
  return now - getLatestTime(track) <= (isTracked ? MAX_TRACKED_GAP_MS : MAX_GAP_MS);
}
