import { createCompletedRun } from '@/dev/routes/createCompletedRun';
import { createSyntheticRoute } from '@/dev/routes/createSyntheticRoute';
import { createTestServices } from '@/dev/testing/createTestServices';

import { insertCompletedRun } from '../insertCompletedRun';
import { loadRunTrack } from '../runRows';
import { deleteRun } from '../runWrites';

import { addSavedRun, createRun } from './runFixtures';

const RUN_ID = '0b9f6c52-6a57-4c0e-8f5d-2f3c1d7a9e10';
const SHORT_LEGS = [{ meters: 40, seconds: 70 }];

async function getDatabaseBytes({ database }) {
  const row = await database.read((reader) =>
    reader.getFirst(
      'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
    ),
  );
  return row.bytes;
}

describe('insertCompletedRun', () => {
  it('saves the totals that the points give', async () => {
    const run = await addSavedRun(await createTestServices());

    expect(run).toMatchObject({
      state: 'saved',
      movingSeconds: 1500,
      distanceMeters: expect.closeTo(5000, 3),
    });
  });

  it('accepts a segment that starts at the instant when the previous one ends', async () => {
    const legs = [
      { meters: 600, seconds: 180 },
      { meters: 0, seconds: 0, isPause: true },
      { meters: 600, seconds: 180 },
    ];
    const input = createRun({ legs });
    input.points[181] = { ...input.points[180], segment: 1 };

    const { run } = await insertCompletedRun(await createTestServices(), input);

    expect(run.movingSeconds).toBe(360);
  });

  it('reports a repeated id as a duplicate', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { id: RUN_ID, source: 'watch' });

    const result = await insertCompletedRun(services, createRun({ id: RUN_ID, source: 'watch' }));

    expect(result).toMatchObject({ status: 'duplicate' });
  });

  it('does not bring back a deleted watch run', async () => {
    const services = await createTestServices();
    await addSavedRun(services, { id: RUN_ID, source: 'watch' });
    await deleteRun(services, RUN_ID);

    const result = await insertCompletedRun(services, createRun({ id: RUN_ID, source: 'watch' }));

    expect(result).toEqual({ status: 'deleted' });
  });

  it.each([
    ['2027-01-11T07:02Z', 'duplicate'],
    ['2027-01-11T07:24Z', 'inserted'],
  ])(
    'reports a file from %s beside a run from 07:00 to 07:25 as %s',
    async (start, expectedStatus) => {
      const services = await createTestServices();
      await addSavedRun(services);

      const { status } = await insertCompletedRun(services, createRun({ source: 'file', start }));

      expect(status).toBe(expectedStatus);
    },
  );

  it('keeps a short watch run unsaved', async () => {
    const run = await addSavedRun(await createTestServices(), {
      source: 'watch',
      legs: SHORT_LEGS,
    });

    expect(run.state).toBe('finished');
  });

  it('rejects a short file', async () => {
    const input = createRun({ source: 'file', legs: SHORT_LEGS });

    expect(await insertCompletedRun(await createTestServices(), input)).toEqual({
      status: 'tooShort',
    });
  });

  it('stores points without loss', async () => {
    const services = await createTestServices();
    const input = createRun({ id: RUN_ID, legs: [{ meters: 333, seconds: 100 }] });
    await insertCompletedRun(services, input);

    expect((await loadRunTrack(services, RUN_ID)).points).toEqual(input.points);
  });

  it('stores a point in at most 50 bytes', async () => {
    const services = await createTestServices();
    const points = createSyntheticRoute({
      distanceMeters: 42_195,
      paceSecondsPerKm: 340,
      startedAt: services.clock.getTime(),
    }).map((point) => ({ ...point, accuracyM: 4.7321 }));
    // The key of a run in the tenth year takes two bytes.
    await services.adapters.connection.execAsync(
      `INSERT INTO Run (key, id, source, mode, startedAt, endedAt, utcOffsetMinutes, state)
       VALUES (1500, '${RUN_ID}', 'manual', 'open', 0, 0, 0, 'saved')`,
    );
    const initialBytes = await getDatabaseBytes(services);

    await insertCompletedRun(services, createCompletedRun(points));

    expect(((await getDatabaseBytes(services)) - initialBytes) / points.length).toBeLessThanOrEqual(
      50,
    );
  });
});
