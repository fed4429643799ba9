import { useEffect, useState } from 'react';

import { useServices } from '@/features/core';
import { requestAccessForStoredReminders } from '@/features/reminders';
import { applyRestore, RollbackUnavailableError } from '@/services/backup/applyRestore';
import { prepareRestore, type PreparedRestore } from '@/services/backup/prepareRestore';
import type { SnapshotLocation } from '@/services/backup/snapshots/stageSnapshot';
import type { Services } from '@/services/createServices';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import type { CachedFile, InputFile } from '@/shared/types/files';
import type { ProgressOptions } from '@/shared/types/progress';

import { useCancelableJob } from './useCancelableJob';
import { useDataReplacement } from './useDataReplacement';

const READ_FAILURE_MESSAGE =
  'This backup couldn’t be read. Check that it’s downloaded and that your phone has free space, then try again.';
const WRITE_FAILURE_MESSAGE = 'Check that your phone has free space, then try again.';

async function applyRestoreOrAsk(
  services: Services,
  restore: PreparedRestore,
  options: ProgressOptions,
  cancelJob: () => void,
): Promise<void> {
  await applyRestore(services, restore, options).catch(async (error: unknown) => {
    if (!(error instanceof RollbackUnavailableError)) {
      throw error;
    }
    const isConfirmed = await confirmDestructiveAction({
      title: 'Restore without a safety copy?',
      message:
        'Daystride couldn’t keep a copy of your current data, usually because the phone is short of space. Without one, this restore can’t be undone.',
      confirmLabel: 'Restore anyway',
    });
    if (!isConfirmed) {
      cancelJob();
      options.signal?.throwIfAborted();
    }
    await applyRestore(services, restore, { ...options, isRollbackSkipped: true });
  });
}

/** Checks a backup, holds it for its preview, and restores it. */
export function useRestore() {
  const services = useServices();
  const replaceData = useDataReplacement();
  const { percent, errorMessage, startJob, cancelJob } = useCancelableJob();
  const [restore, setRestore] = useState<PreparedRestore | null>(null);
  const [pickedFile, setPickedFile] = useState<CachedFile | null>(null);

  useEffect(() => () => void restore?.deleteCopies(), [restore]);
  useEffect(() => () => pickedFile?.deleteCopy(), [pickedFile]);

  async function checkSource(
    source: SnapshotLocation | InputFile,
    options: Required<ProgressOptions>,
  ) {
    setRestore(null);
    options.onProgress(0);
    setRestore(await prepareRestore(services, source, options));
  }

  return {
    percent,
    errorMessage,
    restore,
    cancelJob,
    openSnapshot: (snapshot: SnapshotLocation) =>
      startJob((options) => checkSource(snapshot, options), READ_FAILURE_MESSAGE),
    chooseFile: () => {
      if (errorMessage !== null) {
        // Starting a job clears the error, which would otherwise uncover the rejected backup.
        setRestore(null);
      }
      startJob(async (options) => {
        const [file] = await services.adapters.filePicker.pickFiles({ isMultiple: false });
        if (file) {
          setPickedFile(file);
          await checkSource(file, options);
        }
      }, READ_FAILURE_MESSAGE);
    },
    startRestore: (preparedRestore: PreparedRestore) =>
      startJob(async (options) => {
        options.onProgress(0);
        await replaceData(
          () => applyRestoreOrAsk(services, preparedRestore, options, cancelJob),
          'Backup restored',
        );
        void requestAccessForStoredReminders(services);
      }, WRITE_FAILURE_MESSAGE),
  };
}
