import { createSampleTrack } from '@/dev/samples/sampleTrack';
import type { TestServices } from '@/dev/testing/createTestServices';
import { insertCompletedRun, type CompletedRun } from '@/repositories/runs/insertCompletedRun';
import { loadRunTrack } from '@/repositories/runs/runRows';
import { loadRunsById } from '@/repositories/runs/runsById';
import { deleteRun } from '@/repositories/runs/runWrites';
import { shareRunGpx } from '@/services/activityFiles/shareRunGpx';
import type { RunSource } from '@/shared/domain/runs/run';

import { RARE_WRITE, type Operation } from './operation';
import { MARATHON, MARATHON_BUDGET_MS, RUN_SIZES, type RunSize } from './runSizes';

/** A point each second, before any generated run. */
const SAMPLE = { startedAt: Date.UTC(2001, 0, 1), intervalSeconds: 1 };
const RESULT_COUNT = 100;

/** Returns the sample run, after deleting the copy that an earlier measurement stored. */
async function prepareSampleRun(
  services: TestServices,
  source: RunSource,
  { distanceMeters }: RunSize,
): Promise<CompletedRun> {
  const { startedAt } = SAMPLE;
  const storedRun = await services.database.read((reader) =>
    reader.getFirst<{ id: string }>('SELECT id FROM Run WHERE startedAt = ?', [startedAt]),
  );
  if (storedRun) {
    await deleteRun(services, storedRun.id);
  }
  const track = createSampleTrack({ ...SAMPLE, segmentMeters: [distanceMeters] });
  const endedAt = track.segments.at(-1)?.endedAt ?? startedAt;
  return { ...track, source, startedAt, endedAt, utcOffsetMinutes: 0 };
}

async function storeRun(services: TestServices, run: CompletedRun): Promise<string> {
  const result = await insertCompletedRun(services, run);
  if (result.status !== 'inserted') {
    throw new Error(`Expected status inserted, received ${result.status}`);
  }
  return result.run.id;
}

/** Measures the write alone. `npm run bench:pure` measures the parsing that precedes it. */
function defineStoreOperation(name: string, source: RunSource, size: RunSize): Operation {
  return {
    name: name + size.nameSuffix,
    kind: 'write',
    budgetMs: size === MARATHON ? RARE_WRITE.budgetMs : undefined,
    async prepare(services) {
      const run = await prepareSampleRun(services, source, size);
      return () => storeRun(services, run);
    },
  };
}

/** Measures the read alone. `npm run bench:pure` measures the GPX formatting that follows it. */
function defineLoadTrackOperation(size: RunSize): Operation {
  return {
    name: `loadRunTrack${size.nameSuffix}`,
    kind: 'read',
    async prepare(services) {
      const runId = await storeRun(services, await prepareSampleRun(services, 'file', size));
      return () => loadRunTrack(services, runId);
    },
  };
}

/** Measures the total. The app yields after each chunk, which `npm run bench:pure` measures. */
function defineShareOperation(size: RunSize): Operation {
  return {
    name: `shareRunGpx${size.nameSuffix}`,
    kind: 'read',
    budgetMs: size === MARATHON ? MARATHON_BUDGET_MS : undefined,
    async prepare(services) {
      const runId = await storeRun(services, await prepareSampleRun(services, 'file', size));
      return () => shareRunGpx(services, runId);
    },
  };
}

/** Reloads the rows of an import's results. */
const LOAD_RESULTS_OPERATION: Operation = {
  name: 'loadRunsById',
  kind: 'read',
  async prepare(services) {
    const rows = await services.database.read((reader) =>
      reader.getAll<{ id: string }>('SELECT id FROM Run ORDER BY key LIMIT ?', [RESULT_COUNT]),
    );
    const runIds = rows.map(({ id }) => id);
    return () => loadRunsById(services, runIds);
  },
};

const RUN_SIZE_OPERATIONS = RUN_SIZES.flatMap((size) => [
  defineStoreOperation('storeImportedRun', 'file', size),
  defineStoreOperation('storeWatchRun', 'watch', size),
  defineLoadTrackOperation(size),
  defineShareOperation(size),
]);

export const ACTIVITY_FILE_OPERATIONS: Operation[] = [
  ...RUN_SIZE_OPERATIONS,
  LOAD_RESULTS_OPERATION,
];
