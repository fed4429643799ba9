import fc from 'fast-check';

import {
  getNaiveDate,
  getNaivePreviousDate,
  timelineArbitrary,
} from '@/dev/testing/calendarOracle';
import { createTestServices } from '@/dev/testing/createTestServices';
import { addDays } from '@/shared/domain/localDate';
import { getToday } from '@/shared/domain/timeZone';

import {
  loadLongestStreak,
  loadMantraReadDates,
  loadMantraStatus,
  loadMantraText,
  markMantraRead,
  saveMantra,
} from '../mantra';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const THREE_DAYS = ['2027-01-11T09:00Z', '2027-01-12T09:00Z', '2027-01-13T09:00Z'];

async function createServicesWithReads(times, timeZone = 'UTC') {
  const services = await createTestServices({ timeZone });
  await saveMantra(services, 'Slow is smooth.');
  for (const time of times) {
    services.clock.setTime(time);
    await markMantraRead(services);
  }
  return services;
}

function loadStatusAt(services, time) {
  services.clock.setTime(time);
  return loadMantraStatus(services, getToday(services.clock));
}

describe('saveMantra', () => {
  it('trims the text', async () => {
    const services = await createTestServices();

    await saveMantra(services, '  Begin again. \n');

    expect(await loadMantraText(services)).toBe('Begin again.');
  });

  it('counts an emoji sequence as one of 300 characters', async () => {
    const services = await createTestServices();

    await saveMantra(services, '🧘‍♀️'.repeat(300));

    expect(await loadMantraText(services)).toBe('🧘‍♀️'.repeat(300));
  });

  it.each([
    ['blank text', '  ', 'Write a few words to read each day.'],
    ['301 characters', 'a'.repeat(301), 'Use 300 characters or fewer.'],
  ])('rejects %s', async (_name, text, message) => {
    const services = await createTestServices();

    await expect(saveMantra(services, text)).rejects.toThrow(message);
  });

  it('keeps the reads when the text changes', async () => {
    const services = await createServicesWithReads(THREE_DAYS);

    await saveMantra(services, 'Begin again.');

    expect(await loadMantraStatus(services, '2027-01-13')).toEqual({
      text: 'Begin again.',
      isReadToday: true,
      currentStreak: 3,
    });
  });
});

describe('markMantraRead', () => {
  it('keeps the first readAt of a date', async () => {
    const services = await createServicesWithReads(['2027-01-11T09:00Z', '2027-01-11T21:00Z']);

    const rows = await services.database.read((reader) =>
      reader.getAll('SELECT * FROM MantraRead'),
    );

    expect(rows).toEqual([{ date: '2027-01-11', readAt: Date.parse('2027-01-11T09:00Z') }]);
  });

  it('uses the local date', async () => {
    const services = await createServicesWithReads(['2027-01-11T22:00Z'], 'Asia/Tokyo');

    expect(await loadMantraReadDates(services, JANUARY)).toEqual(['2027-01-12']);
  });

  it('leaves the next morning unread after a read at 23:50', async () => {
    const services = await createServicesWithReads(['2027-01-11T23:50Z']);

    expect((await loadStatusAt(services, '2027-01-12T07:00Z')).isReadToday).toBe(false);
  });
});

describe('streaks', () => {
  it('are 0 without a read', async () => {
    const services = await createServicesWithReads([]);

    expect((await loadMantraStatus(services, '2027-01-11')).currentStreak).toBe(0);
    expect(await loadLongestStreak(services)).toBe(0);
  });

  it('last until the end of the day after the last read', async () => {
    const services = await createServicesWithReads(THREE_DAYS);

    expect((await loadStatusAt(services, '2027-01-14T23:59Z')).currentStreak).toBe(3);
  });

  it('end at the midnight after a missed day, and keep the longest', async () => {
    const services = await createServicesWithReads(THREE_DAYS);

    expect((await loadStatusAt(services, '2027-01-15T00:00Z')).currentStreak).toBe(0);
    expect(await loadLongestStreak(services)).toBe(3);
  });

  it('restart at 1 after a missed day and two taps', async () => {
    const services = await createServicesWithReads(THREE_DAYS);
    services.clock.setTime('2027-01-15T00:00Z');

    await Promise.all([markMantraRead(services), markMantraRead(services)]);

    expect((await loadMantraStatus(services, '2027-01-15')).currentStreak).toBe(1);
  });

  it('exclude a read dated tomorrow after westward travel', async () => {
    const services = await createServicesWithReads(THREE_DAYS);

    expect((await loadMantraStatus(services, '2027-01-12')).currentStreak).toBe(2);
  });

  it.each([364, 365, 366, 729, 730])('count %i consecutive days after a gap', async (dayCount) => {
    const daysAgo = [...Array(dayCount).keys(), dayCount + 1];
    const services = await createServicesWithReads(
      daysAgo.map((offset) => `${addDays('2027-01-11', -offset)}T09:00Z`),
    );

    expect((await loadMantraStatus(services, '2027-01-11')).currentStreak).toBe(dayCount);
  });

  it('equal a naive count across year ends and daylight saving changes', async () => {
    await fc.assert(
      fc.asyncProperty(timelineArbitrary, async ({ timeZone, instants, now }) => {
        const services = await createServicesWithReads(instants, timeZone);
        const dates = instants.map((instant) => getNaiveDate(instant, timeZone));
        const countStreak = (date) =>
          dates.includes(date) ? 1 + countStreak(getNaivePreviousDate(date)) : 0;
        const today = getNaiveDate(now, timeZone);

        expect((await loadStatusAt(services, now)).currentStreak).toBe(
          countStreak(today) || countStreak(getNaivePreviousDate(today)),
        );
        expect(await loadLongestStreak(services)).toBe(Math.max(...dates.map(countStreak)));
      }),
      { numRuns: 60 },
    );
  });
});
