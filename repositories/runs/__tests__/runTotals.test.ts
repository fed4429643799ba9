import { createTestServices } from '@/dev/testing/createTestServices';

import { loadRunProgress } from '../runTotals';
import { addSavedRun } from './runFixtures';

async function createServicesWithRuns(...runs) {
  const services = await createTestServices();
  for (const [date, overrides] of runs) {
    const totals = { points: [], distanceMeters: 5000 };
    await addSavedRun(services, { start: `${date}T07:00Z`, ...totals, ...overrides });
  }
  return services;
}

describe('loadRunProgress', () => {
  it('totals the distance, time, climb and count of a month', async () => {
    const services = await createServicesWithRuns(
      ['2026-11-30'],
      ['2026-12-01', { elevationGainMeters: 40 }],
      ['2026-12-31'],
    );

    expect(await loadRunProgress(services, 'month', '2026-12-15')).toMatchObject({
      runCount: 2,
      distanceMeters: 10_000,
      movingSeconds: 3000,
      elevationGainMeters: 40,
    });
  });

  it('leaves walks out', async () => {
    const services = await createServicesWithRuns(['2027-01-05', { runType: 'walk' }]);

    expect((await loadRunProgress(services, 'week', '2027-01-05')).distanceMeters).toBe(0);
  });

  it('has no climb when no run has one', async () => {
    const services = await createServicesWithRuns(['2027-01-05']);

    expect((await loadRunProgress(services, 'year', '2027-01-05')).elevationGainMeters).toBeNull();
  });

  it('has a bar for each year since the first run', async () => {
    const services = await createServicesWithRuns(['2025-03-01'], ['2025-09-01'], ['2027-01-05']);

    expect((await loadRunProgress(services, 'allTime', '2027-01-11')).buckets).toEqual([
      { startDate: '2025-01-01', distanceMeters: 10_000 },
      { startDate: '2026-01-01', distanceMeters: 0 },
      { startDate: '2027-01-01', distanceMeters: 5000 },
    ]);
  });
});
