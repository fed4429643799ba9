import { createSnapshotName } from '@/shared/domain/backup/snapshotName';
import type { Adapters } from '@/shared/types/adapters';
import { copyFileContent } from '@/shared/utils/copyFileContent';

import { stageSnapshot, type SnapshotLocation } from './stageSnapshot';
import { deleteTemporaryFile, type SnapshotAdapters } from './temporaryFiles';

/** Replaces a database that will not open. Its file is kept, as a safety copy. */
export async function recoverDatabase(
  adapters: SnapshotAdapters,
  source: SnapshotLocation,
): Promise<void> {
  const { snapshots, clock, generateId } = adapters;
  const { stagedName } = await stageSnapshot(adapters, source);
  try {
    const displacedName = createSnapshotName('restore', clock.getTime(), generateId());
    await snapshots.replaceLiveFile(stagedName, displacedName);
  } finally {
    await deleteTemporaryFile(adapters, stagedName);
  }
}

/** Opens the share sheet with the file of a database that will not open. */
export async function shareDatabaseFile({ snapshots, fileSharing }: Adapters): Promise<void> {
  const file = await snapshots.readLiveFile();
  await fileSharing.shareFile({
    name: 'daystride-data.sqlite',
    mimeType: 'application/octet-stream',
    writeContent: (append) => copyFileContent(file, append),
  });
}
