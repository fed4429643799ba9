import { assertNoActiveRun } from '@/repositories/backup/activeRun';
import { loadHasRecords } from '@/repositories/backup/recordCounts';
import { isDiskFullError } from '@/repositories/sqliteErrors';
import type { ProgressOptions } from '@/shared/types/progress';
import { logError } from '@/shared/utils/errors';

import type { Services } from '../createServices';
import type { PreparedRestore } from './prepareRestore';
import { createRollbackSnapshot, pruneRollbackSnapshots } from './snapshots/rollbackSnapshots';

/** Nothing has changed, and the restore may succeed with `isRollbackSkipped`. */
export class RollbackUnavailableError extends Error {
  override name = 'RollbackUnavailableError';
}

interface RestoreOptions extends ProgressOptions {
  isRollbackSkipped?: boolean;
}

function throwRollbackUnavailable(cause: unknown): never {
  throw new RollbackUnavailableError('The restore cannot keep a rollback snapshot', { cause });
}

async function runWithRollbackSnapshot({ adapters }: Services, replaceData: () => Promise<void>) {
  const name = await createRollbackSnapshot(adapters, 'restore').catch(throwRollbackUnavailable);
  await replaceData().catch(async (error: unknown) => {
    await adapters.snapshots.deleteFile(name).catch(logError);
    // The copy may have taken the space that the restore needs.
    if (isDiskFullError(error)) {
      throwRollbackUnavailable(error);
    }
    throw error;
  });
  await pruneRollbackSnapshots(adapters, 'restore', name).catch(logError);
}

/** Keeps a safety copy of the live data, and replaces it. After a rejection, nothing has changed. */
export function applyRestore(
  services: Services,
  restore: PreparedRestore,
  { isRollbackSkipped = false, ...options }: RestoreOptions = {},
): Promise<void> {
  async function replaceData() {
    options.signal?.throwIfAborted();
    await restore.replaceData(options);
  }

  return services.backups.runExclusively(() =>
    services.recorder.replaceStoredData(async () => {
      await services.database.read(assertNoActiveRun);
      const needsRollback =
        !isRollbackSkipped && (await loadHasRecords(services).catch(throwRollbackUnavailable));
      await (needsRollback ? runWithRollbackSnapshot(services, replaceData) : replaceData());
    }),
  );
}
