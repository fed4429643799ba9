import { isPaused } from '@/shared/domain/recording/activeRun';
import { canRecordWith } from '@/shared/domain/recording/locationAccess';

import { useActiveRun } from './useActiveRun';
import { useLocationAccess } from './useLocationAccess';

export type RunStatus = 'recording' | 'autoPaused' | 'paused' | 'noLocation';

/** Returns undefined without an active run. */
export function useRunStatus(): RunStatus | undefined {
  const access = useLocationAccess();
  const isLocationWithdrawn = access !== undefined && !canRecordWith(access);
  return useActiveRun((run) => {
    if (isPaused(run)) {
      return 'paused';
    }
    if (isLocationWithdrawn) {
      return 'noLocation';
    }
    return run.track.isAutoPaused ? 'autoPaused' : 'recording';
  });
}
