import fc from 'fast-check';

import { getNaiveDate, getNaivePeriodKey, timelineArbitrary } from '@/dev/testing/calendarOracle';
import { createTestServices } from '@/dev/testing/createTestServices';
import { addCategory, addEntry } from '@/dev/testing/trainingFixtures';
import { getInitialDateTime } from '@/shared/domain/recordTime';

import { insertCompletedRun } from '../../runs/insertCompletedRun';
import { loadTrainingTotals } from '../totals';

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function createDateTime(date, minuteOfDay = 0) {
  return { date, minuteOfDay };
}

describe('loadTrainingTotals', () => {
  it('sums minutes and counts per category, by descending minutes', async () => {
    const services = await createTestServices();
    const strengthId = await addCategory(services, 'Strength');
    await addEntry(services, await addCategory(services, 'Cycling'), { minutes: 45 });
    await addEntry(services, strengthId, { minutes: 20, count: 60 });
    await addEntry(services, strengthId, { minutes: 30 });

    expect((await loadTrainingTotals(services, '2027-01-11', 'week')).categories).toMatchObject([
      { name: 'Strength', minutes: 50, count: 60 },
      { name: 'Cycling', minutes: 45, count: 0 },
    ]);
  });

  it('counts Sunday 23:59 in the week that ends, and Monday 00:00 in the next', async () => {
    const services = await createTestServices({ timeZone: 'America/New_York' });
    const id = await addCategory(services, 'Yoga');
    await addEntry(services, id, { minutes: 10, dateTime: createDateTime('2027-01-10', 1439) });
    await addEntry(services, id, { minutes: 25, dateTime: createDateTime('2027-01-11') });

    expect((await loadTrainingTotals(services, '2027-01-10', 'week')).minutes).toBe(10);
    expect((await loadTrainingTotals(services, '2027-01-11', 'week')).minutes).toBe(25);
  });

  it('excludes runs', async () => {
    const services = await createTestServices();
    const interval = {
      startedAt: Date.parse('2027-01-11T07:00Z'),
      endedAt: Date.parse('2027-01-11T07:30Z'),
    };
    const { status } = await insertCompletedRun(services, {
      ...interval,
      source: 'manual',
      utcOffsetMinutes: 0,
      distanceMeters: 5000,
      segments: [{ ...interval, segment: 0 }],
      points: [],
    });

    expect(status).toBe('inserted');
    expect((await loadTrainingTotals(services, '2027-01-11', 'week')).minutes).toBe(0);
  });

  it('buckets a year by month', async () => {
    const services = await createTestServices();
    const id = await addCategory(services, 'Yoga');
    for (const date of ['2026-02-01', '2026-02-28', '2026-12-31']) {
      await addEntry(services, id, { minutes: 10, dateTime: createDateTime(date) });
    }

    const { buckets } = await loadTrainingTotals(services, '2026-06-15', 'year');

    expect(buckets.flatMap((bucket) => bucket.minutesByCategory)).toEqual([
      0, 20, 0, 0, 0, 0, 0, 0, 0, 0, 0, 10,
    ]);
  });

  it('equals a naive sum across year ends and daylight saving changes', async () => {
    const periodArbitrary = fc.constantFrom('week', 'month', 'year');
    await fc.assert(
      fc.asyncProperty(
        timelineArbitrary,
        periodArbitrary,
        fc.nat(),
        async (timeline, period, index) => {
          const { timeZone, instants } = timeline;
          const services = await createTestServices({ timeZone });
          const ids = [
            await addCategory(services, 'Yoga'),
            await addCategory(services, 'Strength'),
          ];
          const entries = [];
          for (const [entryIndex, instant] of instants.entries()) {
            const fields = { minutes: 1 + 13 * entryIndex, count: entryIndex % 3 || null };
            const categoryId = ids[entryIndex % 2];
            services.clock.setTime(instant);
            await addEntry(services, categoryId, {
              ...fields,
              dateTime: getInitialDateTime(services.clock, null),
            });
            entries.push({ ...fields, categoryId, date: getNaiveDate(instant, timeZone) });
          }
          const { date } = entries[index % entries.length];
          const expectedEntries = entries.filter(
            (entry) => getNaivePeriodKey(entry.date, period) === getNaivePeriodKey(date, period),
          );

          const { minutes, categories, buckets } = await loadTrainingTotals(services, date, period);

          expect(minutes).toBe(sumValues(expectedEntries.map((entry) => entry.minutes)));
          for (const [categoryIndex, category] of categories.entries()) {
            const categoryEntries = expectedEntries.filter(
              (entry) => entry.categoryId === category.id,
            );
            expect(category.minutes).toBe(sumValues(categoryEntries.map((entry) => entry.minutes)));
            expect(category.count).toBe(
              sumValues(categoryEntries.map((entry) => entry.count ?? 0)),
            );
            expect(
              sumValues(buckets.map((bucket) => bucket.minutesByCategory[categoryIndex])),
            ).toBe(category.minutes);
          }
        },
      ),
      { numRuns: 50 },
    );
  });
});
