import { createTestServices } from '@/dev/testing/createTestServices';

import { insertCompletedRun } from '../insertCompletedRun';
import { loadRunDetail } from '../runDetail';
import { loadRunTrack } from '../runRows';
import { loadTrimPreview, trimRun } from '../runTrim';
import { addSamples, createRun } from './runFixtures';

/** 2 km at 5:00 and 3.6 km at 4:10, climbing 1 m in every 10 s. */
const DEVICE_RUN = addSamples(createRun({ source: 'file' }), (seconds) => ({
  distanceMeters: seconds <= 600 ? seconds / 0.3 : 2000 + 4 * (seconds - 600),
  altitudeMeters: seconds / 10,
  heartRateBpm: seconds <= 600 ? 140 : 160,
}));
const TREADMILL_RUN = { ...DEVICE_RUN, points: [] };

async function insertRun(input) {
  const services = await createTestServices();
  const { run } = await insertCompletedRun(services, input);
  return { services, run, loadDetail: () => loadRunDetail(services, run.id) };
}

function listSplitSeconds({ splits }) {
  return splits.km.map(({ seconds }) => Math.round(seconds));
}

describe('a run with device samples', () => {
  it('keeps the totals that its device reported', async () => {
    const totals = { distanceMeters: 5610, elevationGainMeters: 99, averageHeartRateBpm: 149 };

    const { run } = await insertRun({ ...DEVICE_RUN, ...totals });

    expect(run).toMatchObject(totals);
  });

  it('computes the totals that its device left out', async () => {
    const { run } = await insertRun(DEVICE_RUN);

    expect(run).toMatchObject({
      distanceMeters: 5600,
      elevationGainMeters: expect.closeTo(149.3, 1),
      averageHeartRateBpm: 152,
    });
  });

  it.each([
    ['with', DEVICE_RUN],
    ['without', TREADMILL_RUN],
  ])('takes its splits from the samples %s a route', async (_, input) => {
    const { loadDetail } = await insertRun(input);

    expect(listSplitSeconds(await loadDetail())).toEqual([300, 300, 250, 250, 250, 150]);
  });

  it('takes its bests from the samples', async () => {
    const { loadDetail } = await insertRun(TREADMILL_RUN);

    const { efforts } = await loadDetail();

    expect(efforts.map(({ seconds }) => Math.round(seconds))).toEqual([250, 1320]);
  });

  it('has the climb and the heart rate of each split', async () => {
    const { loadDetail } = await insertRun(DEVICE_RUN);

    expect((await loadDetail()).splits.km[2]).toMatchObject({
      altitudeChangeMeters: expect.closeTo(25, 1),
      averageHeartRateBpm: expect.closeTo(160, 1),
    });
  });

  it('has a profile of 121 points', async () => {
    const { loadDetail } = await insertRun(DEVICE_RUN);

    expect((await loadDetail()).profile).toHaveLength(121);
  });

  it('recomputes every figure after a trim without a route', async () => {
    const { services, run, loadDetail } = await insertRun({
      ...TREADMILL_RUN,
      elevationGainMeters: 100,
      averageHeartRateBpm: 149,
    });

    await trimRun(services, run.id, 600);

    expect((await loadDetail()).run).toMatchObject({
      distanceMeters: 2000,
      elevationGainMeters: expect.closeTo(40, 0),
      averageHeartRateBpm: 140,
    });
  });

  it('has its device totals again after the trim is removed', async () => {
    const totals = { distanceMeters: 5610, elevationGainMeters: 99, averageHeartRateBpm: 149 };
    const { services, run, loadDetail } = await insertRun({ ...TREADMILL_RUN, ...totals });
    await trimRun(services, run.id, 600);

    await trimRun(services, run.id, (await loadTrimPreview(services, run.id)).maxSeconds);

    expect((await loadDetail()).run).toMatchObject(totals);
  });

  it('drops impossible values', async () => {
    const input = addSamples(createRun(), () => ({ altitudeMeters: NaN, heartRateBpm: 255 }));

    const { services, run } = await insertRun(input);

    expect((await loadRunTrack(services, run.id)).samples).toEqual([]);
  });
});

describe('a run without samples', () => {
  it('has no climb and no heart rate', async () => {
    const { run } = await insertRun(createRun());

    expect(run).toMatchObject({ elevationGainMeters: null, averageHeartRateBpm: null });
  });

  it('gives the distance that its positions lack to the time without them', async () => {
    const input = createRun({ legs: [{ meters: 5400, seconds: 1800 }], distanceMeters: 5400 });

    const { loadDetail } = await insertRun({ ...input, points: input.points.slice(600) });

    expect(listSplitSeconds(await loadDetail())).toEqual([333, 333, 333, 333, 333, 133]);
  });

  it('shortens a name to one line of 100 characters', async () => {
    const { run } = await insertRun(createRun({ name: ` a\n${'b'.repeat(200)}` }));

    expect(run.name).toBe(`a ${'b'.repeat(98)}`);
  });
});
