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

/** A second file of a run that this import has already listed would show that run twice. */
function hideRepeatedRun(result: ListedResult, { results }: ImportProgress): ListedResult {
  const isRepeated =
    result.status === 'updated' &&
    results.some(
      (other) => other.status !== 'skipped' && 'run' in other && other.run.id === result.run.id,
    );
  return isRepeated ? { ...result, status: 'skipped' } : result;
}

export function addStep(progress: ImportProgress, { results, ...step }: FileStep): ImportProgress {
  const listedResults = results.filter(isListed).map((result) => hideRepeatedRun(result, progress));
  return {
    ...progress,
    ...step,
    results: listedResults.length > 0 ? progress.results.concat(listedResults) : progress.results,
    otherSportCount: progress.otherSportCount + filterByStatus(results, 'otherSport').length,
    otherFileCount: progress.otherFileCount + filterByStatus(results, 'otherFile').length,
  };
}
