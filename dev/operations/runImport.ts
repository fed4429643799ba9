import { createSampleTrack } from '@/dev/samples/sampleTrack';
import type { TestServices } from '@/dev/testing/createTestServices';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import { deleteRun } from '@/repositories/runs/runWrites';

import type { Operation } from './operation';

/** 5 km with a point each second, before any generated run. */
const SAMPLE = { startedAt: Date.UTC(2001, 0, 1), segmentMeters: [5000], intervalSeconds: 1 };

async function deleteEarlierSample(services: TestServices) {
  const run = await services.database.read((reader) =>
    reader.getFirst<{ id: string }>('SELECT id FROM Run WHERE startedAt = ?', [SAMPLE.startedAt]),
  );
  if (run) {
    await deleteRun(services, run.id);
  }
}

/** Measures the write alone. `npm run bench:parsers` measures the parsing that precedes it. */
function defineStoreOperation(name: string, source: 'file' | 'watch'): Operation {
  return {
    name,
    kind: 'write',
    async prepare(services) {
      await deleteEarlierSample(services);
      const track = createSampleTrack(SAMPLE);
      const { startedAt } = SAMPLE;
      const endedAt = track.segments.at(-1)?.endedAt ?? startedAt;
      const run = { ...track, source, startedAt, endedAt, utcOffsetMinutes: 0 };
      return async () => {
        const { status } = await insertCompletedRun(services, run);
        if (status !== 'inserted') {
          throw new Error(`Expected status inserted, received ${status}`);
        }
      };
    },
  };
}

export const RUN_IMPORT_OPERATIONS: Operation[] = [
  defineStoreOperation('storeImportedRun', 'file'),
  defineStoreOperation('storeWatchRun', 'watch'),
];
