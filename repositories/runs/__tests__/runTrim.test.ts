import { createTestServices } from '@/dev/testing/createTestServices';

import { loadRunDetail } from '../runDetail';
import { loadRunTrack } from '../runRows';
import { loadTrimPreview, trimRun } from '../runTrim';
import { addSavedRun, addUnsavedRun, createRun, FIVE_KILOMETERS, listRuns } from './runFixtures';

const RUN_AND_DRIVE = { legs: [...FIVE_KILOMETERS, { meters: 6000, seconds: 600 }] };

describe('trimRun', () => {
  it('removes a drive home from the totals', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, RUN_AND_DRIVE);

    await trimRun(services, id, 1500);

    expect(await listRuns(services)).toMatchObject([
      { movingSeconds: 1500, distanceMeters: expect.closeTo(5000, 3) },
    ]);
  });

  it('removes the trimmed end from the splits', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, RUN_AND_DRIVE);

    await trimRun(services, id, 1500);

    const { splits } = await loadRunDetail(services, id);
    expect(splits.km.map(({ seconds }) => Math.round(seconds))).toEqual([300, 300, 300, 300, 300]);
  });

  it('removes the trimmed end from the track', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, RUN_AND_DRIVE);

    await trimRun(services, id, 1500);

    expect((await loadRunTrack(services, id)).points).toHaveLength(1501);
  });

  it('is undone by a trim to the full moving time', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, RUN_AND_DRIVE);
    const expectedDetail = await loadRunDetail(services, id);
    await trimRun(services, id, 1500);

    await trimRun(services, id, 2100);

    expect(await loadRunDetail(services, id)).toEqual(expectedDetail);
  });

  it('leaves an unsaved run unsaved', async () => {
    const services = await createTestServices();
    const { id } = await addUnsavedRun(services, RUN_AND_DRIVE);

    await trimRun(services, id, 1500);

    expect((await loadRunDetail(services, id)).run).toMatchObject({
      state: 'finished',
      movingSeconds: 1500,
    });
  });

  it('rejects a trim that leaves under 60 s', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services);

    await expect(trimRun(services, id, 59)).rejects.toThrow('too short to save');
    expect(await listRuns(services)).toMatchObject([{ movingSeconds: 1500 }]);
  });

  it('rejects a trim that ends before the first point', async () => {
    const services = await createTestServices();
    const { points } = createRun();
    const { id } = await addSavedRun(services, { points: points.slice(90) });

    await expect(trimRun(services, id, 60)).rejects.toThrow('too short to save');
  });
});

describe('loadTrimPreview', () => {
  it('covers the whole recording after a trim', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, RUN_AND_DRIVE);
    await trimRun(services, id, 1500);

    expect((await loadTrimPreview(services, id)).maxSeconds).toBe(2100);
  });

  it('starts the range where the run reaches 100 m', async () => {
    const services = await createTestServices();
    const { id } = await addSavedRun(services, {
      legs: [
        { meters: 0, seconds: 90 },
        { meters: 300, seconds: 100 },
      ],
    });

    expect((await loadTrimPreview(services, id)).minSeconds).toBe(124);
  });
});
