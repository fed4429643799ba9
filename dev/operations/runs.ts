import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import { createSyntheticSamples } from '@/dev/routes/createSyntheticSamples';
import type { TestServices } from '@/dev/testing/createTestServices';
import { addTreadmillRun } from '@/repositories/runs/addTreadmillRun';
import { insertCompletedRun } from '@/repositories/runs/insertCompletedRun';
import { loadPersonalBests } from '@/repositories/runs/personalBests';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import {
  loadRun,
  setRunFeeling,
  updateRunDetails,
  updateTypedRun,
} from '@/repositories/runs/runEdits';
import { loadRunPage, loadRunTabSummary } from '@/repositories/runs/runList';
import { keepOverlappingRuns } from '@/repositories/runs/runOverlaps';
import { loadRunProgress } from '@/repositories/runs/runTotals';
import { loadTrimPreview, trimRun } from '@/repositories/runs/runTrim';
import { deleteRun, saveRun } from '@/repositories/runs/runWrites';
import { addDays, getPeriodRange, MS_PER_DAY } from '@/shared/domain/localDate';
import { applyUtcOffset, getToday } from '@/shared/domain/timeZone';

import { RARE_WRITE, type Operation } from './operation';
import { MARATHON_BUDGET_MS, RUN_SIZES, type RunSize } from './runSizes';

const PROGRESS_PERIODS = ['week', 'month', 'year', 'allTime'] as const;
const SHORT_RUN_METERS = 2000;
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

/** Returns a run with one point and one sample per second. */
function createRun(services: TestServices, distanceMeters: number) {
  const startedAt = services.clock.getTime() - MS_PER_DAY;
  const points = createSyntheticRoute({
    distanceMeters,
    paceSecondsPerKm: PACE_SECONDS_PER_KM,
    startedAt,
  });
  const run = createCompletedRun(points, { source: 'watch' });
  return { ...run, samples: createSyntheticSamples(run), id: services.generateId() };
}

async function insertRun(services: TestServices, distanceMeters: number): Promise<string> {
  const run = createRun(services, distanceMeters);
  await insertCompletedRun(services, run);
  return run.id;
}

/** Returns a date in a week, month and year that the generated data fills. */
function getPastDate({ clock }: TestServices) {
  return addDays(getToday(clock), -45);
}

function createTreadmillInput({ clock }: TestServices) {
  return {
    date: getToday(clock),
    distance: '5',
    duration: { hours: '', minutes: '30', seconds: '' },
  };
}

function defineSizedOperations({ nameSuffix, distanceMeters }: RunSize): Operation[] {
  const trimSeconds = Math.floor((distanceMeters / 1000) * PACE_SECONDS_PER_KM) - 10;
  return [
    {
      name: `loadTrimPreview${nameSuffix}`,
      kind: 'read',
      budgetMs: MARATHON_BUDGET_MS,
      async prepare(services) {
        const runId = await insertRun(services, distanceMeters);
        return () => loadTrimPreview(services, runId);
      },
    },
    {
      name: `trimRun${nameSuffix}`,
      ...RARE_WRITE,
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
      ...RARE_WRITE,
      async prepare(services) {
        const runId = await insertRun(services, distanceMeters);
        return () => deleteRun(services, runId);
      },
    },
    {
      name: `insertCompletedRun${nameSuffix}`,
      ...RARE_WRITE,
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
    prepare: (services) => () => loadPersonalBests(services, null),
  },
  {
    name: 'loadPersonalBestsOfYear',
    kind: 'read',
    isBounded: false,
    prepare: (services) => () =>
      loadPersonalBests(services, getPeriodRange(getPastDate(services), 'year')),
  },
  ...PROGRESS_PERIODS.map((period): Operation => ({
    name: `loadRunProgress (${period})`,
    kind: 'read',
    isBounded: period !== 'allTime',
    prepare: (services) => () => loadRunProgress(services, period, getPastDate(services)),
  })),
  {
    name: 'loadRunPageOfMonth',
    kind: 'read',
    prepare: (services) => () =>
      loadRunPage(
        services,
        { after: null, limit: PAGE_SIZE },
        getPeriodRange(getPastDate(services), 'month'),
      ),
  },
  {
    name: 'loadRun',
    kind: 'read',
    async prepare(services) {
      const runId = await selectLongestRunId(services);
      return () => loadRun(services, runId);
    },
  },
  {
    name: 'updateRunDetails',
    kind: 'write',
    async prepare(services) {
      const run = createRun(services, SHORT_RUN_METERS);
      await insertCompletedRun(services, run);
      const input = {
        name: 'River loop',
        note: 'Windy',
        feeling: 'good',
        runType: 'walk',
        isExcludedFromBests: true,
        start: applyUtcOffset(run.startedAt, 60),
      } as const;
      return () => updateRunDetails(services, run.id, input);
    },
  },
  {
    name: 'setRunFeeling',
    kind: 'write',
    async prepare(services) {
      const runId = await insertRun(services, SHORT_RUN_METERS);
      return () => setRunFeeling(services, runId, 'great');
    },
  },
  {
    name: 'keepOverlappingRuns',
    kind: 'write',
    async prepare(services) {
      const runId = await insertRun(services, SHORT_RUN_METERS);
      const otherRunId = await insertRun(services, SHORT_RUN_METERS);
      return () => keepOverlappingRuns(services, runId, otherRunId);
    },
  },
  {
    name: 'mergeImportedRun',
    ...RARE_WRITE,
    async prepare(services) {
      const run = createRun(services, 2 * SHORT_RUN_METERS);
      // An earlier measurement left this run with its samples.
      await services.database.write(['runs'], (transaction) =>
        transaction.run('DELETE FROM Run WHERE startedAt = ?', [run.startedAt]),
      );
      await insertCompletedRun(services, { ...run, source: 'file', samples: [] });
      return () => insertCompletedRun(services, { ...run, id: undefined, source: 'file' });
    },
  },
  {
    name: 'updateTypedRun',
    kind: 'write',
    async prepare(services) {
      const run = createRun(services, SHORT_RUN_METERS);
      const totals = { source: 'manual', distanceMeters: SHORT_RUN_METERS } as const;
      await insertCompletedRun(services, { ...run, ...totals, points: [], samples: [] });
      return () => updateTypedRun(services, run.id, createTreadmillInput(services), 'km');
    },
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
    prepare: (services) => () => addTreadmillRun(services, createTreadmillInput(services), 'km'),
  },
];
