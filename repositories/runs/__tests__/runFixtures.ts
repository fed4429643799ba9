import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { createStraightRoute } from '@/dev/routes/createStraightRoute';
import { applyUtcOffset } from '@/shared/domain/timeZone';

import { insertCompletedRun } from '../insertCompletedRun';
import { updateRunDetails } from '../runEdits';
import { loadRunPage } from '../runList';

export const FIVE_KILOMETERS = [{ meters: 5000, seconds: 1500 }];

export function createRun({
  legs = FIVE_KILOMETERS,
  start = '2027-01-11T07:00Z',
  ...overrides
} = {}) {
  return createCompletedRun(createStraightRoute(legs, Date.parse(start)), overrides);
}

export async function addSavedRun(services, options?) {
  return (await insertCompletedRun(services, createRun(options))).run;
}

export async function addUnsavedRun(services, options?) {
  const run = await addSavedRun(services, options);
  await services.database.write(['runs'], (transaction) =>
    transaction.run(`UPDATE Run SET state = 'finished' WHERE id = ?`, [run.id]),
  );
  return run;
}

export function listRuns(services) {
  return loadRunPage(services, { after: null, limit: 100 });
}

export function editRun(services, run, changes) {
  const start = applyUtcOffset(run.startedAt, run.utcOffsetMinutes);
  return updateRunDetails(services, run.id, {
    ...run,
    name: run.name ?? '',
    note: run.note ?? '',
    start,
    ...changes,
  });
}

/** Adds a sample to each point of `run`, with the values that `getValues(seconds)` returns. */
export function addSamples(run, getValues) {
  const emptyValues = { distanceMeters: null, altitudeMeters: null, heartRateBpm: null };
  const samples = run.points.map(({ t }) => ({
    t,
    ...emptyValues,
    ...getValues((t - run.startedAt) / 1000),
  }));
  return { ...run, samples };
}
