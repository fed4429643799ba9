import { createInputFile } from '@/dev/standIns/memoryFiles';
import { loadRunTrack } from '@/repositories/runs/runRows';
import { importFiles } from '@/services/activityFiles/importFiles';
import type { ImportResult } from '@/services/activityFiles/importResult';
import type { Services } from '@/services/createServices';
import type { CachedFile } from '@/shared/types/files';

type Content = Blob | Uint8Array | string;

/** Imports `files` to the end, and returns all their results. */
export async function importAllFiles(services: Services, files: readonly CachedFile[]) {
  const results: ImportResult[] = [];
  for await (const step of importFiles(services, files)) {
    results.push(...step.results);
  }
  return results;
}

export function importFileContent(services: Services, content: Content): Promise<ImportResult[]> {
  return importAllFiles(services, [createInputFile('activity', content)]);
}

/** Imports `content`, and describes each result with values that a test can state literally. */
export async function importContent(services: Services, content: Content) {
  return Promise.all(
    (await importFileContent(services, content)).map(async (result) => {
      if (result.status !== 'imported') {
        return result.status === 'rejected' ? result.reason : result.status;
      }
      const { run } = result;
      return {
        meters: Math.round(run.distanceMeters),
        seconds: run.movingSeconds,
        segmentCount: (await loadRunTrack(services, run.id)).segments.length,
        startedAt: new Date(run.startedAt).toISOString(),
        utcOffsetMinutes: run.utcOffsetMinutes,
      };
    }),
  );
}
