import { createFit, createGpx, createTcx } from '@/dev/samples/activityFiles';
import { createSampleTrack } from '@/dev/samples/sampleTrack';
import { createWatchPayload } from '@/dev/samples/watchPayloads';
import { createInputFile } from '@/dev/standIns/memoryFiles';
import type { TestServices } from '@/dev/testing/createTestServices';
import { deleteRun } from '@/repositories/runs/runWrites';
import { importRunFile } from '@/services/runImport/importRunFile';
import { createWatchTransfer } from '@/services/watch/watchTransfer';
import type { RunTrack } from '@/shared/domain/runs/run';

import type { Operation } from './operation';

/** 5 km with a point each second, before any generated run. */
const SAMPLE = { startedAt: Date.UTC(2001, 0, 1), segmentMeters: [5000], intervalSeconds: 1 };
/** Neither kind of operation is the response to a tap, and an import shows its progress. */
const BUDGET_MS = 100;

async function deleteEarlierSample(services: TestServices) {
  const run = await services.database.read((reader) =>
    reader.getFirst<{ id: string }>('SELECT id FROM Run WHERE startedAt = ?', [SAMPLE.startedAt]),
  );
  if (run) {
    await deleteRun(services, run.id);
  }
}

function defineImport(name: string, createFile: (tracks: RunTrack[]) => string | Uint8Array) {
  return {
    name,
    kind: 'write',
    budgetMs: BUDGET_MS,
    async prepare(services) {
      await deleteEarlierSample(services);
      const file = createInputFile(name, createFile([createSampleTrack(SAMPLE)]));
      return async () => {
        const [result] = await importRunFile(services, file);
        if (result?.status !== 'imported') {
          throw new Error(`Expected status imported, received ${JSON.stringify(result)}`);
        }
      };
    },
  } satisfies Operation;
}

export const RUN_IMPORT_OPERATIONS: Operation[] = [
  defineImport('importGpxFile', createGpx),
  defineImport('importTcxFile', createTcx),
  defineImport('importFitFile', createFit),
  {
    name: 'receiveWatchRun',
    kind: 'write',
    budgetMs: BUDGET_MS,
    async prepare(services) {
      await deleteEarlierSample(services);
      const { run, segments, points } = createWatchPayload({
        ...SAMPLE,
        id: services.generateId(),
      });
      const transfer = createWatchTransfer(services, () => undefined);
      return () => transfer.onRunReceived({ ...run, segments, points });
    },
  },
];
