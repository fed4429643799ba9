import type { FileStep } from '@/services/activityFiles/importFiles';
import type { ImportResult } from '@/services/activityFiles/importResult';

export type ListedResult = Exclude<ImportResult, { status: 'otherSport' | 'otherFile' }>;

export interface ImportProgress {
  state: 'importing' | 'stopped' | 'finished';
  fileCount: number;
  /** The index and name of the chosen file that is being read. */
  fileIndex: number;
  fileName: string;
  fraction: number;
  results: ListedResult[];
  /** What the archives hold beside runs is only counted. */
  otherSportCount: number;
  otherFileCount: number;
}

export const STATUS_LABELS: Record<ListedResult['status'], string> = {
  imported: 'Imported',
  updated: 'Updated',
  skipped: 'Skipped',
  rejected: 'Refused',
};

export function createProgress(fileCount: number): ImportProgress {
  return {
    state: 'importing',
    fileCount,
    fileIndex: 0,
    fileName: '',
    fraction: 0,
    results: [],
    otherSportCount: 0,
    otherFileCount: 0,
  };
}

export function filterByStatus<Result extends ImportResult>(
  results: readonly Result[],
  status: ImportResult['status'],
): Result[] {
  return results.filter((result) => result.status === status);
}

function isListed(result: ImportResult): result is ListedResult {
  return result.status in STATUS_LABELS;
}

export function addStep(progress: ImportProgress, { results, ...step }: FileStep): ImportProgress {
  const listedResults = results.filter(isListed);
  return {
    ...progress,
    ...step,
    results: listedResults.length > 0 ? progress.results.concat(listedResults) : progress.results,
    otherSportCount: progress.otherSportCount + filterByStatus(results, 'otherSport').length,
    otherFileCount: progress.otherFileCount + filterByStatus(results, 'otherFile').length,
  };
}
