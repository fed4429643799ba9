import { createTestServices } from '@/dev/testing/createTestServices';

import { appendRecordedPoints, deletePointsAfter } from '../recordedPoints';
import { loadRunTrack } from '../runRows';
import { addSavedRun, createRun } from './runFixtures';

const POINTS = createRun().points.map((point, index) => ({ ...point, altitudeMeters: index }));

async function recordPoints(...batches) {
  const services = await createTestServices();
  const { id, key } = await addSavedRun(services, { points: [], distanceMeters: 5000 });
  const write = (change, argument) =>
    services.database.write(['gps'], (transaction) => change(transaction, key, argument));
  for (const batch of batches) {
    await write(appendRecordedPoints, batch);
  }
  return { write, loadTrack: () => loadRunTrack(services, id) };
}

describe('appendRecordedPoints', () => {
  it('keeps the altitudes of earlier batches', async () => {
    const { loadTrack } = await recordPoints(POINTS.slice(0, 2), POINTS.slice(2, 3));

    expect((await loadTrack()).samples.map((sample) => sample.altitudeMeters)).toEqual([0, 1, 2]);
  });

  it('stores each altitude with the time of its point, across blocks', async () => {
    const { loadTrack } = await recordPoints(POINTS.slice(0, 2), POINTS.slice(2));

    expect((await loadTrack()).samples).toEqual(
      POINTS.map(({ t, altitudeMeters }) => ({
        t,
        distanceMeters: null,
        altitudeMeters,
        heartRateBpm: null,
      })),
    );
  });
});

describe('deletePointsAfter', () => {
  it('deletes the later points and altitudes in every block', async () => {
    const { write, loadTrack } = await recordPoints(POINTS);

    await write(deletePointsAfter, POINTS[400].t);

    const { points, samples } = await loadTrack();
    expect([points.length, samples.length]).toEqual([401, 401]);
  });
});
