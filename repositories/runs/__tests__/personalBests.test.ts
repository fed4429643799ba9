import { createTestServices } from '@/dev/testing/createTestServices';

import { upgradeRecords } from '../../backup/upgradeRecords';
import { loadPersonalBests } from '../personalBests';
import { loadRunDetail } from '../runDetail';
import { trimRun } from '../runTrim';
import { deleteRun } from '../runWrites';
import { addSavedRun, addUnsavedRun, editRun, FIVE_KILOMETERS } from './runFixtures';

const FAST_KILOMETER = { legs: [{ meters: 1000, seconds: 240 }] };

async function listBestSeconds(services, range = null) {
  const bests = await loadPersonalBests(services, range);
  return Object.fromEntries(
    bests.map(({ best }) => [best.distanceMeters, Math.round(best.seconds)]),
  );
}

describe('loadPersonalBests', () => {
  it('takes each distance from its fastest run', async () => {
    const services = await createTestServices();
    await addSavedRun(services);
    await addSavedRun(services, FAST_KILOMETER);

    expect(await listBestSeconds(services)).toEqual({ 1000: 240, 5000: 1500 });
  });

  it('excludes an unsaved run', async () => {
    const services = await createTestServices();
    await addUnsavedRun(services);

    expect(await listBestSeconds(services)).toEqual({});
  });

  it('falls back to the next fastest run after a delete', async () => {
    const services = await createTestServices();
    await addSavedRun(services);
    const { id } = await addSavedRun(services, FAST_KILOMETER);

    await deleteRun(services, id);

    expect(await listBestSeconds(services)).toEqual({ 1000: 300, 5000: 1500 });
  });

  it('drops the bests of a drive after a trim', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, {
      legs: [...FIVE_KILOMETERS, { meters: 6000, seconds: 600 }],
    });

    await trimRun(services, id, 1500);

    expect(await listBestSeconds(services)).toEqual({ 1000: 300, 5000: 1500 });
  });

  it.each([{ runType: 'walk' }, { isExcludedFromBests: true }])(
    'leaves out a run with %j',
    async (changes) => {
      const services = await createTestServices();
      const run = await addSavedRun(services);

      await editRun(services, run, changes);

      expect(await listBestSeconds(services)).toEqual({});
    },
  );

  it('hides a stored effort that is faster than the world record', async () => {
    const services = await createTestServices();
    await addSavedRun(services);
    await services.adapters.connection.execAsync(
      'UPDATE RunEffort SET seconds = 85 WHERE distanceMeters = 1000',
    );

    expect(await listBestSeconds(services)).toEqual({ 5000: 1500 });
  });

  it('has a 5 km best for a version 1 run of 4,996 m', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { legs: [{ meters: 4996, seconds: 1249 }] });
    await services.adapters.connection.execAsync(
      'DELETE FROM RunEffort WHERE distanceMeters = 5000',
    );

    await services.database.write(['runs'], (transaction) => upgradeRecords(transaction, 1));

    expect(await listBestSeconds(services)).toEqual({ 1000: 250, 5000: 1250 });
  });

  it('takes only the runs within a range', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { ...FAST_KILOMETER, start: '2026-12-31T07:00Z' });
    await addSavedRun(services);

    const range = { startDate: '2027-01-01', endDate: '2027-12-31' };

    expect(await listBestSeconds(services, range)).toEqual({ 1000: 300, 5000: 1500 });
  });

  it('lists the runs that were a best on their day, whatever the order of import', async () => {
    const services = await createTestServices();
    for (const [day, seconds] of [
      [4, 250],
      [1, 300],
      [3, 290],
      [2, 280],
      [5, 260],
    ]) {
      await addSavedRun(services, {
        legs: [{ meters: 1000, seconds }],
        start: `2027-01-0${day}T07:00Z`,
      });
    }

    const [{ best, earlierBests }] = await loadPersonalBests(services, null);

    expect([best, ...earlierBests].map(({ date }) => date)).toEqual([
      '2027-01-04',
      '2027-01-02',
      '2027-01-01',
    ]);
  });
});

describe('the efforts of loadRunDetail', () => {
  it('marks an unsaved run that beats the saved ones', async () => {
    const services = await createTestServices();
    await addSavedRun(services);
    const { id } = await addUnsavedRun(services, FAST_KILOMETER);

    expect((await loadRunDetail(services, id)).efforts).toMatchObject([
      { isBest: true, otherBestSeconds: expect.closeTo(300, 3) },
    ]);
  });

  it('does not mark a run that only equals the best', async () => {
    const services = await createTestServices();
    await addSavedRun(services, FAST_KILOMETER);
    const { id } = await addUnsavedRun(services, FAST_KILOMETER);

    expect((await loadRunDetail(services, id)).efforts).toMatchObject([{ isBest: false }]);
  });
});
