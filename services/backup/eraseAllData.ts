import { eraseRecords, purgeDeletedContent } from '@/repositories/backup/eraseRecords';
import type { SnapshotStore } from '@/shared/types/backupStorage';
import { logError, UserError } from '@/shared/utils/errors';

import type { Services } from '../createServices';

const INCOMPLETE_MESSAGE =
  'Your records are erased, but some leftover copies couldn’t be removed. Erase again to finish.';

async function deleteSnapshots(snapshots: SnapshotStore): Promise<void> {
  for (const { name } of await snapshots.listFiles()) {
    await snapshots.deleteFile(name);
  }
}

async function deleteRemainingCopies(services: Services): Promise<void> {
  const { adapters, backups, watchReceiver } = services;
  // Announcements wait for the end of a live run, and would announce runs that are erased.
  watchReceiver.takeAnnouncements();
  const results = await Promise.allSettled([
    // A run that was left in the inbox would be saved again.
    adapters.watchInbox.deleteAllFiles(),
    purgeDeletedContent(services),
    deleteSnapshots(adapters.snapshots),
    adapters.fileSharing.deleteCachedFiles(),
    backups.resetState(),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) {
    failures.forEach((failure) => logError(failure.reason));
    throw new UserError(INCOMPLETE_MESSAGE);
  }
}

/**
 * Removes every record and every copy of one that the app holds, and stops any run and automatic
 * backups. The records go first, so that if their commit fails, nothing has changed.
 */
export function eraseAllData(services: Services): Promise<void> {
  return services.backups.runExclusively(async () => {
    await services.watchReceiver.waitUntilIdle();
    await services.recorder.replaceStoredData(() => eraseRecords(services));
    await deleteRemainingCopies(services);
  });
}
