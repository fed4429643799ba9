import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import type { TestServices } from '@/dev/testing/createTestServices';
import { addTreadmillRun } from '@/repositories/runs/addTreadmillRun';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import { loadPersonalBests } from '@/repositories/runs/personalBests';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import { loadRunPage, loadRunTabSummary } from '@/repositories/runs/runList';
import { loadTrimPreview, trimRun } from '@/repositories/runs/runTrim';
import { deleteRun, saveRun } from '@/repositories/runs/runWrites';
import { MS_PER_DAY } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import type { Operation } from './operation';
import { MARATHON_BUDGET_MS, RUN_SIZES, type RunSize } from './runSizes';

const PAGE_SIZE = 40;
const PACE_SECONDS_PER_KM = 320;

async function selectLongestRunId({ database }: TestServices): Promise<string> {
  const run = await database.read((reader) =>
    reader.getFirst<{ id: string }>('SELECT id FROM Run ORDER BY distanceMeters DESC LIMIT 1'),
  );
  if (!run) {
    throw new Error('The generated data must contain a run');
  }
  return run.id;
}

/** Returns a run with one point per second. */
function createRun(services: TestServices, distanceMeters: number) {
  const startedAt = services.clock.getTime() - MS_PER_DAY;
  const points = createSyntheticRoute({
    distanceMeters,
    paceSecondsPerKm: PACE_SECONDS_PER_KM,
    startedAt,
  });
  return { ...createCompletedRun(points, { source: 'watch' }), id: services.generateId() };
}

async function insertRun(services: TestServices, distanceMeters: number): Promise<string> {
  const run = createRun(services, distanceMeters);
  await insertCompletedRun(services, run);
  return run.id;
}

function defineSizedOperations({ nameSuffix, distanceMeters }: RunSize): Operation[] {
  const trimSeconds = Math.floor((distanceMeters / 1000) * PACE_SECONDS_PER_KM) - 10;
  return [
    {
      name: `loadTrimPreview${nameSuffix}`,
      kind: 'read',
      async prepare(services) {
        const runId = await insertRun(services, distanceMeters);
        return () => loadTrimPreview(services, runId);
      },
    },
    {
      name: `trimRun${nameSuffix}`,
      kind: 'write',
      async prepare(services) {
        const runId = await insertRun(services, distanceMeters);
        return () => trimRun(services, runId, trimSeconds);
      },
    },
    {
      name: `saveRun${nameSuffix}`,
      kind: 'write',
      async prepare(services) {
        const runId = await insertRun(services, distanceMeters);
        await services.database.write(['runs'], (transaction) =>
          transaction.run(`UPDATE Run SET state = 'finished' WHERE id = ?`, [runId]),
        );
        return () => saveRun(services, runId);
      },
    },
    {
      name: `deleteRun${nameSuffix}`,
      kind: 'write',
      async prepare(services) {
        const runId = await insertRun(services, distanceMeters);
        return () => deleteRun(services, runId);
      },
    },
    {
      name: `insertCompletedRun${nameSuffix}`,
      kind: 'write',
      prepare(services) {
        const run = createRun(services, distanceMeters);
        return () => insertCompletedRun(services, run);
      },
    },
  ];
}

export const RUN_OPERATIONS: Operation[] = [
  {
    name: 'loadRunTabSummary',
    kind: 'read',
    prepare: (services) => () => loadRunTabSummary(services, getToday(services.clock)),
  },
  {
    name: 'loadRunPage',
    kind: 'read',
    async prepare(services) {
      const firstPage = await loadRunPage(services, { after: null, limit: PAGE_SIZE });
      return () => loadRunPage(services, { after: firstPage.at(-1) ?? null, limit: PAGE_SIZE });
    },
  },
  {
    name: 'loadPersonalBests',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () => loadPersonalBests(services),
  },
  {
    name: 'loadRunDetail',
    kind: 'read',
    budgetMs: MARATHON_BUDGET_MS,
    async prepare(services) {
      const runId = await selectLongestRunId(services);
      return () => loadRunDetail(services, runId);
    },
  },
  ...RUN_SIZES.flatMap(defineSizedOperations),
  {
    name: 'addTreadmillRun',
    kind: 'write',
    prepare(services) {
      const duration = { hours: '', minutes: '30', seconds: '' };
      const input = { date: getToday(services.clock), distance: '5', duration };
      return () => addTreadmillRun(services, input, 'km');
    },
  },
];
