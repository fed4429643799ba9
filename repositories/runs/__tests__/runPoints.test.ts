import fc from 'fast-check';

import { createTestServices } from '@/dev/testing/createTestServices';

import { insertActiveRun } from '../../recording/activeRun';
import { deletePointsAfter } from '../recordedPoints';
import { DuplicatePointError, insertRunPoints, selectRunPoints } from '../runPoints';

const POINT = { t: 1_799_658_000_000, lat: 51.4425, lon: -0.2755, accuracyM: 6, segment: 0 };

async function createPointStore() {
  const services = await createTestServices();
  const { database } = services;
  const { key } = await insertActiveRun(services, {
    startedAt: POINT.t,
    goal: { mode: 'open' },
    taskId: null,
  });
  return {
    insertPoints: (points) =>
      database.write(['gps'], (transaction) => insertRunPoints(transaction, key, points)),
    deleteAfter: (time) =>
      database.write(['gps'], (transaction) => deletePointsAfter(transaction, key, time)),
    loadPoints: () => database.read((reader) => selectRunPoints(reader, key)),
  };
}

const pointArbitrary = fc.record({
  t: fc.integer({ min: POINT.t, max: POINT.t + 1_000_000 }),
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
  accuracyM: fc.option(fc.double({ min: 0, max: 30, noNaN: true })),
  segment: fc.nat(2),
});

it('returns exact values in order, whatever the order and batches of their insertion', async () => {
  const pointsArbitrary = fc.uniqueArray(pointArbitrary, {
    selector: ({ t }) => t,
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(pointsArbitrary, fc.nat(60), async (points, splitIndex) => {
      const { insertPoints, loadPoints } = await createPointStore();

      await insertPoints(points.slice(0, splitIndex));
      await insertPoints(points.slice(splitIndex));

      expect(await loadPoints()).toEqual(
        points.toSorted((a, b) => a.segment - b.segment || a.t - b.t),
      );
    }),
    { numRuns: 30 },
  );
});

it('stores more blocks than one statement holds', async () => {
  const { insertPoints, loadPoints } = await createPointStore();
  const points = Array.from({ length: 250 }, (_, hour) => ({
    ...POINT,
    t: POINT.t + hour * 3_600_000,
  }));

  await insertPoints(points);

  expect(await loadPoints()).toEqual(points);
});

it('rejects a point with the time of a stored one', async () => {
  const { insertPoints } = await createPointStore();
  await insertPoints([POINT]);

  await expect(insertPoints([{ ...POINT, lat: 0 }])).rejects.toThrow(DuplicatePointError);
});

it.each([
  { t: 0.5 },
  { lat: 90.1 },
  { lat: NaN },
  { lon: -180.1 },
  { accuracyM: -1 },
  { accuracyM: 30.1 },
])('rejects a point with %p', async (values) => {
  const { insertPoints } = await createPointStore();

  await expect(insertPoints([{ ...POINT, ...values }])).rejects.toThrow(RangeError);
});

it('deletes later points, and keeps an earlier one in the same time window', async () => {
  const { insertPoints, deleteAfter, loadPoints } = await createPointStore();
  await insertPoints([POINT, { ...POINT, t: POINT.t + 1000, segment: 1 }]);

  await deleteAfter(POINT.t);

  expect(await loadPoints()).toEqual([POINT]);
});
