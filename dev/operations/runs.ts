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

const PAGE_SIZE = 40;
const MARATHON_BUDGET_MS = 50;

async function selectLongestRunId({ database }: TestServices): Promise<string> {
  const run = await database.read((reader) =>
    reader.getFirst<{ id: string }>('SELECT id FROM Run ORDER BY distanceMeters DESC LIMIT 1'),
  );
  if (!run) {
    throw new Error('The generated data must contain a run');
  }
  return run.id;
}

/** Returns a 5 km run with one point per second. */
function createTypicalRun(services: TestServices) {
  const startedAt = services.clock.getTime() - MS_PER_DAY;
  const points = createSyntheticRoute({ distanceMeters: 5200, paceSecondsPerKm: 320, startedAt });
  return { ...createCompletedRun(points, { source: 'watch' }), id: services.generateId() };
}

async function insertTypicalRun(services: TestServices): Promise<string> {
  const run = createTypicalRun(services);
  await insertCompletedRun(services, run);
  return run.id;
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
  {
    name: 'loadTrimPreview',
    kind: 'read',
    async prepare(services) {
      const runId = await insertTypicalRun(services);
      return () => loadTrimPreview(services, runId);
    },
  },
  {
    name: 'trimRun',
    kind: 'write',
    async prepare(services) {
      const runId = await insertTypicalRun(services);
      return () => trimRun(services, runId, 1500);
    },
  },
  {
    name: 'saveRun',
    kind: 'write',
    async prepare(services) {
      const runId = await insertTypicalRun(services);
      await services.database.write(['runs'], (transaction) =>
        transaction.run(`UPDATE Run SET state = 'finished' WHERE id = ?`, [runId]),
      );
      return () => saveRun(services, runId);
    },
  },
  {
    name: 'deleteRun',
    kind: 'write',
    async prepare(services) {
      const runId = await insertTypicalRun(services);
      return () => deleteRun(services, runId);
    },
  },
  {
    name: 'insertCompletedRun',
    kind: 'write',
    prepare(services) {
      const run = createTypicalRun(services);
      return () => insertCompletedRun(services, run);
    },
  },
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
