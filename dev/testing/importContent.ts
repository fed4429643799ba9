import { createInputFile } from '@/dev/standIns/memoryFiles';
import { loadRunTrack } from '@/repositories/runs/runRows';
import { importRunFile } from '@/services/activityFiles/importRunFile';

import type { TestServices } from './createTestServices';

/** Imports `content`, and describes each result with values that a test can state literally. */
export async function importContent(services: TestServices, content: Blob | Uint8Array | string) {
  const results = await importRunFile(services, createInputFile('activity', content));
  return Promise.all(
    results.map(async (result) => {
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
