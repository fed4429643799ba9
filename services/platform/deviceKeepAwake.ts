import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logError } from '@/shared/domain/errors';
import type { KeepAwake } from '@/shared/types/cues';

const LOCK_TAG = 'live-run';

export const deviceKeepAwake: KeepAwake = {
  acquireLock() {
    activateKeepAwakeAsync(LOCK_TAG).catch(logError);
    return () => void deactivateKeepAwake(LOCK_TAG).catch(logError);
  },
};
