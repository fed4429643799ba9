import type { ImportResult } from '@/services/activityFiles/importRunFile';

export type ImportStatus = ImportResult['status'];

export const STATUS_LABELS: Record<ImportStatus, string> = {
  imported: 'Imported',
  skipped: 'Skipped',
  rejected: 'Refused',
};

export function filterByStatus<Result extends ImportResult>(
  results: readonly Result[],
  status: ImportStatus,
) {
  return results.filter((result) => result.status === status);
}
