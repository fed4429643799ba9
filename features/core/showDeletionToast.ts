import type { RepositoryContext } from '@/repositories/database';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import { showUndoToast } from '@/shared/components/overlays/toastStore';

import { runWrite } from './runWrite';

/** Offers Undo for a record that has moved to Recently deleted. A null id shows nothing. */
export function showDeletionToast(
  context: RepositoryContext,
  deletionId: string | null,
  getMessage: (count: number) => string,
): void {
  if (deletionId === null) {
    return;
  }
  // A failed Undo is offered again.
  const onUndo = () =>
    void runWrite(() => restoreDeletedRecord(context, deletionId)).then(
      (isRestored) => isRestored || showDeletionToast(context, deletionId, getMessage),
    );
  showUndoToast({ key: getMessage(1), getMessage, onUndo });
}
