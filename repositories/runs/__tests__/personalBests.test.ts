import { createTestServices } from '@/dev/testing/createTestServices';

import { loadPersonalBests } from '../personalBests';
import { loadRunDetail } from '../runDetail';
import { trimRun } from '../runTrim';
import { deleteRun } from '../runWrites';
import { addSavedRun, addUnsavedRun, FIVE_KILOMETERS } from './runFixtures';

const FAST_KILOMETER = { legs: [{ meters: 1000, seconds: 240 }] };

async function listBestSeconds(services) {
  const bests = await loadPersonalBests(services);
  return Object.fromEntries(bests.map((best) => [best.distanceMeters, Math.round(best.seconds)]));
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
