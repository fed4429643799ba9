import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/shared/types/cues';
import { logError } from '@/shared/utils/errors';

const LOCK_TAG = 'live-run';

export const deviceKeepAwake: KeepAwake = {
  acquireLock() {
    activateKeepAwakeAsync(LOCK_TAG).catch(logError);
    return () => void deactivateKeepAwake(LOCK_TAG).catch(logError);
  },
};
