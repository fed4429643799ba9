import type { TrackingStatus } from '@/shared/domain/recording/activeRun';
import { canRecordWith } from '@/shared/domain/recording/locationAccess';
import type { LocationSource } from '@/shared/types/location';
import { logError } from '@/shared/utils/errors';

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
