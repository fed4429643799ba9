import fc from 'fast-check';

import { addDays } from '@/shared/domain/localDate';

import { listExpiredBackups } from '../automatic/retention';

/** Adds a backup at each time in turn, prunes after each, and returns the remaining times. */
function simulateBackups(times, timeZone = 'UTC') {
  let backups = [];
  for (const time of times) {
    backups = [...backups, { name: time, kind: 'backup', createdAt: Date.parse(time) }];
    backups.sort((first, second) => second.createdAt - first.createdAt);
    const expiredNames = listExpiredBackups(backups, time.slice(0, 10), timeZone);
    backups = backups.filter(({ name }) => !expiredNames.includes(name));
  }
  return backups.map(({ name }) => name);
}

it('keeps 7 daily, 4 weekly and 6 monthly backups after a year', () => {
  const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-21', index - 364));

  expect(simulateBackups(dates)).toEqual([
    ...['21', '20', '19', '18', '17', '16', '15', '10', '03'].map((day) => `2027-01-${day}`),
    ...['12-31', '11-30', '10-31', '09-30', '08-31'].map((day) => `2026-${day}`),
  ]);
});

it('expires nothing because of a long absence', () => {
  expect(simulateBackups(['2024-03-04', '2024-03-05', '2027-01-21'])).toHaveLength(3);
});

it('keeps all of today’s backups', () => {
  expect(simulateBackups(['2027-01-21T07:00Z', '2027-01-21T08:00Z'])).toHaveLength(2);
});

it('keeps the last backup of an earlier local day', () => {
  const times = ['2027-01-20T08:00+09:00', '2027-01-20T10:00+09:00', '2027-01-21T10:00+09:00'];

  expect(simulateBackups(times, 'Asia/Tokyo')).toEqual([times[2], times[1]]);
});

it('keeps the new backup and at most 17 others, however the clock jumps', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(400), { minLength: 1, maxLength: 40, size: 'max' }),
      (days) => {
        const dates = days.map((dayCount) => addDays('2026-01-01', dayCount));

        const keptDates = simulateBackups(dates);

        expect(keptDates).toContain(dates.at(-1));
        expect(keptDates.length).toBeLessThanOrEqual(18);
      },
    ),
    { numRuns: 30 },
  );
});
