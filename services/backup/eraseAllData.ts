import { eraseRecords, purgeDeletedContent } from '@/repositories/backup/eraseRecords';
import { logError, UserError } from '@/shared/utils/errors';

import type { Services } from '../createServices';

const INCOMPLETE_MESSAGE =
  'Your records are erased, but some leftover copies couldn’t be removed. Erase again to finish.';

/** Stops any run, then removes every record and every copy of one that the app holds. */
export async function eraseAllData(services: Services): Promise<void> {
  await services.watchReceiver.waitUntilIdle();
  // Announcements wait for the end of a live run, and would announce runs that are being erased.
  services.watchReceiver.takeAnnouncements();
  await services.recorder.abortRun();
  // The inbox goes first: a run that was left in it would be saved again after the erase.
  await services.adapters.watchInbox.deleteAllFiles();
  await eraseRecords(services);

  const results = await Promise.allSettled([
    purgeDeletedContent(services),
    services.adapters.fileSharing.deleteCachedFiles(),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) {
    failures.forEach((failure) => logError(failure.reason));
    throw new UserError(INCOMPLETE_MESSAGE);
  }
}
