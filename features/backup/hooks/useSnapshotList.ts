import { useEffect, useState } from 'react';

import type { LiveQuery } from '@/features/core';
import type { BackupState } from '@/services/backup/automatic/backupState';
import { listSnapshots, type SnapshotList } from '@/services/backup/snapshots/listSnapshots';
import type { SnapshotAdapters } from '@/services/backup/snapshots/temporaryFiles';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { logError } from '@/shared/utils/errors';

/** Lists the snapshots, and again when `state` changes or the app returns to the foreground. */
export function useSnapshotList(
  adapters: SnapshotAdapters,
  state: BackupState,
): LiveQuery<SnapshotList> & { isCurrent: boolean } {
  const [result, setResult] = useState<{ state: BackupState; list: SnapshotList | undefined }>();
  const [attemptCount, setAttemptCount] = useState(1);
  const retry = () => setAttemptCount((count) => count + 1);

  useAppStateChange((isForeground) => isForeground && retry());

  useEffect(() => {
    let isLatestRequest = true;
    void listSnapshots(adapters, state)
      .catch(logError)
      .then((list) => isLatestRequest && setResult({ state, list: list ?? undefined }));
    return () => {
      isLatestRequest = false;
    };
  }, [adapters, state, attemptCount]);

  return {
    data: result?.list,
    hasError: result !== undefined && result.list === undefined,
    isCurrent: result?.state === state,
    retry,
  };
}
