import { replaceRecords } from '@/repositories/backup/replaceRecords';
import type { RepositoryContext } from '@/repositories/database';
import type { InputFile } from '@/shared/types/files';
import type { ProgressOptions } from '@/shared/types/progress';

import { readBackup } from './readBackup';

/** Replaces all data by the content of `file`. After a rejection, nothing has changed. */
export function restoreBackup(
  context: RepositoryContext,
  file: InputFile,
  options?: ProgressOptions,
): Promise<void> {
  return replaceRecords(context, (insertBatch) => readBackup(file, options, insertBatch));
}
