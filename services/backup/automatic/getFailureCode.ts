import { isDiskFullError } from '@/repositories/sqliteErrors';
import { BackupDirectoryError } from '@/shared/domain/backup/backupDirectoryError';
import { logError } from '@/shared/utils/errors';

import type { BackupFailureCode } from './backupState';

/** Classifies `error` for the user, and logs it if its cause is unknown. */
export function getFailureCode(error: unknown): BackupFailureCode {
  if (error instanceof BackupDirectoryError) {
    return error.code;
  }
  if (isDiskFullError(error)) {
    return 'diskFull';
  }
  logError(error);
  return 'unknown';
}
