import type { LinkedTask } from '@/repositories/planner/linkedTasks';
import type { RunListItem } from '@/shared/domain/runs/run';
import { getUserMessage, logError } from '@/shared/utils/errors';

import { IMPORT_ERROR_MESSAGES, ImportError, type ImportErrorCode } from './importError';

export type ImportResult = { fileName: string } &
  /** The app already had an updated `run`, and the file added to it or changed its figures. */
  (
    | { status: 'imported' | 'updated'; run: RunListItem; linkedTask: LinkedTask | null }
    | { status: 'skipped'; run: RunListItem }
    | { status: 'rejected'; reason: string }
    /** Only in an archive, where these are too many to be listed. */
    | { status: 'otherSport' | 'otherFile' }
  );

/** An import can be stopped after any step. */
export interface ImportStep {
  /** The part of the work that is done, from 0 to 1. */
  fraction: number;
  results: ImportResult[];
}

const ARCHIVE_STATUSES: Partial<Record<ImportErrorCode, 'otherSport' | 'otherFile'>> = {
  otherSport: 'otherSport',
  unknownSport: 'otherSport',
  noActivity: 'otherFile',
  noTimes: 'otherFile',
};

export function toRejection(fileName: string, error: unknown): ImportResult {
  logError(error);
  return {
    fileName,
    status: 'rejected',
    reason: getUserMessage(error, IMPORT_ERROR_MESSAGES.unreadable),
  };
}

/** Like `toRejection`, but what every export holds beside the runs is not a failure. */
export function toMemberResult(fileName: string, error: unknown): ImportResult {
  const status = error instanceof ImportError && ARCHIVE_STATUSES[error.code];
  return status ? { fileName, status } : toRejection(fileName, error);
}
